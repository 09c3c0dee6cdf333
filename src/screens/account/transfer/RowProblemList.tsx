import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { RowProblem } from '../../../transfer/rowProblem';

const MAX_LISTED_PROBLEMS = 50;
const MAX_QUOTED_LENGTH = 40;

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
      <AppText role="heading" variant="heading">
        {t('transfer.import.problemCount', { count: problems.length })}
      </AppText>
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
