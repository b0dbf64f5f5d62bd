import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../../theme';

/** A filter replaces the rows, and the list must not scroll to follow one that remains. */
const CONTENT_POSITION_OPTIONS = { disabled: true };

function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}

/** A virtualized list of cards with the spacing of a scrolling screen. */
export function CardList<Row>(listProps: FlashListProps<Row>): ReactElement {
  const styles = useStyles();
  return (
    <FlashList
      ItemSeparatorComponent={Separator}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      {...listProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  separator: { height: spacing.md },
}));
