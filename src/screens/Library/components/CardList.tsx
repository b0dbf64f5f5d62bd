import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../../theme';

function Separator(): ReactElement {
  return <View style={{ height: useTheme().spacing.md }} />;
}

interface CardListProps<Entry> extends FlashListProps<Entry> {
  isRefreshing?: boolean;
}

/** A virtualized list of cards, for a `Screen` that neither scrolls nor has padding. */
export function CardList<Entry extends { id: string }>({
  isRefreshing,
  ...listProps
}: CardListProps<Entry>): ReactElement {
  const { spacing } = useTheme();
  return (
    <FlashList
      keyExtractor={entry => entry.id}
      refreshing={isRefreshing}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={{ padding: spacing.gutter }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // A saved entry moves to the top, where it must be visible.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
