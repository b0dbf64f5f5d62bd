import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TestPlan } from '../../../../engine/src/index.ts';
import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Row';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { ExamIconTile } from '../../../components/molecules/ExamIconTile';
import { NumberedList } from '../../../components/molecules/NumberedList';
import { SectionHeader } from '../../../components/molecules/SectionHeader';
import { NavyScreen } from '../../../components/templates/NavyScreen';
import { useAppSelector } from '../../../hooks/useStore';
import { selectActiveExam } from '../../../store/exams/selectors';
import { TestPlanBadges } from './TestPlanBadges';
import { TestPlanTable } from './TestPlanTable';

interface TestBriefingProps {
  title: string;
  headline: string;
  timeLabel: string;
  plan: TestPlan;
  rules: ComponentProps<typeof NumberedList>['items'];
  /** Callouts under the rules. */
  notes?: ReactNode;
  footer: ReactNode;
  onBack: () => void;
}

/** The screen before a diagnostic or a mock of the active exam. */
export function TestBriefing({
  headline,
  timeLabel,
  plan,
  rules,
  notes,
  ...screenProps
}: TestBriefingProps): ReactElement {
  const { t } = useTranslation('tests');
  const exam = useAppSelector(selectActiveExam);
  const hero = (
    <Stack>
      <Row gap="md">
        <ExamIconTile field={exam.field} size="large" />
        <Stack gap="none" isFlexible>
          <Text variant="overline" tone="onNavyAccent">
            {exam.shortName}
          </Text>
          <Text role="heading" variant="title" tone="onNavy">
            {headline}
          </Text>
        </Stack>
      </Row>
      <TestPlanBadges plan={plan} timeLabel={timeLabel} />
    </Stack>
  );

  return (
    <NavyScreen {...screenProps} hero={hero}>
      <Card>
        <SectionHeader title={t('briefing.rules')} />
        <NumberedList items={rules} />
        {notes}
      </Card>
      <TestPlanTable plan={plan} />
    </NavyScreen>
  );
}
