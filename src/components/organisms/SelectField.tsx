import { type ReactElement, useState } from 'react';

import type { SingleSelectProps } from '../molecules/Option';
import { PickerField, type PickerFieldProps } from '../molecules/PickerField';
import { OptionSheet } from './OptionSheet';

type SelectFieldProps<Value extends string> = SingleSelectProps<Value> &
  Omit<PickerFieldProps, 'valueText' | 'onPress'>;

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selectedOption?.label ?? null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        label={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
