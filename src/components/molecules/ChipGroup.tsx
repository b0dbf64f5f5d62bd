import type { ReactElement } from 'react';

import { Chip } from '../atoms/Chip';
import { ChipRow } from './ChipRow';
import type { SingleSelectProps } from './Option';

interface ChipGroupProps<Value extends string> extends SingleSelectProps<Value> {
  isScrollable?: boolean;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={label} isScrollable={isScrollable}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
