import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { MasteryRing } from '../../../../components/molecules/MasteryRing';
import { formatMinutes, formatPercent } from '../../../../i18n/formatters';
import { TestPlanBadges } from '../../components/TestPlanBadges';
import { useTestPlan } from '../../hooks/useTestPlan';

interface FullMockCardProps {
  lastScore: number | undefined;
  onPress: () => void;
}

export function FullMockCard({ lastScore, onPress }: FullMockCardProps): ReactElement {
  const { t } = useTranslation('tests');
  const plan = useTestPlan('mock');
  return (
    <Card variant="navy">
      <Row gap="md">
        <Stack gap="xs" isFlexible>
          <Text role="heading" variant="title" tone="onNavy">
            {t('mock.fullName')}
          </Text>
          <Text variant="note" tone="onNavyMuted">
            {t('mockList.fullDescription')}
          </Text>
        </Stack>
        {lastScore !== undefined && (
          <MasteryRing
            label={t('mockList.lastScoreLabel')}
            value={lastScore}
            text={formatPercent(lastScore)}
            caption={t('mockList.lastScoreCaption')}
            size="medium"
            tone="onNavy"
          />
        )}
      </Row>
      <TestPlanBadges plan={plan} timeLabel={formatMinutes(plan.minutes)} />
      <Button label={t('mockList.openFull')} trailingIcon={ArrowRight} onPress={onPress} />
    </Card>
  );
}
