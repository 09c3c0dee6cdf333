import { CardArrowsScreen } from './card/CardArrowsScreen';
import { CardScreen } from './card/CardScreen';
import {
  EditCompetitionScreen,
  NewCompetitionScreen,
} from './CompetitionFormScreens';
import { CompetitionScreen } from './CompetitionScreen';
import { CompetitionsScreen } from './CompetitionsScreen';
import { EditEntryScreen, NewGuestScreen } from './entries/EntryFormScreens';
import { EnterMembersScreen } from './entries/EnterMembersScreen';
import { EntryScreen } from './entries/EntryScreen';
import { BracketScreen } from './matches/BracketScreen';
import { MatchScreen } from './matches/MatchScreen';
import { NewBracketScreen } from './matches/NewBracketScreen';
import { RefereesScreen } from './referee/RefereesScreen';
import { RulingsScreen } from './referee/RulingsScreen';

export const competitionScreens = {
  Competitions: CompetitionsScreen,
  Competition: CompetitionScreen,
  NewCompetition: NewCompetitionScreen,
  EditCompetition: EditCompetitionScreen,
  EnterMembers: EnterMembersScreen,
  NewCompetitionGuest: NewGuestScreen,
  CompetitionEntry: EntryScreen,
  EditCompetitionEntry: EditEntryScreen,
  CompetitionReferees: RefereesScreen,
  // The back swipe would compete with sliding an arrow across the face.
  CompetitionCard: { screen: CardScreen, options: { gestureEnabled: false } },
  CompetitionArrows: CardArrowsScreen,
  CompetitionRulings: RulingsScreen,
  NewBracket: NewBracketScreen,
  Bracket: BracketScreen,
  Match: MatchScreen,
};
