import type { StaticScreenProps } from '@react-navigation/native';
import { Users } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { RequestButtons } from '../../components/RequestButtons';
import { PersonRow } from '../../components/people/PersonRow';
import { Screen } from '../../components/Screen';
import {
  approveFollower,
  listFollows,
  removeFollower,
  type FollowList,
  type Person,
} from '../../contract/people';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useAccount } from '../../hooks/useAccount';
import { useApiMutation } from '../../hooks/useApiMutation';
import { usePagedQuery } from '../../hooks/useApiQuery';

function RequestRow({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const approve = useApiMutation(approveFollower);
  const decline = useApiMutation(removeFollower);
  const input = { params: { id: person.id } };
  const name = person.displayName;
  const isPending = approve.isPending || decline.isPending;
  return (
    <PersonRow
      person={person}
      trailing={
        <RequestButtons
          declineLabel={t('profile.follow.decline', { name })}
          approveLabel={t('profile.follow.approve', { name })}
          disabled={isPending}
          onAnswer={isApproved =>
            (isApproved ? approve : decline).mutate(input)
          }
        />
      }
    />
  );
}

function FollowerRow({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const confirmRemoval = useConfirmedMutation(removeFollower);

  function requestRemoval(): Promise<void> {
    return confirmRemoval(
      { params: { id: person.id } },
      {
        title: t('profile.follow.removeTitle', { name: person.displayName }),
        message: t('profile.follow.removeMessage'),
        confirmLabel: t('profile.follow.remove'),
      },
    );
  }

  return (
    <PersonRow
      person={person}
      trailing={
        <Button
          variant="plain"
          label={t('profile.follow.remove')}
          onPress={requestRemoval}
        />
      }
    />
  );
}

const OWN_LIST_ROWS = {
  followers: FollowerRow,
  following: PersonRow,
  requests: RequestRow,
};

export function FollowsScreen({
  route,
}: StaticScreenProps<{ userId: string; list: FollowList }>): ReactElement {
  const { userId, list } = route.params;
  const { t } = useTranslation();
  const isOwnList = userId === useAccount().userId;
  const query = usePagedQuery(listFollows, {
    params: { id: userId, list },
    query: {},
  });
  const ListedRow = isOwnList ? OWN_LIST_ROWS[list] : PersonRow;
  return (
    <Screen title={t(`profile.lists.${list}`)} isScrollable={false}>
      <PagedList
        query={query}
        keyExtractor={person => person.id}
        renderItem={({ item }) => <ListedRow person={item} />}
        emptyState={
          <EmptyState icon={Users} title={t(`profile.emptyLists.${list}`)} />
        }
      />
    </Screen>
  );
}
