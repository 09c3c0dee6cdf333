import { StackActions, useNavigation } from '@react-navigation/native';
import { usePreference } from '../useAppStores';

/** Returns a function that goes back to the Club tab and shows a club that the user has just entered. */
export function useOpenClub(): (clubId: string) => void {
  const navigation = useNavigation();
  const [, selectClub] = usePreference('selectedClubId');
  return clubId => {
    selectClub(clubId);
    navigation.dispatch(StackActions.popToTop());
  };
}
