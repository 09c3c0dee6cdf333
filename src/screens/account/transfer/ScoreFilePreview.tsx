import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Screen } from '../../../components/Screen';
import { useFormat } from '../../../hooks/useFormat';
import { useImportPreview } from '../../../hooks/transfer/useImportPreview';
import { useSaveTrainingData } from '../../../hooks/transfer/useSaveTrainingData';
import type { ScoreFile } from '../../../transfer/import/scoreFile';
import { CountsCard } from './CountsCard';
import { ImportQuestions } from './ImportQuestions';
import { NameMatches } from './NameMatches';
import { ProgressCard } from './ProgressCard';
import { RowProblemList } from './RowProblemList';
import { SaveAction } from './SaveAction';

interface Props {
  fileName: string;
  file: ScoreFile;
  onChooseFile(): void;
}

export function ScoreFilePreview({
  fileName,
  file,
  onChooseFile,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { preview, progress, isCurrent, choices, changeChoices } =
    useImportPreview(file);
  const save = useSaveTrainingData();
  const header = { title: t('transfer.import.title'), subtitle: fileName };

  function formatDateRange(first: string, last: string): string {
    return first === last
      ? formatDate(first)
      : t('transfer.import.dateRange', {
          first: formatDate(first),
          last: formatDate(last),
        });
  }

  if (!preview) {
    return (
      <Screen {...header}>
        <ProgressCard
          label={t('transfer.import.checking')}
          fraction={progress}
        />
      </Screen>
    );
  }
  const { dateRange, newSessions, totalOnlyCount } = preview;
  const count = newSessions.length;
  const duplicateCount = preview.sessionCount - count;

  return (
    <Screen
      {...header}
      footer={
        <SaveAction
          label={t('transfer.import.confirm', { count })}
          progress={save.progress}
          hasAdditions={count > 0}
          disabled={!isCurrent || preview.needsAnswer}
          onSave={() =>
            save.saveData(
              { sessions: newSessions },
              t('transfer.import.done', { count }),
            )
          }
          onChooseFile={onChooseFile}
        />
      }
    >
      <CountsCard
        counts={[
          { label: t('transfer.sessions'), value: preview.sessionCount },
          ...(preview.arrowCount > 0
            ? [{ label: t('transfer.arrows'), value: preview.arrowCount }]
            : []),
          { label: t('transfer.points'), value: preview.total },
        ]}
        caption={dateRange && formatDateRange(dateRange.first, dateRange.last)}
      />
      {duplicateCount > 0 && (
        <Banner
          message={t('transfer.import.duplicates', { count: duplicateCount })}
        />
      )}
      {totalOnlyCount > 0 && (
        <Banner
          tone="warning"
          message={t('transfer.import.totalOnly', { count: totalOnlyCount })}
        />
      )}
      {save.progress === null && (
        <>
          <ImportQuestions
            preview={preview}
            choices={choices}
            onChange={changeChoices}
          />
          <NameMatches
            preview={preview}
            choices={choices}
            onChange={changeChoices}
          />
          <RowProblemList problems={preview.problems} />
        </>
      )}
      <AppText variant="caption" tone="muted">
        {t('transfer.import.note')}
      </AppText>
    </Screen>
  );
}
