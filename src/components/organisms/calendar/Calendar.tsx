import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { LocalDate } from '../../../../engine/src/index.ts';
import { getLocalDate } from '../../../utils/localDate';
import { splitIntoChunks } from '../../../utils/splitIntoChunks';
import { Row } from '../../atoms/Row';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

const DAYS_PER_WEEK = 7;
const MAX_WEEK_COUNT = 6;
/** The height of a six-week month, so that the arrows stay in position from month to month. */
const MIN_HEIGHT_DP = 360;

interface CalendarProps {
  value: LocalDate | null;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** Weeks start on Sunday. A cell outside the month is undefined. */
function listWeeks(month: Date): (LocalDate | undefined)[][] {
  const dates = eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(getLocalDate);
  const cells = Array.from(
    { length: MAX_WEEK_COUNT * DAYS_PER_WEEK },
    (_, cellIndex) => dates[cellIndex - month.getDay()],
  );
  return splitIntoChunks(cells, DAYS_PER_WEEK);
}

export function Calendar({ value, minDate, maxDate, onSelect }: CalendarProps): ReactElement {
  const isSelectable = (date: LocalDate): boolean =>
    date >= (minDate ?? date) && date <= (maxDate ?? date);
  const initialDate = value !== null && isSelectable(value) ? value : (minDate ?? maxDate);
  const [month, setMonth] = useState(() =>
    startOfMonth(initialDate ? parseISO(initialDate) : new Date()),
  );
  return (
    <View style={{ minHeight: MIN_HEIGHT_DP }}>
      <CalendarHeader
        month={month}
        onAddMonths={monthCount => setMonth(addMonths(month, monthCount))}
      />
      {listWeeks(month).map((week, weekIndex) => (
        <Row key={weekIndex} gap="none">
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={{ flex: 1 }}>
              {date !== undefined && (
                <CalendarDay
                  date={parseISO(date)}
                  isSelected={date === value}
                  isDisabled={!isSelectable(date)}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}
