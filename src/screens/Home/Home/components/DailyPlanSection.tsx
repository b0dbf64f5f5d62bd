import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FREE_DAILY_ANSWER_LIMIT } from '../../../../../engine/src/index.ts';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { useStartPractice } from '../../../../hooks/useStartPractice';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectActiveEnrolledExam } from '../../../../store/exams/selectors';
import { startAdaptivePractice } from '../../../../store/practice/adaptiveThunks';
import {
  selectDailyPlan,
  selectRemainingAllowance,
  selectReviewQueue,
} from '../../../../store/progress/selectors';
import { useExamDateEditor } from '../../../common/useExamDateEditor';
import { useHomeLayout } from '../hooks/useHomeLayout';
import { DailyCounter } from './DailyCounter';
import { ExamCountdown } from './ExamCountdown';
import { Greeting } from './Greeting';
import { PlanBadges } from './PlanBadges';
import { PlanNotice } from './PlanNotice';

export function DailyPlanSection(): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'plan' });
  const { exam, enrollment } = useAppSelector(selectActiveEnrolledExam);
  const plan = useAppSelector(selectDailyPlan);
  const isCapReached = useAppSelector(state => selectRemainingAllowance(state) === 0);
  const dueCount = useAppSelector(state => selectReviewQueue(state).length);
  const { startPractice, isStarting } = useStartPractice();
  const { dateSheet, openDateSheet, isSaving } = useExamDateEditor(exam, enrollment);
  const { hasLargeText } = useHomeLayout();
  const heading = (
    <Stack gap="xs">
      <ExamCountdown plan={plan} isSaving={isSaving} onPress={openDateSheet} />
      <Greeting />
    </Stack>
  );

  return (
    <>
      <Card variant="navy">
        {hasLargeText && heading}
        <Row>
          <Stack gap="xs" isFlexible>
            {!hasLargeText && heading}
            <PlanBadges plan={plan} isCapReached={isCapReached} />
          </Stack>
          <DailyCounter plan={plan} />
        </Row>
        {plan.remainingReviewCount > 0 && plan.remainingReviewCount < dueCount && (
          <Text variant="caption" tone="onNavyMuted">
            {t('reviewShare', { plannedCount: plan.remainingReviewCount, dueCount })}
          </Text>
        )}
        {isCapReached && (
          <Text variant="caption" tone="onNavyMuted">
            {t('capReached', { count: FREE_DAILY_ANSWER_LIMIT })}
          </Text>
        )}
        <Button
          label={t('start')}
          icon={isCapReached ? Lock : Play}
          isLoading={isStarting}
          onPress={() => startPractice(startAdaptivePractice())}
        />
      </Card>
      <PlanNotice plan={plan} targetDate={enrollment.targetDate} onEditDate={openDateSheet} />
      {dateSheet}
    </>
  );
}
