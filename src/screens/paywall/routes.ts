import { PaywallScreen } from './PaywallScreen';

export const paywallRoutes = {
  Paywall: { screen: PaywallScreen, options: { animation: 'slide_from_bottom' } },
} as const;
