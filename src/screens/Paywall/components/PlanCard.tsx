import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/atoms/Badge';
import { Card } from '../../../components/atoms/Card';
import { Pressable } from '../../../components/atoms/Pressable';
import { Text } from '../../../components/atoms/Text';
import { useHasLargeText } from '../../../components/atoms/useHasLargeText';
import type { BillingPlan } from '../../../services/billingTypes';
import { createStyles } from '../../../theme';
import { formatMonthlyPrice } from '../planPricing';

interface PlanCardProps {
  plan: BillingPlan;
  savingPercent: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({
  plan,
  savingPercent,
  isSelected,
  onSelect,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation('paywall', { keyPrefix: 'plans' });
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const name = t(`${plan.period}.name`);
  const detail = t(`${plan.period}.detail`, { monthlyPrice: formatMonthlyPrice(plan) });

  return (
    <Pressable
      role="radio"
      label={`${name}, ${plan.formattedPrice}, ${detail}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.target, hasLargeText ? styles.fullWidth : styles.sharedWidth]}
    >
      <Card variant={isSelected ? 'selected' : 'plain'} style={styles.card}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {plan.formattedPrice}
        </Text>
        <Text variant="caption">{detail}</Text>
      </Card>
      {savingPercent > 0 && (
        <Badge label={t('saving', { percent: savingPercent })} tone="lime" style={styles.saving} />
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  target: { paddingTop: spacing.md },
  sharedWidth: { flex: 1 },
  fullWidth: { width: '100%' },
  card: { flexGrow: 1, gap: 0, paddingVertical: 14 },
  saving: { position: 'absolute', top: 0, right: spacing.md },
}));
