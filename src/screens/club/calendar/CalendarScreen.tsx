import { useNavigation } from '@react-navigation/native';
import { CalendarDays } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getMonth,
  getMonthRange,
  listOccurrences,
} from '../../../archery/club/calendar';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import {
  getVisibleData,
  QueryPlaceholder,
  StaleDataBanner,
} from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { isStaffRole } from '../../../contract/clubs';
import {
  getUpcomingRange,
  useClubEvents,
} from '../../../hooks/club/useClubEvents';
import { useFormat } from '../../../hooks/useFormat';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { toCalendarDate } from '../../../i18n/formatters';
import { getTeamName, TeamFilter } from '../TeamPickers';
import type { ClubScreenProps } from '../withClub';
import { MonthGrid } from './MonthGrid';
import { OccurrenceRow } from './OccurrenceRow';

const VIEWS = ['month', 'list'] as const;

export function CalendarScreen({
  club,
  params,
}: ClubScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormat();
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  const [teamId, setTeamId] = useState<string | null>(null);
  const [selectedDate, setSelectedDate] = useState(() =>
    toCalendarDate(new Date()),
  );
  const month = view === 'month' ? getMonth(selectedDate) : undefined;
  const query = useClubEvents(club.id, month);
  const refreshProps = usePullToRefresh(query.refetch);

  const events = getVisibleData(query)?.events.filter(
    event =>
      teamId === null || event.teamId === null || event.teamId === teamId,
  );
  const occurrences = listOccurrences(
    events ?? [],
    month ? getMonthRange(month) : getUpcomingRange(),
  );
  const listedOccurrences = month
    ? occurrences.filter(({ date }) => date === selectedDate)
    : occurrences;

  function isFirstOfMonth(date: string, index: number): boolean {
    return (
      getMonth(date) !== getMonth(listedOccurrences[index - 1]?.date ?? '')
    );
  }

  function renderEmptyState(): ReactElement {
    if (!events) {
      return <QueryPlaceholder query={query} />;
    }
    const title = t(`club.calendar.empty.${view}`);
    // The month's grid leaves room for only one row.
    return view === 'month' ? (
      <ListRow icon={CalendarDays} title={title} />
    ) : (
      <EmptyState icon={CalendarDays} title={title} />
    );
  }

  return (
    <Screen
      title={t('club.calendar.title')}
      subtitle={getTeamName(club, teamId) ?? club.name}
      actions={<TeamFilter club={club} value={teamId} onChange={setTeamId} />}
      isScrollable={false}
      footer={
        isStaffRole(club.role) && (
          <Button
            label={t('club.event.new')}
            onPress={() =>
              navigation.navigate('EventForm', {
                ...params,
                date: selectedDate,
              })
            }
          />
        )
      }
    >
      <ChipGroup
        label={t('club.calendar.view')}
        isLabelHidden
        layout="equal"
        options={VIEWS}
        value={view}
        getOptionLabel={option => t(`club.calendar.views.${option}`)}
        onChange={option => setView(option)}
      />
      <StaleDataBanner query={query} />
      <List
        key={view}
        data={listedOccurrences}
        keyExtractor={({ event, date }) => `${event.id} ${date}`}
        {...refreshProps}
        header={
          view === 'month' && (
            <MonthGrid
              selectedDate={selectedDate}
              eventDates={occurrences
                .filter(({ isCanceled }) => !isCanceled)
                .map(({ date }) => date)}
              onSelect={setSelectedDate}
            />
          )
        }
        emptyState={renderEmptyState()}
        renderItem={({ item, index }) => (
          <>
            {view === 'list' && isFirstOfMonth(item.date, index) && (
              <SectionTitle title={formatMonth(item.date)} isInList />
            )}
            <OccurrenceRow club={club} occurrence={item} />
          </>
        )}
      />
    </Screen>
  );
}
