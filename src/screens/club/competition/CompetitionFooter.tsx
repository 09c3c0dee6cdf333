import { useNavigation } from '@react-navigation/native';
import { UserPlus, Users } from '../../../icons';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSlot } from '../../../archery/competition/draw';
import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Row';
import type { Board, Entry } from '../../../contract/competitions';
import { useCompetitionActions } from '../../../hooks/competition/useCompetitionActions';
import { useAccount } from '../../../hooks/useAccount';

export function useEntryActions(competitionId: string): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return [
    {
      icon: Users,
      label: t('competition.entries.addMembers'),
      onPress: () => navigation.navigate('EnterMembers', { competitionId }),
    },
    {
      icon: UserPlus,
      label: t('competition.entries.addGuest'),
      onPress: () =>
        navigation.navigate('NewCompetitionGuest', { competitionId }),
    },
  ];
}

function DraftActions({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const { requestStart } = useCompetitionActions(board);
  const entryActions = useEntryActions(board.id);
  const addLabel = t('competition.entries.add');
  return (
    <Columns>
      <ActionMenu
        title={addLabel}
        actions={entryActions}
        renderTrigger={openMenu => (
          <Button variant="secondary" label={addLabel} onPress={openMenu} />
        )}
      />
      <Button
        label={t('competition.start.action')}
        disabled={board.entries.length === 0}
        onPress={requestStart}
      />
    </Columns>
  );
}

function OwnCardButton({
  board,
  entry,
}: {
  board: Board;
  entry: Entry;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { competitionCards } = useAccount();

  // The card is stored before it is first opened, in case the signal is gone by then.
  useEffect(() => {
    void competitionCards.getState().refreshOwnTargets();
  }, [competitionCards, board.status, entry.slotIndex, entry.result.total]);

  return (
    <Button
      label={t('competition.card.own', { slot: formatSlot(entry.slotIndex) })}
      onPress={() =>
        navigation.navigate('CompetitionCard', {
          competitionId: board.id,
          entryId: entry.id,
        })
      }
    />
  );
}

export function CompetitionFooter({
  board,
}: {
  board: Board;
}): ReactElement | null {
  const { userId } = useAccount();
  if (board.status === 'draft') {
    return board.isOrganizer ? <DraftActions board={board} /> : null;
  }
  const ownEntry = board.entries.find(entry => entry.userId === userId);
  return ownEntry ? <OwnCardButton board={board} entry={ownEntry} /> : null;
}
