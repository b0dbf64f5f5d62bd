import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../atoms/Icon';
import { Pressable } from '../atoms/Pressable';
import { Text } from '../atoms/Text';
import { Field } from './Field';
import { useInputFrameStyles } from './useInputFrameStyles';

export interface PickerFieldProps {
  label: string;
  valueText: string | null;
  onPress: () => void;
  placeholder?: string;
  icon?: LucideIcon;
  hint?: string;
  error?: string | null;
  isDisabled?: boolean;
}

/** A form field that shows a value and opens a picker. */
export function PickerField({
  label,
  valueText,
  onPress,
  placeholder,
  icon,
  hint,
  error,
  isDisabled,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useInputFrameStyles();
  const text = valueText ?? placeholder ?? t('choose');
  return (
    <Field label={label} hint={hint} error={error}>
      <Pressable
        label={`${label}, ${text}`}
        isDisabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.frame, isDisabled && styles.readOnly, Boolean(error) && styles.invalid]}
      >
        {icon && <Icon icon={icon} tone="muted" />}
        <Text variant="choice" tone={valueText === null ? 'muted' : 'text'} style={styles.value}>
          {text}
        </Text>
        <Icon icon={ChevronDown} tone="muted" />
      </Pressable>
    </Field>
  );
}
