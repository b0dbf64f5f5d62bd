import type { ReactElement } from 'react';

import { Pressable } from '../atoms/Pressable';
import { SelectionMark } from '../atoms/SelectionMark';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';

interface CheckboxRowProps extends Omit<ListRowContentProps, 'accessory'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  role?: 'checkbox' | 'radio';
}

export function CheckboxRow({
  isChecked,
  onChange,
  role = 'checkbox',
  ...contentProps
}: CheckboxRowProps): ReactElement {
  return (
    <Pressable
      role={role}
      label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <ListRowContent
        {...contentProps}
        accessory={
          <SelectionMark isSelected={isChecked} shape={role === 'radio' ? 'circle' : 'square'} />
        }
      />
    </Pressable>
  );
}
