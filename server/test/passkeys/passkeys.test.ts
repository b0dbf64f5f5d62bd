import { isoBase64URL, isoCBOR } from '@simplewebauthn/server/helpers';
import { describe, expect, it } from 'vitest';
import {
  buildAssertion,
  buildAttestation,
  type Ceremony,
  generateCredential,
  type SoftwareCredential,
} from '../../dev/passkeys/software-authenticator.ts';
import { PasskeyChallengesService } from '../../src/passkeys/passkey-challenges.service.ts';
import { passkeyChallenges } from '../../src/passkeys/passkeys.table.ts';
import { NOW } from '../support/test-clock.ts';
import { startTestServer } from '../support/test-server.ts';
import { createUser, type TestUser } from '../support/users.ts';

const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';
const INVALID_CEREMONIES = [
  { origin: 'https://other.test' },
  { origin: 'android:apk-key-hash:other' },
  { rpId: 'other.test', origin: 'https://handa.test' },
  { challenge: 'dW5rbm93bg' },
  { isUserVerified: false },
];

const server = await startTestServer();

async function buildRegistration(
  user: TestUser,
  credential: SoftwareCredential,
  overrides: Partial<Ceremony> = {},
) {
  const { body } = await user.api.post('/passkeys/options').expect(200);
  const ceremony = { challenge: body.challenge, rpId: body.rp.id, ...overrides };
  return { name: 'Pixel 9', credential: await buildAttestation(credential, ceremony) };
}

async function addPasskey(user: TestUser, overrides?: Partial<Ceremony>) {
  const credential = await generateCredential();
  const registration = await buildRegistration(user, credential, overrides);
  return { user, credential, response: await user.api.post('/passkeys').send(registration) };
}

async function createPasskeyUser(overrides?: Partial<Ceremony>) {
  return addPasskey(await createUser(server), overrides);
}

async function signChallenge(credential: SoftwareCredential, overrides?: Partial<Ceremony>) {
  const { body } = await server.api.post('/auth/passkey/options').expect(200);
  return buildAssertion(credential, { ...body, ...overrides });
}

function postAssertion(assertion: object) {
  return server.api.post('/auth/passkey').send(assertion);
}

describe('passkey registration', () => {
  it('lists the new passkey without its key', async () => {
    const { user } = await createPasskeyUser();

    const { body } = await user.api.get('/passkeys');

    expect(body.passkeys).toEqual([
      { id: expect.any(String), name: 'Pixel 9', createdAt: NOW, lastUsedAt: null },
    ]);
  });

  it('excludes the credentials that the account has', async () => {
    const { user, credential } = await createPasskeyUser();

    const { body } = await user.api.post('/passkeys/options');

    expect(body.excludeCredentials).toEqual([{ type: 'public-key', id: credential.id }]);
  });

  it.each(INVALID_CEREMONIES)('is refused with %o', async overrides => {
    const { response } = await createPasskeyUser(overrides);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_passkey' } });
  });

  it("is refused with another user's challenge", async () => {
    const registration = await buildRegistration(
      await createUser(server),
      await generateCredential(),
    );
    const otherUser = await createUser(server);

    expect(await otherUser.api.post('/passkeys').send(registration)).toHaveProperty('status', 400);
  });

  it("is refused with another user's credential id", async () => {
    const { credential } = await createPasskeyUser();
    const otherUser = await createUser(server);
    const registration = await buildRegistration(otherUser, credential);

    expect(await otherUser.api.post('/passkeys').send(registration)).toHaveProperty('status', 400);
  });

  it('is refused in an attestation format that has certificates', async () => {
    const user = await createUser(server);
    const registration = await buildRegistration(user, await generateCredential());
    const attestation = isoCBOR.encode(new Map([['fmt', 'android-key']]));
    registration.credential.response.attestationObject = isoBase64URL.fromBuffer(attestation);

    const response = await user.api.post('/passkeys').send(registration);

    expect(response.body.message).toBe('attestationObject must not have certificates');
  });

  it('is refused after 10 passkeys', async () => {
    const user = await createUser(server);
    await Promise.all(Array.from({ length: 10 }, () => addPasskey(user)));

    expect(await user.api.post('/passkeys/options')).toHaveProperty('body.code', 'conflict');
  });
});

describe('passkey sign-in', () => {
  it.each(['https://handa.test', ANDROID_ORIGIN])(
    'gives a token to the origin %s',
    async origin => {
      const { user, credential } = await createPasskeyUser({ origin });

      const { body } = await postAssertion(await signChallenge(credential, { origin }));

      expect(await server.api.get('/me').auth(body.token, { type: 'bearer' })).toHaveProperty(
        'body.id',
        user.id,
      );
    },
  );

  it('succeeds again with a counter that stays 0', async () => {
    const { credential } = await createPasskeyUser();
    await postAssertion(await signChallenge(credential)).expect(200);

    expect(await postAssertion(await signChallenge(credential))).toHaveProperty('status', 200);
  });

  it('is refused when the counter goes back', async () => {
    const { credential } = await createPasskeyUser();
    await postAssertion(await signChallenge(credential, { signatureCount: 5 })).expect(200);

    const response = await postAssertion(await signChallenge(credential, { signatureCount: 4 }));

    expect(response.status).toBe(400);
  });

  it('records the time of use', async () => {
    const { user, credential } = await createPasskeyUser();

    await postAssertion(await signChallenge(credential));

    expect(await user.api.get('/passkeys')).toHaveProperty('body.passkeys.0.lastUsedAt', NOW);
  });

  it.each(INVALID_CEREMONIES)('is refused with %o', async overrides => {
    const { credential } = await createPasskeyUser();

    const response = await postAssertion(await signChallenge(credential, overrides));

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_passkey' } });
  });

  it('is refused with the signature of another key', async () => {
    const { credential } = await createPasskeyUser();
    const { privateKey } = await generateCredential();

    expect(await postAssertion(await signChallenge({ ...credential, privateKey }))).toHaveProperty(
      'status',
      400,
    );
  });

  it('accepts a challenge only once', async () => {
    const { credential } = await createPasskeyUser();
    const assertion = await signChallenge(credential);
    await postAssertion(assertion).expect(200);

    expect(await postAssertion(assertion)).toHaveProperty('status', 400);
  });

  it('refuses a challenge after 5 minutes', async () => {
    const { credential } = await createPasskeyUser();
    const assertion = await signChallenge(credential);

    server.clock.advanceTime({ minutes: 5 });

    expect(await postAssertion(assertion)).toHaveProperty('status', 400);
  });

  it('is refused after the account is deleted', async () => {
    const { user, credential } = await createPasskeyUser();

    await user.api.delete('/me').expect(204);

    expect(await postAssertion(await signChallenge(credential))).toHaveProperty('status', 400);
  });

  it('is limited per client', async () => {
    const { api } = await startTestServer({ settings: { SIGN_IN_HOURLY_LIMIT_PER_CLIENT: '1' } });
    await api.post('/auth/passkey/options').expect(200);

    expect(await api.post('/auth/passkey/options')).toHaveProperty('status', 429);
  });
});

describe('passkey removal', () => {
  it('ends sign-in with it', async () => {
    const { user, credential, response } = await createPasskeyUser();

    await user.api.delete(`/passkeys/${response.body.id}`).expect(204);

    expect(await postAssertion(await signChallenge(credential))).toHaveProperty('status', 400);
  });

  it("leaves another user's passkey", async () => {
    const { credential, response } = await createPasskeyUser();
    const otherUser = await createUser(server);

    await otherUser.api.delete(`/passkeys/${response.body.id}`);

    expect(await postAssertion(await signChallenge(credential))).toHaveProperty('status', 200);
  });
});

describe('the well-known files', () => {
  it('name the iOS app', async () => {
    const { body } = await server.api.get('/.well-known/apple-app-site-association');

    expect(body).toEqual({ webcredentials: { apps: ['ABCDE12345.app.handa'] } });
  });

  it('name the Android app and its certificate', async () => {
    const { body } = await server.api.get('/.well-known/assetlinks.json');

    expect(body).toMatchObject([
      {
        relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
        target: {
          package_name: 'app.handa',
          sha256_cert_fingerprints: [expect.stringMatching(/^(FB:){31}FB$/)],
        },
      },
    ]);
  });
});

it('the nightly job deletes expired challenges', async () => {
  await server.api.post('/auth/passkey/options').expect(200);
  server.clock.advanceTime({ minutes: 5 });

  await server.app.get(PasskeyChallengesService).deleteExpiredChallenges();

  expect(await server.database.$count(passkeyChallenges)).toBe(0);
});
