import { PaywallScreen } from './PaywallScreen';

export const paywallRoutes = {
  Paywall: PaywallScreen,
};
