import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../theme';
import { FontScaleLimitContext } from '../atoms/FontScaleLimitContext';
import { NavyBackdrop } from '../atoms/NavyBackdrop';
import { useLayoutSize } from '../atoms/useLayoutSize';
import { Footer } from '../organisms/Footer';
import { Header, type HeaderProps } from '../organisms/Header';
import { ScreenContent } from './ScreenContent';
import { ScreenFrame } from './ScreenFrame';
import { ScreenScrollView, type ScreenScrollViewProps } from './ScreenScrollView';

const OVERLAP_DP = 36;

export interface NavyScreenProps extends Omit<HeaderProps, 'variant'>, ScreenScrollViewProps {
  /** Content on the navy, under the header. It scrolls with the body. */
  hero?: ReactNode;
  /** `page`: the first child, a card, overlaps the navy. `sheet`: the body is a rounded sheet. */
  surface?: 'page' | 'sheet';
  banner?: ReactNode;
  footer?: ReactNode;
}

export function NavyScreen({
  hero,
  surface = 'page',
  banner,
  footer,
  onRefresh,
  isRefreshing,
  scrollRef,
  children,
  ...headerProps
}: NavyScreenProps): ReactElement {
  const styles = useStyles();
  const [headerHeight, measureHeader] = useLayoutSize('height');
  const [heroHeight, measureHero] = useLayoutSize('height');
  const isSheet = surface === 'sheet';

  return (
    <ScreenFrame isNavy>
      <View style={[styles.overscrollFill, isSheet && styles.sheetFill]} />
      <View style={[styles.backdrop, { height: headerHeight + heroHeight + OVERLAP_DP }]}>
        <NavyBackdrop />
      </View>
      <View onLayout={measureHeader}>
        <Header {...headerProps} variant="onNavy" />
        <FontScaleLimitContext value={MAX_COMPACT_FONT_SCALE}>{banner}</FontScaleLimitContext>
      </View>
      <ScreenScrollView onRefresh={onRefresh} isRefreshing={isRefreshing} scrollRef={scrollRef}>
        <View onLayout={measureHero} style={hero ? styles.hero : styles.emptyHero}>
          {hero}
        </View>
        <View style={styles.body}>
          <View style={[styles.surface, isSheet && styles.sheetSurface]} />
          <ScreenContent
            hasBottomInset={!footer}
            style={isSheet ? styles.sheetContent : styles.pageContent}
          >
            {children}
          </ScreenContent>
        </View>
      </ScreenScrollView>
      {footer ? <Footer hasBorder={!isSheet}>{footer}</Footer> : null}
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  // Shows when iOS bounces past the end of the content.
  overscrollFill: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    height: '35%',
    backgroundColor: colors.page,
  },
  sheetFill: { backgroundColor: colors.card },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  hero: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
  },
  emptyHero: { height: spacing.xs },
  body: { flexGrow: 1 },
  surface: {
    position: 'absolute',
    top: OVERLAP_DP,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.page,
  },
  sheetSurface: {
    top: 0,
    borderTopLeftRadius: radii.signInSheet,
    borderTopRightRadius: radii.signInSheet,
    backgroundColor: colors.card,
  },
  pageContent: { paddingTop: 0 },
  sheetContent: {
    paddingTop: spacing.xl + spacing.xs,
    paddingHorizontal: spacing.xl,
    gap: spacing.lg,
  },
}));
