import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps } from 'react-native';

import { useTheme } from '../../theme';

const SCROLL_EVENT_INTERVAL_MS = 16;

export interface ScreenScrollViewProps {
  onRefresh?: () => void;
  isRefreshing?: boolean;
  scrollRef?: Ref<ScrollView>;
  onScroll?: ScrollViewProps['onScroll'];
  children: ReactNode;
}

export function ScreenScrollView({
  onRefresh,
  isRefreshing = false,
  scrollRef,
  onScroll,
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
      onScroll={onScroll}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {children}
    </ScrollView>
  );
}
