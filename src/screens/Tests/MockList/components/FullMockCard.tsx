import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { HeroCard } from '../../../../components/molecules/HeroCard';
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
  const scoreRing = lastScore !== undefined && (
    <MasteryRing
      label={t('mockList.lastScoreLabel')}
      value={lastScore}
      text={formatPercent(lastScore)}
      caption={t('mockList.lastScoreCaption')}
      size="medium"
      tone="onNavy"
    />
  );

  return (
    <HeroCard
      title={t('mock.fullName')}
      message={t('mockList.fullDescription')}
      trailing={scoreRing}
    >
      <TestPlanBadges plan={plan} timeLabel={formatMinutes(plan.minutes)} />
      <Button label={t('mockList.openFull')} trailingIcon={ArrowRight} onPress={onPress} />
    </HeroCard>
  );
}
