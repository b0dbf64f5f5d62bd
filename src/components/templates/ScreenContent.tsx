import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme';

interface ScreenContentProps {
  hasBottomInset: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The centered column that holds a screen's content. */
export function ScreenContent({
  hasBottomInset,
  style,
  children,
}: ScreenContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.column, hasBottomInset && { marginBottom: insets.bottom }, style]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
  },
}));
