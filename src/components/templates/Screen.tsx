import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COMPACT_FONT_SCALE } from '../../theme';
import { BottomInsetContext } from '../atoms/BottomInsetContext';
import { FontScaleLimitContext } from '../atoms/FontScaleLimitContext';
import { Footer } from '../organisms/Footer';
import { Header, type HeaderProps } from '../organisms/Header';
import { ScreenContent } from './ScreenContent';
import { ScreenFrame } from './ScreenFrame';
import { ScreenScrollView, type ScreenScrollViewProps } from './ScreenScrollView';

export interface ScreenProps extends Omit<HeaderProps, 'variant'>, ScreenScrollViewProps {
  headerVariant?: 'card' | 'page' | 'navy';
  /** Replaces the standard header, such as with a `RunnerHeader`. */
  header?: ReactNode;
  banner?: ReactNode;
  footer?: ReactNode;
  /** Rendered last, for absolutely positioned parts such as a non-modal sheet. */
  overlay?: ReactNode;
  /** False for a body that scrolls and pads itself, such as a `CardList`. */
  isScrollable?: boolean;
}

export function Screen({
  headerVariant,
  header,
  banner,
  footer,
  overlay,
  isScrollable = true,
  onRefresh,
  isRefreshing,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasHeaderContent = Object.values(headerProps).some(Boolean);
  const standardHeader = hasHeaderContent ? (
    <Header {...headerProps} variant={headerVariant} />
  ) : (
    <View style={{ height: insets.top }} />
  );
  const content = (
    <ScreenContent
      hasBottomInset={isScrollable && !footer}
      style={!isScrollable && { flex: 1, padding: 0, gap: 0 }}
    >
      {children}
    </ScreenContent>
  );

  return (
    <ScreenFrame hasLightStatusBar={headerVariant === 'navy'}>
      <FontScaleLimitContext value={MAX_COMPACT_FONT_SCALE}>
        {header ?? standardHeader}
        {banner}
      </FontScaleLimitContext>
      {isScrollable ? (
        <ScreenScrollView onRefresh={onRefresh} isRefreshing={isRefreshing} scrollRef={scrollRef}>
          {content}
        </ScreenScrollView>
      ) : (
        <BottomInsetContext value={footer ? 0 : insets.bottom}>{content}</BottomInsetContext>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
      {overlay}
    </ScreenFrame>
  );
}
