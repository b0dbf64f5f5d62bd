import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useAppSelector } from '../../../hooks/useStore';
import { formatMinutes } from '../../../i18n/formatters';
import type { RouteProps } from '../../../navigation/types';
import { selectActiveEnrolledExam, selectHasEnrollment } from '../../../store/exams/selectors';
import { selectOpenTestRun } from '../../../store/testRuns/selectors';
import { StartTestButton } from '../components/StartTestButton';
import { TestBriefing } from '../components/TestBriefing';
import { useStartTest } from '../hooks/useStartTest';
import { useTestPlan } from '../hooks/useTestPlan';

const RULE_NAMES = ['honest', 'pause', 'feedback'] as const;
const LABEL_KEYS = { notStarted: 'start', inProgress: 'resume', done: 'showResult' } as const;

function DiagnosticBriefing(): ReactElement {
  const { t } = useTranslation('tests', { keyPrefix: 'diagnostic' });
  const navigation = useRootNavigation();
  const { exam, enrollment } = useAppSelector(selectActiveEnrolledExam);
  const hasOpenRun = useAppSelector(
    state => selectOpenTestRun(state, exam.id, 'diagnostic') !== undefined,
  );
  const plan = useTestPlan('diagnostic');
  const { openTest, isStarting } = useStartTest({ examId: exam.id, kind: 'diagnostic' });
  const returnHome = (): void => navigation.popTo('Main');

  return (
    <TestBriefing
      title={t('title')}
      headline={t('headline')}
      timeLabel={t('estimatedTime', { time: formatMinutes(plan.minutes) })}
      plan={plan}
      rules={RULE_NAMES.map(name => ({
        title: t(`rules.${name}Title`),
        text: t(`rules.${name}Text`),
      }))}
      onBack={returnHome}
      footer={
        <>
          {hasOpenRun ? (
            <Button label={t('resume')} icon={Play} onPress={openTest} />
          ) : (
            <StartTestButton
              label={t(LABEL_KEYS[enrollment.diagnosticState])}
              itemCount={plan.itemCount}
              isLoading={isStarting}
              onPress={openTest}
            />
          )}
          <Button variant="link" isCompact label={t('later')} onPress={returnHome} />
        </>
      }
    />
  );
}

export function DiagnosticIntroScreen({
  navigation,
}: RouteProps<'DiagnosticIntro'>): ReactElement | null {
  const hasEnrollment = useAppSelector(selectHasEnrollment);

  useEffect(() => {
    if (!hasEnrollment) {
      navigation.popTo('Main');
    }
  }, [hasEnrollment, navigation]);

  return hasEnrollment ? <DiagnosticBriefing /> : null;
}
