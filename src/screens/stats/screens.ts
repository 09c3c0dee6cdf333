import { CategoryScreen } from './CategoryScreen';
import { PaywallScreen } from './PaywallScreen';

export const statsScreens = {
  Category: CategoryScreen,
  Paywall: PaywallScreen,
};
