import { getBuildNumber, getModel, getVersion } from 'react-native-device-info';

import type { DeviceInfo } from '../deviceTypes';

export const deviceInfo: DeviceInfo = {
  getAppVersion: () => `${getVersion()} (${getBuildNumber()})`,
  getModelName: () => getModel(),
};
