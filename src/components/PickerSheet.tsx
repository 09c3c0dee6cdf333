import { Check, SearchX } from '../icons';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { matchesSearch } from '../i18n/textSearch';
import { useTheme } from '../theme';
import { EmptyState } from './EmptyState';
import { ListRow, ListSeparator } from './ListRow';
import { SearchField } from './SearchField';
import { SectionTitle } from './SectionTitle';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
  /** Consecutive options with the same section share a heading. */
  section?: string;
}

interface Props<Value> {
  title: string;
  options: PickerOption<Value>[];
  value?: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

/** Labels that contain `searchText` as typed come first, so that "3D" lists "WA 3D" above "3 Doz". */
function searchOptions<Value>(
  options: PickerOption<Value>[],
  searchText: string,
): PickerOption<Value>[] {
  const matches = options.filter(({ label }) =>
    matchesSearch(label, searchText),
  );
  const isLiteralMatch = ({ label }: PickerOption<Value>): boolean =>
    label.toLowerCase().includes(searchText.toLowerCase());
  return [
    ...matches.filter(isLiteralMatch),
    ...matches.filter(option => !isLiteralMatch(option)),
  ];
}

/** A sheet for choosing one option, searchable when the list is long. Render it only while it is open. */
export function PickerSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const matches = searchOptions(options, searchText);

  function selectOption(option: PickerOption<Value>): void {
    onClose();
    onSelect(option.value);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isScrollable={false}
      isFullHeight={isSearchable}
    >
      {isSearchable && (
        <SearchField value={searchText} onChangeText={setSearchText} />
      )}
      <FlatList
        data={matches}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={MAX_OPTIONS_WITHOUT_SEARCH}
        windowSize={5}
        ItemSeparatorComponent={ListSeparator}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('common.noMatches')} />
        }
        renderItem={({ item, index }) => (
          <>
            {item.section !== undefined &&
              item.section !== matches[index - 1]?.section && (
                <SectionTitle title={item.section} isInList />
              )}
            <ListRow
              title={item.label}
              subtitle={item.description}
              leading={item.leading}
              trailing={
                item.value === value && <Check size={20} color={colors.link} />
              }
              onPress={() => selectOption(item)}
            />
          </>
        )}
      />
    </Sheet>
  );
}
