import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { createStyles } from '../../theme';

interface ChipRowProps extends Omit<ViewProps, 'style'> {
  /** One line that scrolls across the screen's gutters, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipRow({ isScrollable = false, ...viewProps }: ChipRowProps): ReactElement {
  const styles = useStyles();
  if (!isScrollable) {
    return <View style={styles.wrappingRow} {...viewProps} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
      {...viewProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  wrappingRow: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { columnGap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
