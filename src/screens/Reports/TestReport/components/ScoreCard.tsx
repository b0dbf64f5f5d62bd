import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { BandBadge } from '../../../../components/molecules/BandBadge';
import { ScoreGauge } from '../../../../components/molecules/ScoreGauge';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { getPassMarkLabel } from '../../../../i18n/bandText';
import { formatPercent } from '../../../../i18n/formatters';
import { ChangeBadge } from '../../components/ChangeBadge';
import type { TestReport } from '../hooks/useTestReport';
import { ExamScore } from './ExamScore';
import { ScoreNotes } from './ScoreNotes';

export function ScoreCard(report: TestReport): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'report' });
  const { exam, session, result } = report;
  const { score, correctCount, itemCount, estimatedScore, passThreshold } = result;
  const changeBadge = session.previousScore !== null && (
    <ChangeBadge score={score} previousScore={session.previousScore} period={t('sinceLastMock')} />
  );

  return (
    <Card>
      <SectionHeader variant="overline" title={t('yourScore')} trailing={changeBadge} />
      <Row shouldWrap>
        <Text variant="figure">{formatPercent(score)}</Text>
        <Stack gap="none" style={{ flexGrow: 1 }}>
          <Text variant="caption">{t('correctCount', { correctCount, itemCount })}</Text>
          {estimatedScore !== null && (
            <Text variant="caption">
              {t('estimated', { score: formatPercent(estimatedScore) })}
            </Text>
          )}
        </Stack>
        <BandBadge band={result.band} />
      </Row>
      <ScoreGauge
        score={score}
        range={{ low: result.lowerBound, high: result.upperBound }}
        passMark={passThreshold}
        passMarkLabel={getPassMarkLabel(exam, passThreshold)}
      />
      <ExamScore result={result} />
      <ScoreNotes {...report} />
      {estimatedScore !== null && <Text variant="footnote">{t('estimatedNote')}</Text>}
    </Card>
  );
}
