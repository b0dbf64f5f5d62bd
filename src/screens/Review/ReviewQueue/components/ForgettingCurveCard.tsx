import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildForgettingCurve,
  DUE_RETRIEVABILITY,
  MIN_FIT_REVIEW_COUNT,
  STABILITY_MULTIPLIERS,
} from '../../../../../engine/src/index.ts';
import { Badge } from '../../../../components/atoms/Badge';
import { Card } from '../../../../components/atoms/Card';
import { Text } from '../../../../components/atoms/Text';
import { Callout } from '../../../../components/molecules/Callout';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { LineChart } from '../../../../components/organisms/charts/LineChart';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatInterval, formatPercent } from '../../../../i18n/formatters';
import { selectRefittedProgress } from '../../../../store/progress/selectors';

/** The bottom of the chart, which leaves room under the due line. */
const MIN_CHARTED_RETRIEVABILITY = 0.76;

export function ForgettingCurveCard(): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'curve' });
  const { baseStabilityDays, fittedReviewCount, totalReviewCount } = useAppSelector(
    state => selectRefittedProgress(state).summary,
  );
  const { points, reviewDays } = buildForgettingCurve(baseStabilityDays);
  const [firstReviewDay = 0] = reviewDays;
  const isFitted = fittedReviewCount > 0;
  const dueRecallText = formatPercent(DUE_RETRIEVABILITY);
  const xTicks = reviewDays.map(day => ({ value: day, label: t('day', { day: Math.round(day) }) }));

  return (
    <Card>
      <SectionHeader
        title={t(isFitted ? 'ownTitle' : 'defaultTitle')}
        trailing={
          <Badge label={isFitted ? t('fitted', { count: fittedReviewCount }) : t('default')} />
        }
      />
      <LineChart
        summary={t('summary', {
          recall: dueRecallText,
          days: xTicks.map(({ label }) => label).join(', '),
        })}
        points={points.map(({ day, retrievability }) => ({
          x: day,
          y: retrievability,
          isMarked: retrievability < 1 && reviewDays.includes(day),
        }))}
        xTicks={xTicks}
        yTicks={[
          { value: MIN_CHARTED_RETRIEVABILITY, label: '' },
          { value: DUE_RETRIEVABILITY, label: dueRecallText },
          { value: 1, label: formatPercent(1) },
        ]}
        referenceLine={{ value: DUE_RETRIEVABILITY }}
        height={112}
      />
      <Text variant="caption">
        {t('explanation', {
          interval: formatInterval(firstReviewDay),
          multiplier: STABILITY_MULTIPLIERS.good,
        })}
      </Text>
      {!isFitted && (
        <Callout
          message={t('untilFitted', {
            count: Math.max(0, MIN_FIT_REVIEW_COUNT - totalReviewCount),
          })}
        />
      )}
    </Card>
  );
}
