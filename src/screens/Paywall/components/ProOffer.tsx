import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  FREE_DAILY_ANSWER_LIMIT,
  MAX_CUSTOM_SET_COUNT,
  MAX_FREE_CUSTOM_SET_COUNT,
} from '../../../../engine/src/index.ts';
import { Button } from '../../../components/atoms/Button';
import { Stack } from '../../../components/atoms/Stack';
import { BrandHero } from '../../../components/molecules/BrandHero';
import { OfflineState } from '../../../components/organisms/OfflineState';
import { NavyScreen } from '../../../components/templates/NavyScreen';
import { useAppSelector } from '../../../hooks/useStore';
import { useStorePurchase } from '../../../hooks/useStorePurchase';
import type { PaywallReason } from '../../../navigation/routes/paywallRoutes';
import { selectIsOffline } from '../../../store/sync/selectors';
import { useTheme } from '../../../theme';
import { BenefitList } from '../../common/BenefitList';
import { PurchaseNotice } from '../../common/PurchaseNotice';
import { usePlans } from '../hooks/usePlans';
import { PlanPicker } from './PlanPicker';
import { RenewalTerms } from './RenewalTerms';

/** In a shorter window, the benefits would push the plans out of view. */
const MIN_BENEFITS_FIRST_HEIGHT_DP = 800;
const LIMITS = {
  dailyLimit: FREE_DAILY_ANSWER_LIMIT,
  freeSetCount: MAX_FREE_CUSTOM_SET_COUNT,
  proSetCount: MAX_CUSTOM_SET_COUNT,
};

interface ProOfferProps {
  reason: PaywallReason;
  onClose: () => void;
}

export function ProOffer({ reason, onClose }: ProOfferProps): ReactElement {
  const { t } = useTranslation('paywall');
  const { spacing } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const isOffline = useAppSelector(selectIsOffline);
  const plansQuery = usePlans();
  const { purchasePlan, retryVerification, restorePurchases, isPurchasing, isRestoring, outcome } =
    useStorePurchase();
  const [selectedPlanId, setSelectedPlanId] = useState<string | null>(null);

  const plan = plansQuery.data?.find(({ id }) => id === selectedPlanId) ?? plansQuery.data?.[0];
  const isUnavailable = isOffline || (!plan && !plansQuery.isPending);
  const hasBenefitsFirst = !isUnavailable && height / fontScale >= MIN_BENEFITS_FIRST_HEIGHT_DP;

  const footer = (
    <>
      {outcome && <PurchaseNotice outcome={outcome} />}
      {outcome === 'unverified' ? (
        <Button label={t('confirmPurchase')} isLoading={isPurchasing} onPress={retryVerification} />
      ) : (
        <Button
          label={
            plan
              ? t(`plans.${plan.period}.subscribe`, { price: plan.formattedPrice })
              : t('subscribe')
          }
          isDisabled={!plan || isOffline || isRestoring || outcome === 'pending'}
          isLoading={isPurchasing}
          onPress={() => plan && purchasePlan(plan.id)}
        />
      )}
      <RenewalTerms />
    </>
  );
  const restoreButton = (
    <Button
      variant="link"
      tone="onNavy"
      label={t('restore')}
      accessibilityLabel={t('restorePurchases')}
      isLoading={isRestoring}
      onPress={restorePurchases}
      style={{ marginRight: spacing.md }}
    />
  );

  return (
    <NavyScreen
      surface="sheet"
      onClose={onClose}
      actions={isOffline ? undefined : restoreButton}
      hero={
        <BrandHero
          // The notice needs the logo's height, or it would cover the plans.
          art={outcome ? null : undefined}
          title={t(`reasons.${reason}.title`)}
          message={t(`reasons.${reason}.message`, LIMITS)}
        />
      }
      footer={isUnavailable && !outcome ? undefined : footer}
    >
      <Stack gap="lg" style={{ marginHorizontal: -spacing.sm }}>
        {hasBenefitsFirst && <BenefitList />}
        {isOffline ? (
          <OfflineState isCompact message={t('plans.offlineMessage')} />
        ) : (
          <PlanPicker
            plansQuery={plansQuery}
            selectedPlanId={plan?.id}
            onSelect={setSelectedPlanId}
          />
        )}
        {!hasBenefitsFirst && <BenefitList />}
      </Stack>
    </NavyScreen>
  );
}
