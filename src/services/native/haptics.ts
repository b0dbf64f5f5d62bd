import { type HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticEffect, Haptics } from '../deviceTypes';

const FEEDBACK_TYPES: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
};

export const haptics: Haptics = {
  triggerEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
