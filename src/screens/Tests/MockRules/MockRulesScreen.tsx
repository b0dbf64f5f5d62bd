import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TestPlan } from '../../../../engine/src/index.ts';
import { Button } from '../../../components/atoms/Button';
import { Callout } from '../../../components/molecules/Callout';
import { useProGate } from '../../../hooks/useProGate';
import { useAppSelector } from '../../../hooks/useStore';
import { formatMinutes, formatPercent } from '../../../i18n/formatters';
import type { RouteProps } from '../../../navigation/types';
import type { Exam } from '../../../services/api/types';
import { selectIsPro } from '../../../store/account/selectors';
import { selectActiveExam } from '../../../store/exams/selectors';
import { selectOpenTestRun } from '../../../store/testRuns/selectors';
import { getPaperName } from '../../common/examParts';
import { StartTestButton } from '../components/StartTestButton';
import { TestBriefing } from '../components/TestBriefing';
import { useStartTest } from '../hooks/useStartTest';
import { useTestPlan } from '../hooks/useTestPlan';

type RuleName = 'timer' | 'navigate' | 'unanswered' | 'penalty' | 'partialCredit';

function listRuleNames({ wrongAnswerPenalty, hasPartialCredit }: Exam): RuleName[] {
  const names: RuleName[] = ['timer', 'navigate'];
  names.push(wrongAnswerPenalty > 0 ? 'penalty' : 'unanswered');
  if (hasPartialCredit) {
    names.push('partialCredit');
  }
  return names;
}

function PlanNotes({ plan }: { plan: TestPlan }): ReactElement | null {
  const { t } = useTranslation('tests', { keyPrefix: 'mockRules' });
  const { itemCount, fullItemCount, repeatedCount } = plan;
  if (itemCount === 0) {
    return null;
  }
  const share = formatPercent(repeatedCount / itemCount);
  return (
    <>
      {plan.isShortened && (
        <Callout
          tone="warning"
          title={t('shortenedTitle')}
          message={t('shortenedMessage', { itemCount, fullItemCount })}
        />
      )}
      {repeatedCount === 0 ? (
        <Callout tone="success" message={t('allNew')} />
      ) : (
        <Callout message={t('repeated', { count: repeatedCount, itemCount, share })} />
      )}
    </>
  );
}

export function MockRulesScreen({ navigation, route }: RouteProps<'MockRules'>): ReactElement {
  const { t } = useTranslation('tests');
  const { sectionCode } = route.params;
  const exam = useAppSelector(selectActiveExam);
  const isPro = useAppSelector(selectIsPro);
  const hasOpenRun = useAppSelector(
    state => selectOpenTestRun(state, exam.id, 'mock') !== undefined,
  );
  const plan = useTestPlan('mock', sectionCode);
  const runIfPro = useProGate();
  const { openTest, isStarting } = useStartTest({ examId: exam.id, kind: 'mock', sectionCode });

  return (
    <TestBriefing
      title={t('mockRules.title')}
      headline={getPaperName(exam, sectionCode)}
      timeLabel={formatMinutes(plan.minutes)}
      plan={plan}
      rules={listRuleNames(exam).map(name => ({
        title: t(`mockRules.${name}Title`),
        text: t(`mockRules.${name}Text`, { penalty: exam.wrongAnswerPenalty }),
      }))}
      notes={<PlanNotes plan={plan} />}
      onBack={navigation.goBack}
      footer={
        hasOpenRun && !isStarting ? (
          <>
            <Callout message={t('mockRules.running')} />
            <Button label={t('mock.resume')} icon={Play} onPress={openTest} />
          </>
        ) : (
          <StartTestButton
            label={t('mockRules.start')}
            icon={isPro ? Play : Lock}
            itemCount={plan.itemCount}
            isLoading={isStarting}
            onPress={() => runIfPro('mock', openTest)}
          />
        )
      }
    />
  );
}
