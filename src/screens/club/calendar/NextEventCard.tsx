import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { closestIndexTo } from 'date-fns/closestIndexTo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  listOccurrences,
  type Occurrence,
} from '../../../archery/club/calendar';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { ClubEvent } from '../../../contract/clubCalendar';
import { isStaffRole, type Club } from '../../../contract/clubs';
import {
  getUpcomingRange,
  useClubEvents,
} from '../../../hooks/club/useClubEvents';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/archeryLabels';
import { toCalendarDate } from '../../../i18n/formatters';
import { getTeamName } from '../TeamPickers';
import { LONG_DAY_FORMAT } from './OccurrenceRow';

/** On the first day that has events, the one whose start is nearest to now. */
function findNextOccurrence(
  events: ClubEvent[],
): Occurrence<ClubEvent> | undefined {
  const upcoming = listOccurrences(events, getUpcomingRange()).filter(
    ({ isCanceled }) => !isCanceled,
  );
  const candidates = upcoming.filter(({ date }) => date === upcoming[0]?.date);
  const startTimes = candidates.map(({ startsAt }) => parseISO(startsAt));
  return candidates[closestIndexTo(new Date(), startTimes) ?? 0];
}

export function NextEventCard({ club }: { club: Club }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormat();
  const events = useClubEvents(club.id).data?.events ?? [];
  const isStaff = isStaffRole(club.role);
  const occurrence = findNextOccurrence(
    events.filter(
      ({ teamId }) => isStaff || teamId === null || teamId === club.teamId,
    ),
  );
  if (!occurrence) {
    return null;
  }

  const { event, date, startsAt } = occurrence;
  const isToday = date === toCalendarDate(new Date());
  return (
    <Card isHighlighted>
      <View style={styles.description}>
        <AppText variant="caption" tone="muted">
          {joinDetails(
            isToday ? t('common.today') : formatDate(date, LONG_DAY_FORMAT),
            formatTime(startsAt),
          )}
        </AppText>
        <AppText variant="figure">{event.title}</AppText>
        <AppText variant="caption" tone="muted">
          {joinDetails(
            getTeamName(club, event.teamId) ?? t('club.teams.wholeClub'),
            event.location,
          )}
        </AppText>
      </View>
      <Button
        variant={isStaff ? 'primary' : 'secondary'}
        label={t(isStaff ? 'club.attendance.take' : 'club.calendar.viewEvent')}
        onPress={() =>
          navigation.navigate('ClubEvent', {
            clubId: club.id,
            eventId: event.id,
            date,
          })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { gap: 2 },
});
