import { Appearance } from 'react-native';

import type { SystemAppearance } from '../deviceTypes';

export const systemAppearance: SystemAppearance = {
  setAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
