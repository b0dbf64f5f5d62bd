import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, durationsMs, useTheme } from '../../theme';
import { SheetContent, type SheetContentProps } from './SheetContent';

const ANIMATION_CONFIG = { duration: durationsMs.slow };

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

/** Rises when mounted. When unmounted, the portal keeps the last content until it has slid away. */
export function SheetModal(contentProps: SheetContentProps): ReactElement {
  const { onClose } = contentProps;
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const requestClose = useEffectEvent(onClose);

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
      topInset={insets.top + spacing.xl}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      onDismiss={handleDismiss}
    >
      <SheetContent {...contentProps} />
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
