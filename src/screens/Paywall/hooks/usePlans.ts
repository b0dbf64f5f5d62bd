import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../hooks/useStore';
import type { BillingPlan } from '../../../services/billingTypes';
import { selectIsOffline } from '../../../store/sync/selectors';

export function usePlans(): UseQueryResult<BillingPlan[]> {
  const { billing } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), enabled: !isOffline });
}
