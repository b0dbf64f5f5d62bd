import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Spinner } from '../../../components/atoms/Spinner';
import { Callout } from '../../../components/molecules/Callout';
import { ListGroup } from '../../../components/molecules/ListGroup';
import { ListRow } from '../../../components/molecules/ListRow';
import { Screen } from '../../../components/templates/Screen';
import { useManageSubscription } from '../../../hooks/useManageSubscription';
import { useAppSelector } from '../../../hooks/useStore';
import { useStorePurchase } from '../../../hooks/useStorePurchase';
import type { RouteProps } from '../../../navigation/types';
import { selectIsPro } from '../../../store/account/selectors';
import { useTheme } from '../../../theme';
import { BenefitList } from '../../common/BenefitList';
import { PurchaseNotice } from '../../common/PurchaseNotice';
import { CurrentPlanCard } from './components/CurrentPlanCard';

export function SubscriptionScreen({ navigation }: RouteProps<'Subscription'>): ReactElement {
  const { t } = useTranslation(['settings', 'paywall']);
  const { spacing } = useTheme();
  const isPro = useAppSelector(selectIsPro);
  const manageSubscription = useManageSubscription();
  const { restorePurchases, isRestoring, outcome } = useStorePurchase();

  function renderOutcome(): ReactElement | null {
    if (outcome === 'verified' && isPro) {
      return <Callout tone="success" message={t('subscription.restored')} />;
    }
    return outcome && <PurchaseNotice outcome={outcome} />;
  }

  return (
    <Screen title={t('subscription.title')} onBack={navigation.goBack} footer={renderOutcome()}>
      <CurrentPlanCard isPro={isPro} />
      <ListGroup title={t(isPro ? 'subscription.included' : 'subscription.proAdds')}>
        <View style={{ paddingVertical: spacing.lg }}>
          <BenefitList isUnlocked={isPro} />
        </View>
      </ListGroup>
      <ListGroup title={t('subscription.billing')} footnote={t('subscription.footnote')}>
        <ListRow
          icon={CreditCard}
          iconTone="neutral"
          title={manageSubscription.label}
          subtitle={t('subscription.manageDetail')}
          onPress={manageSubscription.onPress}
        />
        <ListRow
          icon={RotateCw}
          iconTone="neutral"
          title={t('paywall:restorePurchases')}
          subtitle={t('subscription.restoreDetail')}
          action={isRestoring && <Spinner />}
          isDisabled={isRestoring}
          onPress={restorePurchases}
        />
      </ListGroup>
    </Screen>
  );
}
