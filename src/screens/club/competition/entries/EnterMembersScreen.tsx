import { Users } from '../../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { QueryView } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import { SectionTitle } from '../../../../components/SectionTitle';
import { getRoster } from '../../../../contract/clubMembers';
import { enterMembers } from '../../../../contract/competitionEntries';
import { useFormExit } from '../../../../hooks/club/useFormExit';
import { useSelection } from '../../../../hooks/competition/useSelection';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { useApiQuery } from '../../../../hooks/useApiQuery';
import { Checklist } from '../Checklist';
import { withBoard, type BoardScreenProps } from '../withBoard';
import { CategoryFields, DEFAULT_CATEGORY } from './CategoryFields';

function EnterMembers({ board, params }: BoardScreenProps): ReactElement {
  const { t } = useTranslation();
  const rosterQuery = useApiQuery(getRoster, {
    params: { clubId: board.clubId },
  });
  const [category, setCategory] = useState(DEFAULT_CATEGORY);
  const selection = useSelection();
  const memberIds = selection.selectedIds;
  const exitOptions = useFormExit(memberIds.length > 0);
  const mutation = useApiMutation(enterMembers);
  const enteredIds = new Set(board.entries.map(entry => entry.memberId));

  return (
    <Screen
      title={t('competition.entries.addMembers')}
      subtitle={board.name}
      isScrollable={false}
      footer={
        <Button
          label={t('competition.entries.addCount', { count: memberIds.length })}
          disabled={memberIds.length === 0}
          isLoading={mutation.isPending}
          onPress={() =>
            mutation.mutate(
              { params, body: { ...category, memberIds } },
              exitOptions,
            )
          }
        />
      }
    >
      <QueryView query={rosterQuery}>
        {({ members }) => (
          <Checklist
            people={members.filter(({ id }) => !enteredIds.has(id))}
            selection={selection}
            header={
              <>
                <CategoryFields value={category} onChange={setCategory} />
                <SectionTitle title={t('competition.entries.chooseMembers')} />
              </>
            }
            emptyState={
              <EmptyState
                icon={Users}
                title={t('competition.entries.allEntered')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

export const EnterMembersScreen = withBoard(EnterMembers);
