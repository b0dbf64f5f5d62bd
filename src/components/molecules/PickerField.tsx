import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MEDIUM_FONT_SCALE } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Pressable } from '../atoms/Pressable';
import { Text } from '../atoms/Text';
import { Field } from './Field';
import { useInputFrameStyles } from './useInputFrameStyles';

export interface PickerFieldProps {
  label: string;
  valueText: string | null;
  onPress: () => void;
  error?: string | null;
}

/** A form field that shows a value and opens a picker. */
export function PickerField({ label, valueText, onPress, error }: PickerFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useInputFrameStyles();
  const text = valueText ?? t('choose');
  return (
    <Field label={label} error={error}>
      <Pressable
        label={`${label}, ${text}`}
        onPress={() => onPress()}
        style={[styles.frame, Boolean(error) && styles.invalid]}
      >
        <Text
          variant="choice"
          maxFontSizeMultiplier={MAX_MEDIUM_FONT_SCALE}
          tone={valueText === null ? 'muted' : 'text'}
          style={styles.value}
        >
          {text}
        </Text>
        <Icon icon={ChevronDown} tone="muted" />
      </Pressable>
    </Field>
  );
}
