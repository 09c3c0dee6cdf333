import { keepPreviousData } from '@tanstack/react-query';
import { SearchX, UserSearch } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { PersonRow } from '../../../components/people/PersonRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { searchPeople } from '../../../contract/people';
import { useApiQuery } from '../../../hooks/useApiQuery';

function SearchResults({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(
    searchPeople,
    { query: { name } },
    { placeholderData: keepPreviousData },
  );
  return (
    <QueryView query={query}>
      {({ people }) => (
        <List
          data={people}
          keyExtractor={person => person.id}
          renderItem={({ item }) => <PersonRow person={item} />}
          emptyState={
            <EmptyState
              icon={SearchX}
              title={t('common.noMatches')}
              message={t('profile.search.hintMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const name = searchText.trim();
  return (
    <Screen title={t('profile.search.title')} isScrollable={false}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('profile.search.placeholder')}
      />
      {name === '' ? (
        <EmptyState
          icon={UserSearch}
          title={t('profile.search.hintTitle')}
          message={t('profile.search.hintMessage')}
        />
      ) : (
        <SearchResults name={name} />
      )}
    </Screen>
  );
}
