import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../../components/atoms/Chip';
import type { Option } from '../../../../components/molecules/Option';
import { OptionSheet } from '../../../../components/organisms/OptionSheet';

const ANY_VALUE = '*';

interface FilterChipProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation('editor');
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <Chip
        role="button"
        label={selectedOption?.label ?? label}
        trailingIcon={ChevronDown}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | typeof ANY_VALUE>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        label={label}
        options={[{ value: ANY_VALUE, label: t('list.any') }, ...options]}
        value={value ?? ANY_VALUE}
        onChange={nextValue => onChange(nextValue === ANY_VALUE ? undefined : nextValue)}
      />
    </>
  );
}
