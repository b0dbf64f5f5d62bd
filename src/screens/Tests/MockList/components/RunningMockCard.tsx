import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { Text } from '../../../../components/atoms/Text';
import { HeroCard } from '../../../../components/molecules/HeroCard';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppSelector } from '../../../../hooks/useStore';
import type { Exam } from '../../../../services/api/types';
import { selectOpenTestRun } from '../../../../store/testRuns/selectors';
import { listTestAnswers } from '../../../../store/testRuns/testRun';
import { getPaperName } from '../../../common/examParts';
import { MockTimer } from '../../components/MockTimer';

export function RunningMockCard({ exam }: { exam: Exam }): ReactElement | null {
  const { t } = useTranslation('tests');
  const navigation = useRootNavigation();
  const run = useAppSelector(state => selectOpenTestRun(state, exam.id, 'mock'));
  if (!run) {
    return null;
  }

  const { id: sessionId, sectionCode } = run.session;
  const answeredCount = listTestAnswers(run).length;
  const progressLabel = t('mockList.answered', { answeredCount, count: run.items.length });
  return (
    <HeroCard
      overline={t('mockList.inProgress')}
      title={getPaperName(exam, sectionCode)}
      trailing={<MockTimer sessionId={sessionId} />}
    >
      <ProgressBar label={progressLabel} value={answeredCount / run.items.length} tone="onNavy" />
      <Text variant="note" tone="onNavyMuted">
        {progressLabel}
      </Text>
      <Button
        label={t('mock.resume')}
        icon={Play}
        onPress={() => navigation.navigate('MockRunner', { sessionId })}
      />
    </HeroCard>
  );
}
