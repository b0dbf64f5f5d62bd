import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  computeDomainMastery,
  countDaysBetween,
  MS_PER_DAY,
} from '../../../../../../engine/src/index.ts';
import { Card } from '../../../../../components/atoms/Card';
import { DomainScoreRow } from '../../../../../components/molecules/DomainScoreRow';
import { SectionHeader } from '../../../../../components/molecules/SectionHeader';
import { SegmentedControl } from '../../../../../components/molecules/SegmentedControl';
import { useAppSelector } from '../../../../../hooks/useStore';
import { selectLocalDate, selectNow } from '../../../../../store/clock/selectors';
import { selectActiveEnrolledExam } from '../../../../../store/exams/selectors';
import { selectReadiness } from '../../../../../store/progress/selectors';
import { getDomainName } from '../../../../common/examParts';
import { PracticeDomainButton } from '../../../components/PracticeDomainButton';

const HORIZON_DAY_COUNTS = [7, 14, 30];
const DEFAULT_HORIZON_DAY_COUNT = 14;

/** `examDayCount` is infinite without a future exam date. */
function listHorizons(examDayCount: number): number[] {
  const dayCounts = HORIZON_DAY_COUNTS.filter(dayCount => dayCount < examDayCount);
  if (examDayCount === Infinity) {
    return dayCounts;
  }
  return [...dayCounts.slice(0, 2), examDayCount];
}

export function DecayCard(): ReactElement | null {
  const { t } = useTranslation('reports');
  const { exam, enrollment, bank, progress } = useAppSelector(selectActiveEnrolledExam);
  const { domains } = useAppSelector(selectReadiness);
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectLocalDate);
  const { targetDate } = enrollment;
  const examDayCount =
    targetDate && targetDate > today ? countDaysBetween(today, targetDate) : Infinity;
  const [dayCount, setDayCount] = useState(Math.min(DEFAULT_HORIZON_DAY_COUNT, examDayCount));

  const forecastTime = now + dayCount * MS_PER_DAY;
  const rows = domains
    .flatMap(({ domainId, mastery, band }) => {
      const score = computeDomainMastery({ bank, progress, domainId, now: forecastTime });
      return band === null || mastery === null || score === null
        ? []
        : { domainId, mastery, score };
    })
    .sort((first, second) => first.score - second.score);
  const [weakestRow] = rows;
  if (!weakestRow) {
    return null;
  }

  const options = listHorizons(examDayCount).map(count => ({
    value: String(count),
    label: count === examDayCount ? t('trends.decay.examDay') : t('trends.decay.days', { count }),
  }));
  return (
    <Card>
      <SectionHeader
        title={t('trends.decay.title')}
        subtitle={t('trends.decay.subtitle', { count: dayCount })}
      />
      {options.length > 1 && (
        <SegmentedControl
          label={t('trends.decay.horizon')}
          options={options}
          value={String(dayCount)}
          onChange={value => setDayCount(Number(value))}
        />
      )}
      {rows.map(({ domainId, mastery, score }) => (
        <DomainScoreRow
          key={domainId}
          name={getDomainName(exam, domainId)}
          score={score}
          previousScore={mastery}
          tone="neutral"
        />
      ))}
      <PracticeDomainButton
        label={t('practice', { subject: getDomainName(exam, weakestRow.domainId) })}
        domainId={weakestRow.domainId}
      />
    </Card>
  );
}
