import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ProgressCard } from './ProgressCard';

interface Props {
  label: string;
  /** Set while saving. */
  progress: number | null;
  hasAdditions: boolean;
  disabled?: boolean;
  onSave(): void;
  onChooseFile(): void;
}

export function SaveAction({
  label,
  progress,
  hasAdditions,
  disabled,
  onSave,
  onChooseFile,
}: Props): ReactElement {
  const { t } = useTranslation();
  if (progress !== null) {
    return (
      <ProgressCard label={t('transfer.import.saving')} fraction={progress} />
    );
  }
  return hasAdditions ? (
    <Button label={label} disabled={disabled} onPress={onSave} />
  ) : (
    <Button
      variant="secondary"
      label={t('transfer.import.chooseAnotherFile')}
      onPress={onChooseFile}
    />
  );
}
