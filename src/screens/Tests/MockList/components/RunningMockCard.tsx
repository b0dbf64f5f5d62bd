import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppSelector } from '../../../../hooks/useStore';
import type { Exam } from '../../../../services/api/types';
import { selectOpenTestRun } from '../../../../store/testRuns/selectors';
import { listTestAnswers } from '../../../../store/testRuns/testRun';
import { MockTimer } from '../../components/MockTimer';
import { getPaperName } from '../../getPaperName';

export function RunningMockCard({ exam }: { exam: Exam }): ReactElement | null {
  const { t } = useTranslation('tests');
  const navigation = useRootNavigation();
  const run = useAppSelector(state => selectOpenTestRun(state, exam.id, 'mock'));
  if (!run) return null;

  const { id: sessionId, sectionCode } = run.session;
  const answeredCount = listTestAnswers(run).length;
  const progressLabel = t('mockList.answered', { answeredCount, count: run.items.length });
  return (
    <Card variant="navy">
      <Row>
        <Stack gap="none" isFlexible>
          <Text variant="overline" tone="onNavyAccent">
            {t('mockList.inProgress')}
          </Text>
          <Text role="heading" variant="title" tone="onNavy">
            {getPaperName(exam, sectionCode)}
          </Text>
        </Stack>
        <MockTimer sessionId={sessionId} />
      </Row>
      <ProgressBar label={progressLabel} value={answeredCount / run.items.length} tone="onNavy" />
      <Text variant="note" tone="onNavyMuted">
        {progressLabel}
      </Text>
      <Button
        label={t('mock.resume')}
        icon={Play}
        onPress={() => navigation.navigate('MockRunner', { sessionId })}
      />
    </Card>
  );
}
