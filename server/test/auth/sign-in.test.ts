import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { authTokens, signInCodes } from '../../src/auth/auth.table.ts';
import { randomSignInCodeGenerator } from '../../src/auth/sign-in-code-generator.ts';
import { createSmtpMailer } from '../../src/auth/smtp-mailer.ts';
import { UsersRepository } from '../../src/users/users.repository.ts';
import { NOW } from '../support/test-clock.ts';
import { startTestServer } from '../support/test-server.ts';
import { createUser } from '../support/users.ts';
import { REFUSED_RECIPIENT, startSmtpServer } from './smtp-server.ts';

const WRONG_CODE = 'xxxxxx';

const smtpServer = await startSmtpServer();
const server = await startTestServer({
  mailer: createSmtpMailer({ SMTP_URL: smtpServer.url, MAIL_FROM: 'no-reply@example.com' }),
  signInCodeGenerator: randomSignInCodeGenerator,
});

async function requestCode(email = `${randomUUID()}@example.com`) {
  await server.api.post('/auth/code').send({ email }).expect(204);
  return { email, code: smtpServer.getLatestCode(email.trim().toLowerCase()) };
}

function verifyCode(credentials: object) {
  return server.api.post('/auth/verify').send(credentials);
}

function verifyConcurrently(credentials: object, requestCount: number) {
  return Promise.all(Array.from({ length: requestCount }, () => verifyCode(credentials)));
}

describe('sign-in by e-mail', () => {
  it('exchanges the mailed code for a token', async () => {
    const credentials = await requestCode();

    const { body } = await verifyCode(credentials).expect(200);

    const response = await server.api.get('/me').auth(body.token, { type: 'bearer' });
    expect(response.body).toMatchObject({ email: credentials.email, isEditor: false });
  });

  it('ignores letter case and surrounding spaces in the address', async () => {
    const firstResponse = await verifyCode(await requestCode('bea@example.com')).expect(200);

    const secondResponse = await verifyCode(await requestCode(' Bea@Example.com '));

    expect(secondResponse.body.user).toEqual(firstResponse.body.user);
  });

  it('starts a new account for the address of a deleted one', async () => {
    const deletedUser = await createUser(server);
    await server.app.get(UsersRepository).updateUser(deletedUser.id, { deletedAt: NOW });

    const { body } = await verifyCode(await requestCode(deletedUser.email)).expect(200);

    expect(body.user.id).not.toBe(deletedUser.id);
  });

  it('refuses a wrong code with 400', async () => {
    const { email } = await requestCode();

    expect(await verifyCode({ email, code: WRONG_CODE })).toMatchObject({
      status: 400,
      body: { code: 'invalid_code' },
    });
  });

  it("refuses another address's code", async () => {
    const { code } = await requestCode();

    expect(await verifyCode({ email: 'other@example.com', code })).toHaveProperty('status', 400);
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const responses = await verifyConcurrently(await requestCode(), 4);

    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });

  it.each([
    [599, 200],
    [600, 400],
  ])('answers a code that is %i seconds old with %i', async (seconds, expectedStatus) => {
    const credentials = await requestCode();

    server.clock.advanceTime({ seconds });

    expect(await verifyCode(credentials)).toHaveProperty('status', expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the right code after %i wrong ones with %i', async (wrongCount, expectedStatus) => {
    const credentials = await requestCode();

    await verifyConcurrently({ ...credentials, code: WRONG_CODE }, wrongCount);

    expect(await verifyCode(credentials)).toHaveProperty('status', expectedStatus);
  });

  it('does not store the code', async () => {
    const { code } = await requestCode();

    expect(JSON.stringify(await server.database.select().from(signInCodes))).not.toContain(code);
  });

  it('does not store the token', async () => {
    const { body } = await verifyCode(await requestCode()).expect(200);

    expect(JSON.stringify(await server.database.select().from(authTokens))).not.toContain(
      body.token,
    );
  });

  it('reports a message that the SMTP server refuses', async () => {
    const response = await server.api.post('/auth/code').send({ email: REFUSED_RECIPIENT });

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });

  it("logs the SMTP server's refusal without the address", async () => {
    await server.api.post('/auth/code').send({ email: REFUSED_RECIPIENT });

    expect(server.logLines.join()).toContain('Unknown recipient [email]');
    expect(server.logLines.join()).not.toContain('@example.com');
  });
});
