import { describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server.ts';

const ADDRESS_LIMIT = { SIGN_IN_HOURLY_LIMIT_PER_ADDRESS: '1' };
const CLIENT_LIMIT = { SIGN_IN_HOURLY_LIMIT_PER_CLIENT: '1' };

function requestCode(server: TestServer, email: string) {
  return server.api.post('/auth/code').send({ email });
}

describe('sign-in rate limits', () => {
  it('limits an address across replicas and spellings', async () => {
    const server = await startTestServer({ settings: ADDRESS_LIMIT });
    const replica = await startTestServer({ settings: ADDRESS_LIMIT, replicaOf: server });
    await requestCode(server, 'bea@example.com').expect(204);

    const response = await requestCode(replica, ' Bea@Example.com');

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  it('counts each address separately', async () => {
    const server = await startTestServer({ settings: ADDRESS_LIMIT });
    await requestCode(server, 'bea@example.com').expect(204);

    expect(await requestCode(server, 'miguel@example.com')).toHaveProperty('status', 204);
  });

  it('lifts the limit after an hour', async () => {
    const server = await startTestServer({ settings: ADDRESS_LIMIT });
    await requestCode(server, 'bea@example.com').expect(204);

    server.clock.advanceTime({ hours: 1 });

    expect(await requestCode(server, 'bea@example.com')).toHaveProperty('status', 204);
  });

  it.each([
    ['ignores X-Forwarded-For by default', undefined, 429],
    ['reads X-Forwarded-For from a trusted proxy', '127.0.0.1', 204],
  ])('limits a client and %s', async (_description, trustedProxies, expectedStatus) => {
    const server = await startTestServer({
      settings: { ...CLIENT_LIMIT, TRUSTED_PROXIES: trustedProxies },
    });
    await requestCode(server, 'bea@example.com').set('X-Forwarded-For', '203.0.113.1').expect(204);

    const response = await requestCode(server, 'miguel@example.com').set(
      'X-Forwarded-For',
      '203.0.113.2',
    );

    expect(response.status).toBe(expectedStatus);
  });
});
