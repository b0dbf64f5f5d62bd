import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar } from 'react-native-calendars';

import type { LocalDate } from '../../../engine/src/index.ts';
import { Button } from '../atoms/Button';
import { CalendarDay } from './calendar/CalendarDay';
import { CalendarHeader } from './calendar/CalendarHeader';
import { Sheet, type SheetVisibilityProps } from './Sheet';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
/** The height of a six-week month, so that the arrows stay in position from month to month. */
const CALENDAR_STYLE = { minHeight: 360, paddingLeft: 0, paddingRight: 0 };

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
  const isValueSelectable = value !== null && (minDate === undefined || value >= minDate);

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
      <Calendar
        current={isValueSelectable ? value : (minDate ?? maxDate)}
        minDate={minDate}
        maxDate={maxDate}
        markedDates={value === null ? {} : { [value]: { selected: true } }}
        onDayPress={day => selectDate(day.dateString)}
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        hideExtraDays
        theme={CALENDAR_THEME}
        style={CALENDAR_STYLE}
      />
    </Sheet>
  );
}
