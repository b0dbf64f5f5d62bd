export type PaywallReason =
  'upgrade' | 'dailyLimit' | 'mock' | 'tutor' | 'reportCard' | 'customSet' | 'download';

export type PaywallParamList = {
  Paywall: { reason: PaywallReason };
};

export const paywallRoutes = <></>;
