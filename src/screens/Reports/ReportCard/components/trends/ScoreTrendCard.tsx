import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftLocalDate } from '../../../../../../engine/src/index.ts';
import { Card } from '../../../../../components/atoms/Card';
import { Callout } from '../../../../../components/molecules/Callout';
import { ChipGroup } from '../../../../../components/molecules/ChipGroup';
import { SectionHeader } from '../../../../../components/molecules/SectionHeader';
import { LineChart } from '../../../../../components/organisms/charts/LineChart';
import { useAppSelector } from '../../../../../hooks/useStore';
import { getPassMarkLabel } from '../../../../../i18n/bandText';
import { formatDate, formatPercent } from '../../../../../i18n/formatters';
import type { Trends } from '../../../../../services/api/reportsApi';
import { selectLocalDate } from '../../../../../store/clock/selectors';
import { selectActiveExam } from '../../../../../store/exams/selectors';
import { convertToPercent } from '../../../../../utils/convertToPercent';
import { ChangeBadge } from '../../../components/ChangeBadge';
import { ScoreFigure } from '../ScoreFigure';
import { buildScoreSeries, listDayTicks, listScoreTicks } from './scoreSeries';

const OVERALL = 'overall';

export function ScoreTrendCard({ scores }: Pick<Trends, 'scores'>): ReactElement {
  const { t } = useTranslation('reports');
  const exam = useAppSelector(selectActiveExam);
  const today = useAppSelector(selectLocalDate);
  const [selection, setSelection] = useState(OVERALL);
  const isOverall = selection === OVERALL;
  const points = buildScoreSeries(scores, isOverall ? null : selection, today);
  const [first, ...laterPoints] = points;
  const last = laterPoints.at(-1);
  const options = [
    { value: OVERALL, label: t('trends.score.overall') },
    ...exam.domains.map(({ id, shortName }) => ({ value: id, label: shortName })),
  ];

  function formatDay(dayOffset: number): string {
    return dayOffset === 0 ? t('today') : formatDate(shiftLocalDate(today, dayOffset));
  }

  const changeBadge = first && last && (
    <ChangeBadge
      score={last.y}
      previousScore={first.y}
      period={t('trends.score.since', { date: formatDay(first.x) })}
    />
  );
  return (
    <Card>
      <SectionHeader variant="overline" title={t('trends.score.title')} trailing={changeBadge} />
      {first && last ? (
        <>
          <ScoreFigure
            score={last.y}
            caption={t(isOverall ? 'trends.score.overallNote' : 'trends.score.subjectNote')}
          />
          <LineChart
            summary={t('trends.score.summary', {
              first: formatPercent(first.y),
              last: formatPercent(last.y),
            })}
            points={points.map(point => ({ ...point, isMarked: point === last }))}
            xTicks={listDayTicks(first.x, last.x).map(value => ({
              value,
              label: formatDay(value),
            }))}
            yTicks={listScoreTicks([exam.passThreshold, ...points.map(({ y }) => y)]).map(
              value => ({ value, label: String(convertToPercent(value)) }),
            )}
            referenceLine={{ value: exam.passThreshold, label: getPassMarkLabel(exam) }}
            isCurved
          />
        </>
      ) : (
        <Callout
          tone="neutral"
          title={t('trends.notEnoughData')}
          message={t('trends.score.notEnoughData')}
        />
      )}
      <ChipGroup
        label={t('trends.score.subject')}
        options={options}
        value={selection}
        onChange={setSelection}
        isScrollable
      />
    </Card>
  );
}
