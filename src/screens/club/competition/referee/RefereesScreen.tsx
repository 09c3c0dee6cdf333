import { ShieldCheck } from '../../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { ListRow } from '../../../../components/ListRow';
import { QueryView } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import { getRoster, type Member } from '../../../../contract/clubMembers';
import { setReferees, type Board } from '../../../../contract/competitions';
import { useFormExit } from '../../../../hooks/club/useFormExit';
import { useSelection } from '../../../../hooks/competition/useSelection';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { useApiQuery } from '../../../../hooks/useApiQuery';
import { getPersonName } from '../../../../i18n/competitionLabels';
import { Checklist } from '../Checklist';
import { withBoard, type BoardScreenProps } from '../withBoard';

/** The members with an account, the club's referees first. */
function listCandidates(members: Member[]): Member[] {
  return members
    .filter(member => member.userId !== null)
    .sort(
      (first, second) =>
        Number(second.role === 'referee') - Number(first.role === 'referee'),
    );
}

function RefereePicker({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const rosterQuery = useApiQuery(getRoster, {
    params: { clubId: board.clubId },
  });
  const selection = useSelection(
    board.referees.map(referee => referee.memberId),
  );
  const exitOptions = useFormExit(selection.isChanged);
  const mutation = useApiMutation(setReferees);
  const input = {
    params: { competitionId: board.id },
    body: { memberIds: selection.selectedIds },
  };

  return (
    <Screen
      title={t('competition.referees.title')}
      subtitle={board.name}
      isScrollable={false}
      footer={
        <Button
          label={t('common.save')}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate(input, exitOptions)}
        />
      }
    >
      <QueryView query={rosterQuery}>
        {({ members }) => (
          <Checklist
            people={listCandidates(members).map(member => ({
              ...member,
              description: t(`club.roles.${member.role}`),
            }))}
            selection={selection}
            header={<Banner message={t('competition.referees.hint')} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function Referees({ board }: BoardScreenProps): ReactElement {
  const { t } = useTranslation();
  if (board.isOrganizer) {
    return <RefereePicker board={board} />;
  }
  return (
    <Screen title={t('competition.referees.title')} subtitle={board.name}>
      <Banner message={t('competition.referees.hint')} />
      {board.referees.map(({ memberId, name }) => (
        <ListRow
          key={memberId}
          icon={ShieldCheck}
          title={getPersonName(t, name)}
        />
      ))}
      {board.referees.length === 0 && (
        <EmptyState icon={ShieldCheck} title={t('competition.referees.none')} />
      )}
    </Screen>
  );
}

export const RefereesScreen = withBoard(Referees);
