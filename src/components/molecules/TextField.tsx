import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { TextInput, type TextInputProps } from '../atoms/TextInput';
import { useHasLargeText } from '../atoms/useHasLargeText';
import { Field } from './Field';
import { useInputFrameStyles } from './useInputFrameStyles';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  hint?: string;
  error?: string | null;
  /** Shows a counter. Longer text is kept, so that validation can explain the limit. */
  characterLimit?: number;
  icon?: LucideIcon;
  /** An icon button at the end of the field. */
  action?: ReactNode;
  isCapsule?: boolean;
  isLabelHidden?: boolean;
}

export function TextField({
  hint,
  error,
  characterLimit,
  icon,
  action,
  isCapsule = false,
  isLabelHidden = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useInputFrameStyles();
  const hasLargeText = useHasLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const { label, value, multiline, readOnly } = inputProps;
  const multilineStyle = isCapsule ? styles.multilineCapsuleInput : styles.multilineInput;

  const counter = characterLimit !== undefined && (
    <Text variant="footnote" tone={value.length > characterLimit ? 'danger' : 'muted'} isTabular>
      {t('fraction', { current: value.length, total: characterLimit })}
    </Text>
  );

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error} counter={counter}>
      <View
        style={[
          styles.frame,
          isCapsule && styles.capsule,
          Boolean(action) && styles.withAction,
          readOnly && styles.readOnly,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && !hasLargeText && <Icon icon={icon} tone="muted" />}
        <TextInput
          {...inputProps}
          style={multiline && multilineStyle}
          // iOS scrolls a multiline input above the keyboard only if the input does not scroll itself.
          scrollEnabled={multiline && !isCapsule ? false : undefined}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {action}
      </View>
    </Field>
  );
}
