import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionKind } from '../../../../../../engine/src/index.ts';
import { ChipRow } from '../../../../../components/molecules/ChipRow';
import { DatePickerSheet } from '../../../../../components/organisms/DatePickerSheet';
import { FilterChip } from '../../../../../components/organisms/FilterChip';
import { useAppSelector } from '../../../../../hooks/useStore';
import { formatDate } from '../../../../../i18n/formatters';
import { selectLocalDate } from '../../../../../store/clock/selectors';
import { selectActiveExam } from '../../../../../store/exams/selectors';
import type { HistoryFilters, Period } from './historyFilters';

const RESULTS = ['correct', 'wrong'] as const;
const PERIODS: Period[] = ['today', 'week', 'month'];
const SESSION_KINDS: SessionKind[] = ['adaptive', 'review', 'custom', 'mock', 'diagnostic'];

interface HistoryFilterBarProps {
  filters: HistoryFilters;
  onChange: (filters: HistoryFilters) => void;
}

export function HistoryFilterBar({ filters, onChange }: HistoryFilterBarProps): ReactElement {
  const { t } = useTranslation('reports');
  const exam = useAppSelector(selectActiveExam);
  const today = useAppSelector(selectLocalDate);
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);

  function selectPeriod(period: Period | 'day' | undefined): void {
    if (period === 'day') {
      setIsDatePickerOpen(true);
    } else {
      onChange({ ...filters, period, day: undefined });
    }
  }

  return (
    <ChipRow isScrollable>
      <FilterChip
        label={t('history.subject')}
        unfilteredLabel={t('history.allSubjects')}
        options={exam.domains.map(({ id, shortName }) => ({ value: id, label: shortName }))}
        value={filters.domainId}
        onChange={domainId => onChange({ ...filters, domainId })}
      />
      <FilterChip
        label={t('history.result')}
        unfilteredLabel={t('history.allResults')}
        options={RESULTS.map(value => ({ value, label: t(`answer.${value}`) }))}
        value={filters.result}
        onChange={result => onChange({ ...filters, result })}
      />
      <FilterChip<Period | 'day'>
        label={t('history.date')}
        unfilteredLabel={t('history.allDates')}
        options={[
          ...PERIODS.map(value => ({ value, label: t(`history.periods.${value}`) })),
          { value: 'day', label: filters.day ? formatDate(filters.day) : t('history.pickDay') },
        ]}
        value={filters.day ? 'day' : filters.period}
        onChange={selectPeriod}
      />
      <FilterChip
        label={t('history.kind')}
        unfilteredLabel={t('history.allKinds')}
        options={SESSION_KINDS.map(value => ({ value, label: t(`sessionKind.${value}`) }))}
        value={filters.sessionKind}
        onChange={sessionKind => onChange({ ...filters, sessionKind })}
      />
      <DatePickerSheet
        isOpen={isDatePickerOpen}
        onClose={() => setIsDatePickerOpen(false)}
        title={t('history.pickDay')}
        value={filters.day ?? null}
        maxDate={today}
        clearLabel={t('history.allDates')}
        onChange={day => onChange({ ...filters, period: undefined, day: day ?? undefined })}
      />
    </ChipRow>
  );
}
