import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, durationsMs, useTheme } from '../../theme';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { useRegisterOpenSheet } from './SheetProvider';

const ANIMATION_CONFIG = { duration: durationsMs.slow };
/** From this height, a sheet stops under the screen's header instead of covering it. */
const MIN_TALL_WINDOW_HEIGHT_DP = 780;

function Backdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      style={[style, styles.backdrop]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export interface SheetModalProps extends Omit<SheetContentProps, 'scrollRef'> {
  /** The offset, in dp, that the content scrolls to when the sheet has opened. */
  initialScrollOffset?: number;
}

/** Rises when mounted. When unmounted, the portal keeps the last content until it has slid away. */
export function SheetModal({
  initialScrollOffset = 0,
  ...contentProps
}: SheetModalProps): ReactElement {
  const { onClose } = contentProps;
  const { sizes, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const topGap = height >= MIN_TALL_WINDOW_HEIGHT_DP ? sizes.header + spacing.sm : spacing.sm;
  // The top gap is not part of `topInset`: after a resize, the library ignores a position of 0.
  const maxHeight = height - insets.top - topGap;
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const isMotionReduced = useReducedMotion();
  const requestClose = useEffectEvent(onClose);
  useRegisterOpenSheet();

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // The library locks the content at offset 0 until the sheet reaches its snap point.
  function handleSnapChange(snapIndex: number): void {
    if (snapIndex === 0 && initialScrollOffset > 0) {
      scrollRef.current?.scrollTo({ y: initialScrollOffset, animated: !isMotionReduced });
    }
  }

  function handleDismiss(): void {
    // After an unmount the owner may have opened another sheet, which `onClose` would close.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={maxHeight}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      onChange={handleSnapChange}
      onDismiss={handleDismiss}
    >
      <SheetContent {...contentProps} scrollRef={scrollRef} />
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));
