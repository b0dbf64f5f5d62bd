import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuthentication' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({})),
}));

const credentials = { userId: 'user-1', token: 'token-1' };

it('reads the credentials from the keychain entry', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({ username: 'user-1', password: 'token-1' });

  expect(await tokenStorage.getCredentials()).toEqual(credentials);
});

it('returns null when the keychain has no entry', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await tokenStorage.getCredentials()).toBeNull();
});

it('stores the credentials in a device-only entry without a biometric prompt', async () => {
  await tokenStorage.saveCredentials(credentials);

  expect(setGenericPassword).toHaveBeenCalledWith('user-1', 'token-1', {
    service: 'app.handa.session',
    accessible: 'thisDeviceOnly',
    storage: 'noAuthentication',
  });
});

it('rejects when the keychain does not store the entry', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(tokenStorage.saveCredentials(credentials)).rejects.toThrow('did not store');
});

it('clears the session entry', async () => {
  await tokenStorage.clearCredentials();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'app.handa.session' });
});
