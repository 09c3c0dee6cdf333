import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { useAccount } from '../../../hooks/useAccount';
import { useFormat } from '../../../hooks/useFormat';
import { useSaveTrainingData } from '../../../hooks/transfer/useSaveTrainingData';
import { createRestoreTarget } from '../../../stores/trainingData';
import { planRestore } from '../../../transfer/backup/planRestore';
import type { BackupFile } from '../../../transfer/backup/readBackup';
import { CountsCard } from './CountsCard';
import { RowProblemList } from './RowProblemList';
import { SaveAction } from './SaveAction';

interface Props {
  fileName: string;
  backup: BackupFile;
  onChooseFile(): void;
}

export function BackupPreview({
  fileName,
  backup,
  onChooseFile,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const account = useAccount();
  const { progress, saveData } = useSaveTrainingData();
  const additions = useMemo(
    () => planRestore(backup, createRestoreTarget(account)),
    [backup, account],
  );
  const duplicateCount = backup.sessions.length - additions.sessions.length;
  const counts = [
    { label: t('transfer.sessions'), value: additions.sessions.length },
    {
      label: t('transfer.restore.counterDays'),
      value: additions.counterDays.length,
    },
    {
      label: t('transfer.restore.bowSetups'),
      value: additions.bowSetups.length,
    },
  ];

  return (
    <Screen
      title={t('transfer.restore.title')}
      subtitle={fileName}
      footer={
        <SaveAction
          label={t('transfer.restore.confirm')}
          progress={progress}
          hasAdditions={counts.some(({ value }) => value > 0)}
          onSave={() => saveData(additions, t('transfer.restore.done'))}
          onChooseFile={onChooseFile}
        />
      }
    >
      <SectionTitle title={t('transfer.restore.additions')} />
      <CountsCard
        counts={counts}
        caption={t('transfer.restore.savedOn', {
          date: formatDate(backup.exportedAt),
        })}
      />
      {duplicateCount > 0 && (
        <Banner
          message={t('transfer.import.duplicates', { count: duplicateCount })}
        />
      )}
      {backup.userId !== account.userId && (
        <Banner tone="warning" message={t('transfer.restore.otherAccount')} />
      )}
      <RowProblemList problems={backup.problems} />
    </Screen>
  );
}
