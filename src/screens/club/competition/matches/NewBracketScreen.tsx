import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryCategory } from '../../../../archery/competition/entry';
import { getMatchFormat } from '../../../../archery/competition/match';
import {
  findCutTie,
  listCutSizes,
  listQualifiers,
} from '../../../../archery/competition/seeding';
import { AppText } from '../../../../components/AppText';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { ChipGroup } from '../../../../components/ChipGroup';
import { Screen } from '../../../../components/Screen';
import { createBracket } from '../../../../contract/competitionBrackets';
import { useFormExit } from '../../../../hooks/club/useFormExit';
import { useSelection } from '../../../../hooks/competition/useSelection';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import {
  getCategoryLabel,
  getPersonName,
} from '../../../../i18n/competitionLabels';
import { Checklist } from '../Checklist';
import { withBoard, type BoardScreenProps } from '../withBoard';

function NewBracket({
  board,
  params: { competitionId, category },
}: BoardScreenProps<{ category: EntryCategory }>): ReactElement {
  const { t } = useTranslation();
  const qualifiers = listQualifiers(board.entries, board.roundCode, category);
  const cutSizes = listCutSizes(qualifiers.length);
  const [cutSize, setCutSize] = useState(Math.max(...cutSizes));
  const selection = useSelection();
  const exitOptions = useFormExit(false);
  const mutation = useApiMutation(createBracket);
  const { tiedEntries = [], winnerCount = 0 } =
    findCutTie(qualifiers, cutSize) ?? {};
  const shootOffWinnerIds = tiedEntries
    .map(entry => entry.id)
    .filter(id => selection.selectedIds.includes(id));
  const input = {
    params: { competitionId },
    body: { ...category, cutSize, shootOffWinnerIds },
  };

  return (
    <Screen
      title={t('competition.brackets.create')}
      subtitle={getCategoryLabel(t, category)}
      isScrollable={false}
      footer={
        <Button
          label={t('competition.brackets.seed')}
          disabled={shootOffWinnerIds.length !== winnerCount}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate(input, exitOptions)}
        />
      }
    >
      <Checklist
        people={tiedEntries.map(({ id, name, result }) => ({
          id,
          name: getPersonName(t, name),
          description: String(result.total),
        }))}
        selection={selection}
        header={
          <>
            <ChipGroup<number>
              label={t('competition.brackets.cut')}
              options={cutSizes}
              getOptionLabel={size =>
                t(
                  size === qualifiers.length
                    ? 'competition.brackets.everyone'
                    : 'competition.brackets.top',
                  { size },
                )
              }
              value={cutSize}
              onChange={setCutSize}
            />
            <AppText tone="muted">
              {t('competition.brackets.seedingHint')}
            </AppText>
            <AppText tone="muted">
              {t(
                `competition.brackets.formats.${getMatchFormat(category.bowType)}`,
              )}
            </AppText>
            {winnerCount > 0 && (
              <Banner
                tone="warning"
                message={t('competition.brackets.cutTie', {
                  count: winnerCount,
                })}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

export const NewBracketScreen = withBoard(NewBracket);
