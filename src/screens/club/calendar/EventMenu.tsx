import { StackActions, useNavigation } from '@react-navigation/native';
import { CalendarCheck, CalendarX, Pencil, Trash2 } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/ActionMenu';
import {
  deleteEvent,
  setOccurrenceCancellation,
} from '../../../contract/clubCalendar';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useFormat } from '../../../hooks/useFormat';
import { LONG_DAY_FORMAT, type OccurrenceProps } from './OccurrenceRow';

export function EventMenu({
  club,
  occurrence: { event, date, isCanceled },
}: OccurrenceProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const restoration = useApiMutation(setOccurrenceCancellation);
  const requestCancellation = useConfirmedMutation(setOccurrenceCancellation);
  const requestDeletion = useConfirmedMutation(deleteEvent, () =>
    navigation.goBack(),
  );
  const params = { clubId: club.id, eventId: event.id, date };

  function confirmCancellation(): Promise<void> {
    return requestCancellation(
      { params, body: { isCanceled: true } },
      {
        title: t('club.event.cancelTitle', {
          date: formatDate(date, LONG_DAY_FORMAT),
        }),
        message: t('club.event.cancelMessage'),
        confirmLabel: t('club.event.cancelDate'),
        cancelLabel: t('club.event.keepDate'),
      },
    );
  }

  function confirmDeletion(): Promise<void> {
    return requestDeletion(
      { params },
      {
        title: t('club.deleteTitle', { name: event.title }),
        message: t('club.event.deleteMessage'),
        confirmLabel: t('common.delete'),
      },
    );
  }

  // The form replaces this screen, because an edit can move the event off this date.
  function openForm(): void {
    navigation.dispatch(
      StackActions.replace('EventForm', { clubId: club.id, date, event }),
    );
  }

  return (
    <ActionMenu
      title={event.title}
      actions={[
        { icon: Pencil, label: t('club.event.edit'), onPress: openForm },
        isCanceled
          ? {
              icon: CalendarCheck,
              label: t('club.event.restoreDate'),
              onPress: () =>
                restoration.mutate({ params, body: { isCanceled: false } }),
            }
          : {
              icon: CalendarX,
              label: t('club.event.cancelDate'),
              onPress: confirmCancellation,
            },
        {
          icon: Trash2,
          label: t('club.event.delete'),
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
