import type { PaywallReason } from '../navigation/routes/paywallRoutes';
import { selectIsPro } from '../store/account/selectors';
import { useRootNavigation } from './useRootNavigation';
import { useAppSelector } from './useStore';

/** Returns a function that runs `action` for a Pro learner and opens the Paywall for others. */
export function useProGate(): (reason: PaywallReason, action: () => void) => void {
  const navigation = useRootNavigation();
  const isPro = useAppSelector(selectIsPro);
  return (reason, action) => {
    if (isPro) {
      action();
    } else {
      navigation.navigate('Paywall', { reason });
    }
  };
}
