import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/useStore';
import type { RouteProps } from '../../navigation/types';
import { selectIsPro } from '../../store/account/selectors';
import { ProConfirmation } from './components/ProConfirmation';
import { ProOffer } from './components/ProOffer';

export function PaywallScreen({ navigation, route }: RouteProps<'Paywall'>): ReactElement {
  const isPro = useAppSelector(selectIsPro);
  if (isPro) {
    return <ProConfirmation onClose={navigation.goBack} />;
  }
  return <ProOffer reason={route.params.reason} onClose={navigation.goBack} />;
}
