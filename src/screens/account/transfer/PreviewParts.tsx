import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { useFormat } from '../../../hooks/useFormat';
import type { RowProblem } from '../../../transfer/rowProblem';
import { ProgressCard } from './ProgressCard';
import { View } from 'react-native';

const MAX_LISTED_PROBLEMS = 50;
const MAX_QUOTED_LENGTH = 40;

interface CountsProps {
  counts: { label: string; value: number }[];
  caption: string | null;
}

export function CountsCard({ counts, caption }: CountsProps): ReactElement {
  const { formatNumber } = useFormat();
  return (
    <Card testID="counts">
      <Columns>
        {counts.map(({ label, value }) => (
          <View key={label} accessible>
            <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
              {formatNumber(value)}
            </AppText>
            <AppText variant="caption" tone="muted">
              {label}
            </AppText>
          </View>
        ))}
      </Columns>
      {caption !== null && (
        <AppText variant="caption" tone="muted">
          {caption}
        </AppText>
      )}
    </Card>
  );
}

export function RowProblemList({
  problems,
}: {
  problems: RowProblem[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (problems.length === 0) {
    return null;
  }
  const unlistedCount = problems.length - MAX_LISTED_PROBLEMS;
  return (
    <>
      <SectionTitle
        title={t('transfer.import.problemCount', { count: problems.length })}
      />
      <Card>
        {problems
          .slice(0, MAX_LISTED_PROBLEMS)
          .map(({ lineNumber, reason, value }) => (
            <View key={`${lineNumber} ${reason}`} accessible>
              <AppText variant="label" tone="warning">
                {t('transfer.import.line', { lineNumber })}
              </AppText>
              <AppText variant="caption">
                {t(`transfer.rowProblems.${reason}`, {
                  value: value?.slice(0, MAX_QUOTED_LENGTH),
                })}
              </AppText>
            </View>
          ))}
        {unlistedCount > 0 && (
          <AppText variant="caption" tone="muted">
            {t('transfer.import.moreProblems', { count: unlistedCount })}
          </AppText>
        )}
      </Card>
    </>
  );
}

interface ActionProps {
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
}: ActionProps): ReactElement {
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
