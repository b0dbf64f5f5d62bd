import { deviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getBuildNumber: () => '42',
  getVersion: () => '1.2.0',
}));

it('includes the build number in the app version', () => {
  expect(deviceInfo.getAppVersion()).toBe('1.2.0 (42)');
});
