import { Ban } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import { Screen } from '../../components/Screen';
import {
  listBlockedPeople,
  unblockPerson,
  type Person,
} from '../../contract/people';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { usePagedQuery } from '../../hooks/useApiQuery';

function BlockedRow({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const confirmUnblock = useConfirmedMutation(unblockPerson);

  function requestUnblock(): Promise<void> {
    return confirmUnblock(
      { params: { id: person.id } },
      {
        title: t('profile.block.unblockTitle', { name: person.displayName }),
        message: t('profile.block.unblockMessage'),
        confirmLabel: t('profile.block.unblock'),
        isDestructive: false,
      },
    );
  }

  return (
    <ListRow
      title={person.displayName}
      leading={<PersonAvatar person={person} />}
      trailing={
        <Button
          variant="plain"
          label={t('profile.block.unblock')}
          onPress={requestUnblock}
        />
      }
    />
  );
}

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(listBlockedPeople, { query: {} });
  return (
    <Screen title={t('profile.block.listTitle')} isScrollable={false}>
      <PagedList
        query={query}
        keyExtractor={person => person.id}
        renderItem={({ item }) => <BlockedRow person={item} />}
        emptyState={
          <EmptyState
            icon={Ban}
            title={t('profile.block.emptyTitle')}
            message={t('profile.block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
