import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../components/atoms/DoubleTapGuard';

/**
 * Covers its screen just after it gains focus. The second tap of a double tap on the previous
 * screen would otherwise press whichever control is now at that position.
 */
export function NavigationTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timer);
        setIsActive(true);
      };
    }, []),
  );

  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
