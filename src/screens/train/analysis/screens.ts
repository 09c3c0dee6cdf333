import { CoachScreen } from './advice/CoachScreen';
import { BowSetupScreen } from './equipment/BowSetupScreen';
import { BowSetupsScreen } from './equipment/BowSetupsScreen';
import { EditBowSetupScreen } from './equipment/EditBowSetupScreen';
import { SessionDetailScreen } from './SessionDetailScreen';

export const analysisScreens = {
  SessionDetail: SessionDetailScreen,
  Coach: CoachScreen,
  BowSetups: BowSetupsScreen,
  BowSetup: BowSetupScreen,
  EditBowSetup: EditBowSetupScreen,
};
