import { lazy } from 'react';

import { RootStack } from '../RootStack';

export type PaywallReason =
  'upgrade' | 'dailyLimit' | 'mock' | 'tutor' | 'reportCard' | 'customSet' | 'download';

export type PaywallParamList = {
  Paywall: { reason: PaywallReason };
};

const PaywallScreen = lazy(() =>
  import('../../screens/Paywall/PaywallScreen').then(m => ({ default: m.PaywallScreen })),
);

export const paywallRoutes = (
  <RootStack.Screen
    name="Paywall"
    component={PaywallScreen}
    options={{ animation: 'slide_from_bottom' }}
  />
);
