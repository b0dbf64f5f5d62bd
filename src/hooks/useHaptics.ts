import { useCallback } from 'react';

import type { HapticEffect } from '../services/deviceTypes';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

/** Returns a function that triggers an effect unless the learner has turned haptics off. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { haptics } = useServices();
  const isEnabled = useAppSelector(state => state.settings.isHapticsEnabled);
  return useCallback(
    effect => {
      if (isEnabled) {
        haptics.triggerEffect(effect);
      }
    },
    [haptics, isEnabled],
  );
}
