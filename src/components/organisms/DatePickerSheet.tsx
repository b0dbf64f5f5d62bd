import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../../engine/src/index.ts';
import { Button } from '../atoms/Button';
import { Calendar } from './calendar/Calendar';
import { Sheet, type SheetVisibilityProps } from './Sheet';

interface DatePickerSheetProps extends SheetVisibilityProps {
  title: string;
  subtitle?: string;
  value: LocalDate | null;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** Receives null when the date is cleared. The sheet closes itself. */
  onChange: (date: LocalDate | null) => void;
  /** Replaces "No date yet". */
  clearLabel?: string;
}

export function DatePickerSheet({
  value,
  minDate,
  maxDate,
  onChange,
  clearLabel,
  ...sheetProps
}: DatePickerSheetProps): ReactElement {
  const { t } = useTranslation('common');

  function selectDate(date: LocalDate | null): void {
    onChange(date);
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button
          variant="outline"
          label={clearLabel ?? t('datePicker.clear')}
          onPress={() => selectDate(null)}
        />
      }
    >
      <Calendar value={value} minDate={minDate} maxDate={maxDate} onSelect={selectDate} />
    </Sheet>
  );
}
