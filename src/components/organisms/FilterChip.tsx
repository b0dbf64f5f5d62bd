import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';

import { Chip } from '../atoms/Chip';
import type { Option } from '../molecules/Option';
import { OptionSheet } from './OptionSheet';

const UNFILTERED = 'unfiltered';

interface FilterChipProps<Value extends string> {
  label: string;
  /** The name of the option that removes the filter. */
  unfilteredLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value extends string>({
  label,
  unfilteredLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function findOption(optionValue: string | undefined): Option<Value> | undefined {
    return options.find(option => option.value === optionValue);
  }

  return (
    <>
      <Chip
        role="button"
        label={findOption(value)?.label ?? label}
        trailingIcon={ChevronDown}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<string>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        label={label}
        options={[{ value: UNFILTERED, label: unfilteredLabel }, ...options]}
        value={value ?? UNFILTERED}
        onChange={selectedValue => onChange(findOption(selectedValue)?.value)}
      />
    </>
  );
}
