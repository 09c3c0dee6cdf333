import {
  CalendarX,
  ClipboardCheck,
  MapPin,
  Repeat,
  Shield,
} from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonth, listOccurrences } from '../../../archery/club/calendar';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import {
  getAttendance,
  type OccurrenceParams,
} from '../../../contract/clubCalendar';
import { isStaffRole } from '../../../contract/clubs';
import { useClubEvents } from '../../../hooks/club/useClubEvents';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/archeryLabels';
import { getTeamName } from '../TeamPickers';
import type { ClubScreenProps } from '../withClub';
import { AttendanceChecklist } from './AttendanceChecklist';
import { EventMenu } from './EventMenu';
import { LONG_DAY_FORMAT, type OccurrenceProps } from './OccurrenceRow';

/** What a member who is not a coach or admin sees. */
function EventDetails({
  club,
  occurrence: { event, date },
}: OccurrenceProps): ReactElement {
  const { t } = useTranslation();
  const attendance = useApiQuery(getAttendance, {
    params: { clubId: club.id, eventId: event.id, date },
  }).data;
  return (
    <>
      <ListRow
        icon={Shield}
        title={getTeamName(club, event.teamId) ?? t('club.teams.wholeClub')}
      />
      {event.location !== '' && (
        <ListRow icon={MapPin} title={event.location} />
      )}
      {event.lastDate !== event.firstDate && (
        <ListRow icon={Repeat} title={t('club.event.repeatModes.weekly')} />
      )}
      {attendance && (
        <ListRow
          icon={ClipboardCheck}
          title={t(
            `club.attendance.statuses.${attendance.marks[0]?.status ?? 'unmarked'}`,
          )}
          subtitle={t('club.attendance.own')}
        />
      )}
    </>
  );
}

export function EventScreen({
  club,
  params,
}: ClubScreenProps<OccurrenceParams>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const { eventId, date } = params;
  const query = useClubEvents(club.id, getMonth(date));
  const events = query.data?.events.filter(({ id }) => id === eventId) ?? [];
  const [occurrence] = listOccurrences(events, { from: date, to: date });
  const isStaff = isStaffRole(club.role);

  if (!occurrence) {
    return (
      <Screen title={t('club.calendar.title')}>
        <QueryView query={query}>
          {() => <EmptyState icon={CalendarX} title={t('errors.notFound')} />}
        </QueryView>
      </Screen>
    );
  }

  const { event, startsAt, isCanceled } = occurrence;
  const hasChecklist = isStaff && !isCanceled;
  return (
    <Screen
      title={event.title}
      subtitle={joinDetails(
        formatDate(date, LONG_DAY_FORMAT),
        formatTime(startsAt),
      )}
      actions={isStaff && <EventMenu club={club} occurrence={occurrence} />}
      isScrollable={!hasChecklist}
    >
      {isCanceled && (
        <EmptyState icon={CalendarX} title={t('club.event.dateCanceled')} />
      )}
      {hasChecklist && (
        <AttendanceChecklist
          club={club}
          params={params}
          teamId={event.teamId}
        />
      )}
      {!isStaff && !isCanceled && (
        <EventDetails club={club} occurrence={occurrence} />
      )}
    </Screen>
  );
}
