import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { FollowsScreen } from './FollowsScreen';
import { PersonScreen } from './PersonScreen';
import { PersonSessionsScreen } from './PersonSessionsScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SharedSessionScreen } from './SharedSessionScreen';

export const profileScreens = {
  Person: PersonScreen,
  PersonSessions: PersonSessionsScreen,
  SharedSession: SharedSessionScreen,
  Follows: FollowsScreen,
  Privacy: PrivacyScreen,
  BlockedPeople: BlockedPeopleScreen,
  DeleteAccount: DeleteAccountScreen,
};
