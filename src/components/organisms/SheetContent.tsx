import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../theme';
import { FontScaleLimitContext } from '../atoms/FontScaleLimitContext';
import { IconButton } from '../atoms/IconButton';
import { InsideSheetContext } from '../atoms/InsideSheetContext';
import { Text } from '../atoms/Text';
import { useLayoutSize } from '../atoms/useLayoutSize';
import { Footer } from './Footer';

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Stays under the title while `children` scroll. */
  pinnedContent?: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
  scrollRef: Ref<BottomSheetScrollViewMethods>;
  children: ReactNode;
}

export function SheetContent({
  title,
  subtitle,
  pinnedContent,
  footer,
  onClose,
  scrollRef,
  children,
}: SheetContentProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [headerHeight, measureHeader] = useLayoutSize('height');
  const [footerHeight, measureFooter] = useLayoutSize('height');

  // The sheet takes its height from the scroll content, so the header and footer lie over padding.
  const overlayPadding = {
    paddingTop: headerHeight,
    paddingBottom: footer ? footerHeight : insets.bottom,
  };

  return (
    <InsideSheetContext value>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.dialog}
      >
        <View onLayout={measureHeader} style={styles.header}>
          <View style={styles.handle} />
          <FontScaleLimitContext value={MAX_COMPACT_FONT_SCALE}>
            <View style={styles.titleRow}>
              <Text
                role="heading"
                variant="title"

                style={styles.title}
              >
                {title}
              </Text>
              <IconButton icon={X} label={t('close')} tone="muted" onPress={onClose} />
            </View>
            {pinnedContent ? (
              <View style={[styles.body, styles.pinned]}>{pinnedContent}</View>
            ) : null}
          </FontScaleLimitContext>
        </View>
        <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
          <View style={overlayPadding}>
            <View style={styles.body}>
              {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
              {children}
            </View>
          </View>
        </BottomSheetScrollView>
        {footer ? (
          <View onLayout={measureFooter} style={styles.footer}>
            <Footer>{footer}</Footer>
          </View>
        ) : null}
      </View>
    </InsideSheetContext>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  dialog: {
    flex: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    alignItems: 'center',
    backgroundColor: colors.card,
  },
  handle: {
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  titleRow: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  body: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
    paddingTop: spacing.xs,
  },
  pinned: { paddingBottom: spacing.sm },
  footer: { position: 'absolute', bottom: 0, left: 0, right: 0 },
}));
