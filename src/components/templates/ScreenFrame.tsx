import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme';
import { ScreenFocusContext } from './ScreenFocusContext';

interface ScreenFrameProps {
  isNavy?: boolean;
  hasLightStatusBar?: boolean;
  children: ReactNode;
}

/** The background, status bar style and keyboard avoidance of every screen. */
export function ScreenFrame({
  isNavy = false,
  hasLightStatusBar = isNavy,
  children,
}: ScreenFrameProps): ReactElement {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useContext(ScreenFocusContext);
  const barStyle = hasLightStatusBar || scheme === 'dark' ? 'light-content' : 'dark-content';

  // An edge-to-edge Android window is not resized by the keyboard, so both platforms use padding.
  // The offset cancels the bottom inset, which the keyboard covers.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{
        flex: 1,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: isNavy ? colors.backdropEnd : colors.page,
      }}
    >
      {isFocused && <StatusBar barStyle={barStyle} />}
      {children}
    </KeyboardAvoidingView>
  );
}
