import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BandResult, ReadinessForecast } from '../../../../../engine/src/index.ts';
import { Badge } from '../../../../components/atoms/Badge';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { BandBadge } from '../../../../components/molecules/BandBadge';
import { ScoreGauge } from '../../../../components/molecules/ScoreGauge';
import { useAppSelector } from '../../../../hooks/useStore';
import {
  getBandCaption,
  getForecastBandMessage,
  getPassMarkLabel,
} from '../../../../i18n/bandText';
import { formatPercent } from '../../../../i18n/formatters';
import type { Exam } from '../../../../services/api/types';
import { convertToPercent } from '../../../../utils/convertToPercent';
import { formatPassChance } from '../formatPassChance';
import { formatWeeklyChange } from '../formatWeeklyChange';
import { selectWeeklyChange } from '../selectors';
import { SectionMinimumNotice } from './SectionMinimumNotice';

interface ForecastSummaryProps extends BandResult {
  exam: Exam;
  forecast: ReadinessForecast;
}

export function ForecastSummary({
  exam,
  forecast,
  band,
  loweredReason,
}: ForecastSummaryProps): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'forecast' });
  const weeklyChangeText = formatWeeklyChange(useAppSelector(selectWeeklyChange)?.forecastScore);
  const { score, lowerBound, upperBound } = forecast;
  const chanceText = t(exam.benchmarkName === null ? 'chanceToPass' : 'chanceToReach', {
    chance: formatPassChance(forecast),
  });
  const bandMessage = getForecastBandMessage({ band, loweredReason }, score, exam.bandCuts);
  const bandCaption = getBandCaption(exam);

  return (
    <>
      <Row justify="space-between" shouldWrap>
        <Row>
          <Text variant="figure">{formatPercent(score)}</Text>
          <Text variant="caption">
            {t('range', { low: convertToPercent(lowerBound), high: convertToPercent(upperBound) })}
          </Text>
        </Row>
        <Badge tone="info" label={chanceText} />
      </Row>
      <ScoreGauge
        score={score}
        range={{ low: lowerBound, high: upperBound }}
        passMark={exam.passThreshold}
        passMarkLabel={getPassMarkLabel(exam)}
      />
      <Row shouldWrap>
        <BandBadge band={band} />
        {weeklyChangeText !== null && <Text variant="caption">{weeklyChangeText}</Text>}
      </Row>
      {bandMessage !== null && <Text variant="caption">{bandMessage}</Text>}
      <SectionMinimumNotice exam={exam} forecast={forecast} />
      <Stack gap="xs">
        <Text variant="footnote">{t('scope')}</Text>
        {bandCaption !== null && <Text variant="footnote">{bandCaption}</Text>}
      </Stack>
    </>
  );
}
