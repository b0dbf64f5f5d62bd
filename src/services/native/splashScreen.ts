import BootSplash from 'react-native-bootsplash';

import type { SplashScreen } from '../deviceTypes';

export const splashScreen: SplashScreen = {
  hide: () => BootSplash.hide({ fade: true }),
};
