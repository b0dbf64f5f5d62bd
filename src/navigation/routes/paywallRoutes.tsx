import { PaywallScreen } from '../../screens/Paywall/PaywallScreen';
import { RootStack } from '../RootStack';

export type PaywallReason =
  'upgrade' | 'dailyLimit' | 'mock' | 'tutor' | 'reportCard' | 'customSet' | 'download';

export type PaywallParamList = {
  Paywall: { reason: PaywallReason };
};

export const paywallRoutes = (
  <RootStack.Screen
    name="Paywall"
    component={PaywallScreen}
    options={{ animation: 'slide_from_bottom' }}
  />
);
