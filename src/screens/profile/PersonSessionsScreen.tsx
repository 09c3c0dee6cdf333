import type { StaticScreenProps } from '@react-navigation/native';
import { Target } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { getProfile } from '../../contract/people';
import { listSharedSessions } from '../../contract/sharedSessions';
import { useApiQuery, usePagedQuery } from '../../hooks/useApiQuery';
import { SharedSessionRow } from './SharedSessionRow';

export function PersonSessionsScreen({
  route,
}: StaticScreenProps<{ userId: string }>): ReactElement {
  const params = { id: route.params.userId };
  const { t } = useTranslation();
  const { data: profile } = useApiQuery(getProfile, { params });
  const query = usePagedQuery(listSharedSessions, { params, query: {} });
  return (
    <Screen
      title={t('profile.allSessions')}
      subtitle={profile?.person.displayName}
      isScrollable={false}
    >
      <PagedList
        query={query}
        keyExtractor={summary => summary.id}
        renderItem={({ item }) => <SharedSessionRow summary={item} />}
        emptyState={
          <EmptyState icon={Target} title={t('profile.noSessions')} />
        }
      />
    </Screen>
  );
}
