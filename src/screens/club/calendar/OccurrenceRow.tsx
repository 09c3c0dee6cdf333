import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Occurrence } from '../../../archery/club/calendar';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import type { ClubEvent } from '../../../contract/clubCalendar';
import type { Club } from '../../../contract/clubs';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/archeryLabels';
import { getTeamName } from '../TeamPickers';

export const LONG_DAY_FORMAT: Intl.DateTimeFormatOptions = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
};

export interface OccurrenceProps {
  club: Club;
  occurrence: Occurrence<ClubEvent>;
}

export function OccurrenceRow({
  club,
  occurrence: { event, date, startsAt, isCanceled },
}: OccurrenceProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormat();
  return (
    <ListRow
      title={event.title}
      subtitle={joinDetails(
        formatTime(startsAt),
        getTeamName(club, event.teamId),
        event.location,
      )}
      leading={
        <View style={styles.date}>
          <AppText variant="caption" tone="muted">
            {formatDate(date, { weekday: 'short' })}
          </AppText>
          <AppText variant="figure" tone={isCanceled ? 'muted' : 'text'}>
            {Number(date.slice(-2))}
          </AppText>
        </View>
      }
      trailing={
        isCanceled ? (
          <Badge tone="error" label={t('club.calendar.canceled')} />
        ) : undefined
      }
      onPress={() =>
        navigation.navigate('ClubEvent', {
          clubId: club.id,
          eventId: event.id,
          date,
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 36, alignItems: 'center' },
});
