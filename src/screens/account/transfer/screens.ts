import { ImportScreen } from './ImportScreen';
import { PaperScoreScreen } from './PaperScoreScreen';
import { ScoreSheetScreen } from './ScoreSheetScreen';
import { TransferScreen } from './TransferScreen';

export const transferScreens = {
  Transfer: TransferScreen,
  Import: ImportScreen,
  PaperScore: PaperScoreScreen,
  ScoreSheet: ScoreSheetScreen,
};
