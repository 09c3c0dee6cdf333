import { SearchX } from '../../../icons';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import type { Selection } from '../../../hooks/competition/useSelection';
import { matchesSearch } from '../../../i18n/textSearch';
import { CheckButton } from '../CheckButton';

const MAX_COUNT_WITHOUT_SEARCH = 8;

interface Props {
  people: { id: string; name: string; description?: string }[];
  selection: Selection;
  header: ReactNode;
  emptyState?: ReactElement;
}

export function Checklist({
  people,
  selection,
  header,
  emptyState,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <List
      data={people.filter(({ name }) => matchesSearch(name, searchText))}
      keyExtractor={person => person.id}
      header={
        <>
          {header}
          {people.length > MAX_COUNT_WITHOUT_SEARCH && (
            <SearchField value={searchText} onChangeText={setSearchText} />
          )}
        </>
      }
      emptyState={
        people.length === 0 ? (
          emptyState
        ) : (
          <EmptyState icon={SearchX} title={t('common.noMatches')} />
        )
      }
      renderItem={({ item: { id, name, description } }) => (
        <ListRow
          title={name}
          subtitle={description}
          trailing={
            <CheckButton
              label={name}
              isChecked={selection.selectedIds.includes(id)}
              onPress={() => selection.toggleId(id)}
            />
          }
        />
      )}
    />
  );
}
