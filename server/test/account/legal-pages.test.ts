import { expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

it.each([
  ['terms', 'Terms of Use'],
  ['privacy', 'Privacy Policy'],
  ['disclaimer', 'Disclaimer'],
  ['account-deletion', 'Delete your Handa account'],
])('serves /legal/%s without a token', async (name, title) => {
  expect(await server.api.get(`/legal/${name}`)).toMatchObject({
    type: 'text/html',
    text: expect.stringContaining(`<h1>${title}</h1>`),
  });
});

it('shows the support address', async () => {
  const { text } = await server.api.get('/legal/account-deletion');

  expect(text).toContain('<a href="mailto:support@handa.test">');
});

it.each(['cookies', 'constructor'])('has no page %s', async name => {
  expect(await server.api.get(`/legal/${name}`)).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});
