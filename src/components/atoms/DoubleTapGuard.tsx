import { type ReactElement, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/** Ignores presses just after mounting, for controls that replace the one that was pressed. */
export function DoubleTapGuard({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const [isDisabled, setIsDisabled] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsDisabled(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      role="group"
      aria-disabled={isDisabled}
      style={[style, { pointerEvents: isDisabled ? 'none' : 'auto' }]}
    >
      {children}
    </View>
  );
}
