import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { addTrainingData } from '../../stores/trainingData';
import type { TrainingData } from '../../transfer/backup/backupFormat';
import { runTaskInSlices } from '../../transfer/task';
import { useAccount } from '../useAccount';
import { useTaskProgress } from './useTaskProgress';
import { useToast } from '../useToast';

interface SaveFlow {
  /** Set while saving. */
  progress: number | null;
  /** Continues if the archer leaves the screen; otherwise it ends on the Train tab. */
  saveData(data: Partial<TrainingData>, successMessage: string): Promise<void>;
}

export function useSaveTrainingData(): SaveFlow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { showToast } = useToast();
  const { progress, reportProgress } = useTaskProgress();

  async function saveData(
    data: Partial<TrainingData>,
    successMessage: string,
  ): Promise<void> {
    reportProgress(0);
    try {
      await runTaskInSlices(addTrainingData(account, data), fraction => {
        reportProgress(fraction);
        // Waiting for the storage keeps each batch small.
        return account.database.flush();
      });
      await account.database.flush();
    } catch {
      reportProgress(null);
      showToast(t('transfer.import.saveFailed'));
      return;
    }
    showToast(successMessage);
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('Home', { screen: 'Train' }));
    }
  }

  return { progress, saveData };
}
