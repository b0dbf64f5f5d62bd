import MockAdapter from 'axios-mock-adapter';

import { exportAccount } from './accountDataApi';
import { createApiClient } from './apiClient';

function createMockedClient() {
  const client = createApiClient('');
  const onUnauthorized = jest.fn();
  client.setToken('secret');
  client.onUnauthorized(onUnauthorized);
  return { ...client, onUnauthorized, server: new MockAdapter(client.http) };
}

it('sends the token with a timeout of 15 seconds', async () => {
  const { http, server } = createMockedClient();
  server.onGet().reply(200, {});

  await http.get('/me');

  expect(server.history.get).toMatchObject([
    { timeout: 15_000, headers: { Authorization: 'Bearer secret' } },
  ]);
});

it('allows the account export 5 minutes', async () => {
  const { server, ...client } = createMockedClient();
  server.onGet().reply(200, {});

  await exportAccount(client);

  expect(server.history.get).toMatchObject([{ timeout: 300_000 }]);
});

it("rejects with the server's code and issues", async () => {
  const { http, server } = createMockedClient();
  const issues = [{ path: 'email', message: 'Invalid e-mail address' }];
  server.onPost().reply(422, { code: 'validation_failed', message: 'Invalid body', issues });

  await expect(http.post('/auth/code')).rejects.toMatchObject({
    status: 422,
    code: 'validation_failed',
    issues,
  });
});

it('rejects a timeout as a network error', async () => {
  const { http, server } = createMockedClient();
  server.onGet().timeout();

  await expect(http.get('/me')).rejects.toMatchObject({ status: null, code: 'network_error' });
});

it.each([200, 401, 403, 404])(
  'rejects HTML with status %i as an invalid response',
  async status => {
    const { http, server } = createMockedClient();
    server.onGet().reply(status, '<html>Sign in to Wi-Fi</html>');

    await expect(http.get('/me')).rejects.toMatchObject({ status: null, code: 'invalid_response' });
  },
);

it.each([
  { sender: 'the server', body: { code: 'unauthorized', message: '' }, expectedCallCount: 1 },
  { sender: 'a captive portal', body: '<html></html>', expectedCallCount: 0 },
])('reports a 401 from $sender $expectedCallCount times', async ({ body, expectedCallCount }) => {
  const { http, onUnauthorized, server } = createMockedClient();
  server.onGet().reply(401, body);

  await http.get('/me').catch(() => undefined);

  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
});

it('cancels a pending request when the token changes', async () => {
  const { http, server, setToken } = createMockedClient();
  server.onGet().reply(200, {});
  const request = http.get('/me');

  setToken(null);

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});
