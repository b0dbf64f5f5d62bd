import { useToast } from '../components/organisms/toast/useToast';
import { getErrorMessage } from '../i18n/getErrorMessage';
import type { PaywallReason } from '../navigation/routes/paywallRoutes';
import { ApiError, getErrorCode } from '../services/api/apiError';
import { synchronize } from '../store/sync/thunks';
import { useRootNavigation } from './useRootNavigation';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Returns the handler for a failed user action: a plan refusal opens the Paywall, else a toast. */
export function useErrorHandler(
  paywallReason: PaywallReason = 'upgrade',
): (error: unknown) => void {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { crashReporter } = useServices();
  const { showToast } = useToast();

  return error => {
    const code = getErrorCode(error);
    // After a 401, Welcome says why the learner was signed out.
    if (code === 'cancelled' || code === 'unauthorized') {
      return;
    }
    if (code === 'pro_required' || code === 'daily_limit_reached') {
      // The phone allowed the action, so its entitlement or counter is out of date.
      void dispatch(synchronize());
      navigation.navigate('Paywall', {
        reason: code === 'pro_required' ? paywallReason : 'dailyLimit',
      });
      return;
    }
    if (!(error instanceof ApiError)) {
      crashReporter.recordError(error);
    }
    showToast({ tone: 'danger', message: getErrorMessage(error) });
  };
}
