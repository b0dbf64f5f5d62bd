import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Tone } from '../../theme';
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
  footerTone?: Tone;
  /** Rendered last, for absolutely positioned parts such as a non-modal sheet. */
  overlay?: ReactNode;
  /** False for a body that holds its own list. */
  isScrollable?: boolean;
  hasPadding?: boolean;
}

export function Screen({
  headerVariant,
  header,
  banner,
  footer,
  footerTone,
  overlay,
  isScrollable = true,
  hasPadding = true,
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
      hasBottomInset={!footer}
      style={[!isScrollable && { flex: 1 }, !hasPadding && { padding: 0, gap: 0 }]}
    >
      {children}
    </ScreenContent>
  );

  return (
    <ScreenFrame hasLightStatusBar={headerVariant === 'navy'}>
      {header ?? standardHeader}
      {banner}
      {isScrollable ? (
        <ScreenScrollView onRefresh={onRefresh} isRefreshing={isRefreshing} scrollRef={scrollRef}>
          {content}
        </ScreenScrollView>
      ) : (
        content
      )}
      {footer ? <Footer tone={footerTone}>{footer}</Footer> : null}
      {overlay}
    </ScreenFrame>
  );
}
