import type { StaticScreenProps } from '@react-navigation/native';
import { ArchiveRestore, FileInput, FileX } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useImportFile } from '../../../hooks/transfer/useImportFile';
import { BackupPreview } from './BackupPreview';
import { ProgressCard } from './ProgressCard';
import { ScoreFilePreview } from './ScoreFilePreview';

const ICONS = { import: FileInput, restore: ArchiveRestore };

/** `mode` sets only the introduction; the chosen file's content decides what follows. */
export function ImportScreen({
  route,
}: StaticScreenProps<{ mode: keyof typeof ICONS }>): ReactElement {
  const { t } = useTranslation();
  const { mode } = route.params;
  const { file, progress, errorText, chooseFile } = useImportFile();
  const title = t(`transfer.${mode}.title`);

  if (progress !== null) {
    return (
      <Screen title={title}>
        <ProgressCard
          label={t('transfer.import.reading')}
          fraction={progress}
        />
      </Screen>
    );
  }
  if (file) {
    const { name, content } = file;
    return 'entries' in content ? (
      <ScoreFilePreview
        fileName={name}
        file={content}
        onChooseFile={chooseFile}
      />
    ) : (
      <BackupPreview
        fileName={name}
        backup={content}
        onChooseFile={chooseFile}
      />
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <Button label={t('transfer.import.chooseFile')} onPress={chooseFile} />
      }
    >
      {errorText === null ? (
        <EmptyState
          icon={ICONS[mode]}
          title={t(`transfer.${mode}.introTitle`)}
          message={t(`transfer.${mode}.introMessage`)}
        />
      ) : (
        <EmptyState
          icon={FileX}
          title={t('transfer.import.nothingChanged')}
          message={errorText}
        />
      )}
    </Screen>
  );
}
