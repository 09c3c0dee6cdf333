import { useNavigation } from '@react-navigation/native';
import {
  Archive,
  ArchiveRestore,
  FileInput,
  FileSpreadsheet,
  PencilLine,
} from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { useExport } from '../../../hooks/transfer/useExport';
import { ProgressCard } from './ProgressCard';

function ExportActions(): ReactElement {
  const { t } = useTranslation();
  const { progress, exportArrows, exportBackup } = useExport();
  if (progress !== null) {
    return (
      <ProgressCard
        label={t('transfer.export.preparing')}
        fraction={progress}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={FileSpreadsheet}
        title={t('transfer.export.arrows')}
        subtitle={t('transfer.export.arrowsHint')}
        trailing={null}
        onPress={exportArrows}
      />
      <ListRow
        icon={Archive}
        title={t('transfer.export.backup')}
        subtitle={t('transfer.export.backupHint')}
        trailing={null}
        onPress={exportBackup}
      />
    </>
  );
}

export function TransferScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('transfer.title')}>
      <SectionTitle title={t('transfer.importSection')} />
      <ListRow
        icon={FileInput}
        title={t('transfer.import.title')}
        subtitle={t('transfer.import.hint')}
        onPress={() => navigation.navigate('Import', { mode: 'import' })}
      />
      <ListRow
        icon={PencilLine}
        title={t('transfer.paper.title')}
        subtitle={t('transfer.paper.hint')}
        onPress={() => navigation.navigate('PaperScore')}
      />
      <ListRow
        icon={ArchiveRestore}
        title={t('transfer.restore.title')}
        subtitle={t('transfer.restore.hint')}
        onPress={() => navigation.navigate('Import', { mode: 'restore' })}
      />
      <SectionTitle title={t('transfer.exportSection')} />
      <ExportActions />
      <AppText variant="caption" tone="muted">
        {t('transfer.export.note')}
      </AppText>
    </Screen>
  );
}
