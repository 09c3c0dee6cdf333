import type { StaticScreenProps } from '@react-navigation/native';
import { SmilePlus } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { PersonRow } from '../../components/people/PersonRow';
import { Screen } from '../../components/Screen';
import { listReactors, type ReactionTarget } from '../../contract/feed';
import { usePagedQuery } from '../../hooks/useApiQuery';

export function ReactorsScreen({
  route,
}: StaticScreenProps<ReactionTarget>): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(listReactors, {
    params: route.params,
    query: {},
  });
  return (
    <Screen title={t('feed.reactions.title')} isScrollable={false}>
      <PagedList
        query={query}
        keyExtractor={({ person }) => person.id}
        renderItem={({ item }) => (
          <PersonRow
            person={item.person}
            trailing={<AppText variant="title">{item.emoji}</AppText>}
          />
        )}
        emptyState={
          <EmptyState icon={SmilePlus} title={t('feed.reactions.empty')} />
        }
      />
    </Screen>
  );
}
