import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useContext } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme';
import { BottomInsetContext } from '../atoms/BottomInsetContext';

function Separator(): ReactElement {
  return <View style={{ height: useTheme().spacing.md }} />;
}

interface CardListProps<Entry> extends FlashListProps<Entry> {
  isRefreshing?: boolean;
  /** False below a `Toolbar`, which provides the gap. */
  hasTopPadding?: boolean;
}

/** A virtualized list of cards, for a `Screen` that does not scroll. */
export function CardList<Entry extends { id: string }>({
  isRefreshing,
  hasTopPadding = true,
  ...listProps
}: CardListProps<Entry>): ReactElement {
  const { spacing } = useTheme();
  const bottomInset = useContext(BottomInsetContext);
  return (
    <FlashList
      keyExtractor={entry => entry.id}
      refreshing={isRefreshing}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={{
        paddingTop: hasTopPadding ? spacing.gutter : 0,
        paddingHorizontal: spacing.gutter,
        paddingBottom: spacing.gutter + bottomInset,
      }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // The list must not follow an entry that a save or a filter moves.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
