import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/atoms/Row';
import { Skeleton } from '../../../components/atoms/Skeleton';
import { ErrorState } from '../../../components/organisms/ErrorState';
import type { BillingPlan } from '../../../services/billingTypes';
import { useTheme } from '../../../theme';
import { computeSavingPercent } from '../planPricing';
import { PlanCard } from './PlanCard';

const PLAN_CARD_HEIGHT_DP = 97;

interface PlanPickerProps {
  plansQuery: UseQueryResult<BillingPlan[]>;
  selectedPlanId: string | undefined;
  onSelect: (planId: string) => void;
}

export function PlanPicker({
  plansQuery,
  selectedPlanId,
  onSelect,
}: PlanPickerProps): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const { spacing } = useTheme();
  const { data: plans = [], isPending, isFetching, refetch } = plansQuery;

  if (isPending) {
    return (
      <Row
        gap="md"
        role="progressbar"
        accessible
        aria-label={t('common:loading')}
        style={{ paddingTop: spacing.md }}
      >
        <Skeleton height={PLAN_CARD_HEIGHT_DP} radius="card" style={{ flex: 1 }} />
        <Skeleton height={PLAN_CARD_HEIGHT_DP} radius="card" style={{ flex: 1 }} />
      </Row>
    );
  }
  if (plans.length === 0) {
    return (
      <ErrorState
        isCompact
        title={t('plans.errorTitle')}
        message={t('plans.errorMessage')}
        isRetrying={isFetching}
        onRetry={() => void refetch()}
      />
    );
  }
  return (
    <Row gap="md" align="stretch" shouldWrap role="radiogroup" aria-label={t('plans.label')}>
      {plans.map(plan => (
        <PlanCard
          key={plan.id}
          plan={plan}
          savingPercent={computeSavingPercent(plan, plans)}
          isSelected={plan.id === selectedPlanId}
          onSelect={() => onSelect(plan.id)}
        />
      ))}
    </Row>
  );
}
