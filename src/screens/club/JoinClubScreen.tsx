import { SearchX } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormTextField } from '../../components/FormFields';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
import { searchClubs, type PublicClub } from '../../contract/clubs';
import { useJoinClub } from '../../hooks/club/useJoinClub';
import { useMyClubs } from '../../hooks/club/useMyClubs';
import { useSearch } from '../../hooks/club/useSearch';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { joinDetails } from '../../i18n/archeryLabels';

export function JoinClubScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, submitCode, sendRequest } = useJoinClub();
  const { searchField, search } = useSearch();
  const query = usePagedQuery(searchClubs, { query: { search } });
  const { clubs = [], requestedClubs = [] } = useMyClubs().data ?? {};

  function getStatusLabel({ id }: PublicClub): string | null {
    if (clubs.some(club => club.id === id)) {
      return t('club.join.joined');
    }
    return requestedClubs.some(club => club.id === id)
      ? t('club.join.requested')
      : null;
  }

  return (
    <Screen title={t('club.join.title')} isScrollable={false}>
      <PagedList
        query={query}
        keyExtractor={club => club.id}
        header={
          <>
            <FormTextField
              control={form.control}
              name="code"
              label={t('club.invite.code')}
              autoCapitalize="characters"
              autoCorrect={false}
              enterKeyHint="go"
              onSubmitEditing={() => submitCode()}
            />
            <Button
              label={t('club.join.withCode')}
              isLoading={form.formState.isSubmitting}
              onPress={submitCode}
            />
            <SectionTitle title={t('club.join.searchTitle')} />
            <SearchField placeholder={t('club.form.name')} {...searchField} />
          </>
        }
        emptyState={
          <EmptyState icon={SearchX} title={t('club.join.noClubs')} />
        }
        renderItem={({ item: club }) => {
          const statusLabel = getStatusLabel(club);
          return (
            <ListRow
              title={club.name}
              subtitle={joinDetails(
                t('club.memberCount', { count: club.memberCount }),
                club.verified && t('club.verifiedClub'),
              )}
              trailing={statusLabel ? <Badge label={statusLabel} /> : undefined}
              onPress={statusLabel ? undefined : () => sendRequest(club)}
            />
          );
        }}
      />
    </Screen>
  );
}
