import { ConflictScreen } from './ConflictScreen';
import { ScoringScreen } from './scoring/ScoringScreen';
import { NewSessionScreen } from './setup/NewSessionScreen';

export const trainScreens = {
  NewSession: NewSessionScreen,
  // The back swipe would compete with sliding an arrow across the face.
  Scoring: { screen: ScoringScreen, options: { gestureEnabled: false } },
  Conflict: ConflictScreen,
};
