import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DailyPlan } from '../../../../../engine/src/index.ts';
import { Badge } from '../../../../components/atoms/Badge';
import { Row } from '../../../../components/atoms/Row';
import { useTheme } from '../../../../theme';

interface PlanBadgesProps {
  plan: DailyPlan;
  isCapReached: boolean;
}

/** What is left of today's plan, or why nothing is. */
export function PlanBadges({ plan, isCapReached }: PlanBadgesProps): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'plan' });
  const { spacing } = useTheme();
  const parts = [
    { key: 'reviews', icon: RotateCcw, count: plan.remainingReviewCount },
    { key: 'new', icon: Target, count: plan.remainingNewCount },
    { key: 'repeats', icon: Repeat, count: plan.remainingRepeatCount },
  ] as const;
  const remainingParts = parts.filter(({ count }) => count > 0);

  function getCompletionLabel(): string {
    if (plan.answeredCount >= plan.goal) {
      return t('goalMet');
    }
    return t(isCapReached ? 'allowanceUsed' : 'nothingPlanned');
  }

  return (
    <Row gap="xs" shouldWrap style={{ marginTop: spacing.xs }}>
      {remainingParts.map(({ key, icon, count }) => (
        <Badge key={key} tone="onNavy" icon={icon} label={t(key, { count })} />
      ))}
      {remainingParts.length === 0 && (
        <Badge tone="lime" icon={Check} label={getCompletionLabel()} />
      )}
    </Row>
  );
}
