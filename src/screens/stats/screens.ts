import { CategoryScreen } from './CategoryScreen';
import { PaywallScreen } from './PaywallScreen';
import { PersonalBestsScreen } from './PersonalBestsScreen';
import { RankingsScreen } from './RankingsScreen';

export const statsScreens = {
  Category: CategoryScreen,
  Paywall: PaywallScreen,
  PersonalBests: PersonalBestsScreen,
  Rankings: RankingsScreen,
};
