import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type Ref, useContext, useImperativeHandle, useRef } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createStyles, useTheme } from '../../theme';
import { FontScaleLimitContext } from './FontScaleLimitContext';
import { InsideSheetContext } from './InsideSheetContext';
import { useOptimisticText } from './useOptimisticText';

export interface TextInputHandle {
  focus: () => void;
}

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  ref?: Ref<TextInputHandle>;
}

/** A themed input without a frame. Inside a `Sheet` it keeps the sheet above the keyboard. */
export function TextInput({
  label,
  ref,
  style,
  value,
  onChangeText,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const fontScaleLimit = useContext(FontScaleLimitContext);
  const isInsideSheet = useContext(InsideSheetContext);
  const Input = isInsideSheet ? BottomSheetTextInput : NativeTextInput;
  const inputRef = useRef<TextInputHandle | null | undefined>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);
  const [displayedValue, recordEdit] = useOptimisticText(value);

  function handleSheetChangeText(text: string): void {
    recordEdit(text);
    onChangeText?.(text);
  }

  return (
    <Input
      value={displayedValue}
      onChangeText={isInsideSheet ? handleSheetChangeText : onChangeText}
      ref={(input: TextInputHandle | null | undefined) => {
        inputRef.current = input;
      }}
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.selection}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={fontScaleLimit}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors, sizes, spacing, typography }) => ({
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.choice.fontFamily,
    fontSize: typography.choice.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
