import { describe, expect, it } from 'vitest';
import { NOW } from '../support/test-clock.ts';
import { startTestServer } from '../support/test-server.ts';
import { createUser, grantPro } from '../support/users.ts';

const server = await startTestServer();

describe('GET /me', () => {
  it('returns the user and nothing else', async () => {
    const { id, email, api } = await createUser(server);

    const { body } = await api.get('/me');

    expect(body).toEqual({
      id,
      email,
      displayName: '',
      isEditor: false,
      disclaimerAcceptedAt: null,
      tutorConsentAt: null,
      createdAt: NOW,
    });
  });
});

describe('PATCH /me', () => {
  it.each([
    [{ displayName: ' Niño 🩺 ' }, { displayName: 'Niño 🩺' }],
    [{ disclaimerAcceptedAt: NOW }, { disclaimerAcceptedAt: NOW }],
    [{ hasTutorConsent: true }, { tutorConsentAt: NOW }],
  ])('saves %o', async (changes, expectedUser) => {
    const { api } = await createUser(server);

    await api.patch('/me').send(changes).expect(200);

    expect((await api.get('/me')).body).toMatchObject(expectedUser);
  });

  it('withdraws tutor consent', async () => {
    const { api } = await createUser(server);
    await api.patch('/me').send({ hasTutorConsent: true }).expect(200);

    const { body } = await api.patch('/me').send({ hasTutorConsent: false });

    expect(body.tutorConsentAt).toBeNull();
  });

  it('does not let a user set the editor flag', async () => {
    const { api } = await createUser(server);

    const { body } = await api.patch('/me').send({ isEditor: true });

    expect(body.isEditor).toBe(false);
  });
});

describe('GET /entitlements', () => {
  it('returns no Pro for a new user', async () => {
    const { api } = await createUser(server);

    expect((await api.get('/entitlements')).body).toEqual({
      pro: false,
      expiresAt: null,
      source: 'none',
    });
  });

  it.each([
    [null, true],
    ['2027-01-10T12:00:01.000Z', true],
    [NOW, false],
  ])('with expiresAt %s returns pro: %s', async (expiresAt, pro) => {
    const { id, api } = await createUser(server);

    await grantPro(server, id, expiresAt);

    expect((await api.get('/entitlements')).body).toEqual({ pro, expiresAt, source: 'test' });
  });
});
