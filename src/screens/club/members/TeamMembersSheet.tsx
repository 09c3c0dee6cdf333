import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import {
  getRoster,
  updateMember,
  type Member,
} from '../../../contract/clubMembers';
import type { Club } from '../../../contract/clubs';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { matchesSearch } from '../../../i18n/textSearch';
import { CheckButton } from '../CheckButton';
import { getTeamName } from '../TeamPickers';

interface Props {
  club: Club;
  teamId: string;
  onClose(): void;
}

function MemberToggleRow({
  club,
  teamId,
  member,
}: Omit<Props, 'onClose'> & { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { mutate, variables, isError, isPending } =
    useApiMutation(updateMember);
  // Shows the choice before the roster is fetched again.
  const shownTeamId =
    variables && !isError ? (variables.body.teamId ?? null) : member.teamId;
  const isInTeam = shownTeamId === teamId;

  function toggleMember(): void {
    if (!isPending) {
      mutate({
        params: { clubId: club.id, memberId: member.id },
        body: { teamId: isInTeam ? null : teamId },
      });
    }
  }

  return (
    <ListRow
      title={member.name}
      subtitle={getTeamName(club, shownTeamId) ?? t('club.teams.none')}
      trailing={
        <CheckButton
          label={member.name}
          isChecked={isInTeam}
          onPress={toggleMember}
        />
      }
    />
  );
}

/** A checklist of the whole club. Each tap is saved at once. */
export function TeamMembersSheet({
  club,
  teamId,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useApiQuery(getRoster, { params: { clubId: club.id } });

  return (
    <Sheet
      title={t('club.teams.chooseMembers')}
      onClose={onClose}
      isScrollable={false}
      isFullHeight
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <SearchField value={searchText} onChangeText={setSearchText} />
      <QueryView query={query}>
        {({ members }) => (
          <List
            data={members.filter(({ name }) => matchesSearch(name, searchText))}
            keyExtractor={member => member.id}
            // The key keeps a recycled row from showing another member's mutation.
            renderItem={({ item }) => (
              <MemberToggleRow
                key={item.id}
                club={club}
                teamId={teamId}
                member={item}
              />
            )}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
