import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '../atoms/Divider';
import { CheckboxRow } from '../molecules/CheckboxRow';
import type { SingleSelectProps } from '../molecules/Option';
import { Sheet, type SheetVisibilityProps } from './Sheet';

export function OptionSheet<Value extends string>({
  isOpen,
  onClose,
  label,
  options,
  value,
  onChange,
}: SheetVisibilityProps & SingleSelectProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={label}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option, index) => (
          <Fragment key={option.value}>
            {index > 0 && <Divider />}
            <CheckboxRow
              role="radio"
              title={option.label}
              subtitle={option.description}
              isChecked={option.value === value}
              onChange={() => selectValue(option.value)}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
