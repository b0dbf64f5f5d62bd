import { Passkey } from 'react-native-passkey';

import { passkeyClient } from './passkeyClient';

jest.mock('react-native-passkey', () => ({ Passkey: { create: jest.fn(), get: jest.fn() } }));

describe.each([
  ['createCredential', jest.mocked(Passkey.create)],
  ['getCredential', jest.mocked(Passkey.get)],
])('%s', (methodName, libraryMethod) => {
  const requestCredential = () => passkeyClient[methodName]({ challenge: 'challenge-1' });

  it('returns the credential', async () => {
    libraryMethod.mockResolvedValue({ id: 'credential-1' });

    expect(await requestCredential()).toEqual({ id: 'credential-1' });
  });

  it('returns null when the prompt is dismissed', async () => {
    libraryMethod.mockRejectedValue({ error: 'UserCancelled', message: 'Cancelled' });

    expect(await requestCredential()).toBeNull();
  });

  it('rejects with a PasskeyError that carries the failure code', async () => {
    libraryMethod.mockRejectedValue({ error: 'NoCredentials', message: 'No credential' });

    await expect(requestCredential()).rejects.toMatchObject({
      name: 'PasskeyError',
      code: 'NoCredentials',
    });
  });
});
