import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_COMPACT_FONT_SCALE } from '../../theme';
import { IconButton } from '../atoms/IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <TextField
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      isCapsule
      isLabelHidden
      action={
        value !== '' && (
          <IconButton
            icon={X}
            label={t('clearSearch')}
            tone="muted"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
