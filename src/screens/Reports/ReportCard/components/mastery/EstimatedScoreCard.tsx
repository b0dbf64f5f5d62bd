import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_BAND_ATTEMPT_COUNT } from '../../../../../../engine/src/index.ts';
import { Card } from '../../../../../components/atoms/Card';
import { Text } from '../../../../../components/atoms/Text';
import { BandBadge } from '../../../../../components/molecules/BandBadge';
import { Callout } from '../../../../../components/molecules/Callout';
import { ScoreGauge } from '../../../../../components/molecules/ScoreGauge';
import { SectionHeader } from '../../../../../components/molecules/SectionHeader';
import { StateView } from '../../../../../components/organisms/StateView';
import { useRootNavigation } from '../../../../../hooks/useRootNavigation';
import { useStartPracticeAction } from '../../../../../hooks/useStartPracticeAction';
import { useAppSelector } from '../../../../../hooks/useStore';
import {
  getBandCaption,
  getLoweredBandMessage,
  getPassMarkLabel,
} from '../../../../../i18n/bandText';
import { selectActiveEnrolledExam } from '../../../../../store/exams/selectors';
import { selectReadiness } from '../../../../../store/progress/selectors';
import { ScoreFigure } from '../ScoreFigure';

export function EstimatedScoreCard(): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useRootNavigation();
  const { exam, enrollment } = useAppSelector(selectActiveEnrolledExam);
  const { estimatedScore, band, loweredReason } = useAppSelector(selectReadiness);
  const practiceAction = useStartPracticeAction();
  const bandCaption = getBandCaption(exam);

  if (estimatedScore === null) {
    const diagnosticAction = {
      label: t('mastery.takeDiagnostic'),
      onPress: () => navigation.navigate('DiagnosticIntro'),
    };
    return (
      <Card padding="compact">
        <StateView
          illustration="chart"
          title={t('mastery.noScore')}
          message={t('mastery.notEnoughData', { count: MIN_BAND_ATTEMPT_COUNT })}
          action={enrollment.diagnosticState === 'done' ? practiceAction : diagnosticAction}
          isCompact
        />
      </Card>
    );
  }
  return (
    <Card>
      <SectionHeader
        variant="overline"
        title={t('mastery.estimatedScore')}
        trailing={<BandBadge band={band} />}
      />
      <ScoreFigure score={estimatedScore} caption={t('mastery.explanation')} />
      <ScoreGauge
        score={estimatedScore}
        passMark={exam.passThreshold}
        passMarkLabel={getPassMarkLabel(exam)}
      />
      {loweredReason && <Callout message={getLoweredBandMessage(loweredReason)} />}
      {bandCaption !== null && <Text variant="caption">{bandCaption}</Text>}
    </Card>
  );
}
