import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { useTheme } from '../../theme';

export interface ScreenScrollViewProps {
  onRefresh?: () => void;
  isRefreshing?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function ScreenScrollView({
  onRefresh,
  isRefreshing = false,
  scrollRef,
  children,
}: ScreenScrollViewProps): ReactElement {
  const { brand, colors } = useTheme();
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={brand.lime}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
    />
  );
  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {children}
    </ScrollView>
  );
}
