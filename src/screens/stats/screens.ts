import { PaywallScreen } from './PaywallScreen';

export const statsScreens = { Paywall: PaywallScreen };
