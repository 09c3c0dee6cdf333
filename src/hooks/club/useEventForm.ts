import { addWeeks } from 'date-fns/addWeeks';
import { parseISO } from 'date-fns/parseISO';
import type { UseFormReturn } from 'react-hook-form';
import {
  createEvent,
  eventDetailsSchema,
  updateEvent,
  type ClubEvent,
  type EventDetails,
} from '../../contract/clubCalendar';
import { toCalendarDate } from '../../i18n/formatters';
import { useApiMutation } from '../useApiMutation';
import { useSchemaForm } from '../useSchemaForm';
import { useFormExit } from './useFormExit';

export const REPEAT_MODES = ['once', 'weekly', 'weeklyUntil'] as const;
type RepeatMode = (typeof REPEAT_MODES)[number];

interface EventForm {
  form: UseFormReturn<EventDetails>;
  repeatMode: RepeatMode;
  /** The earliest `lastDate` of an event that repeats. */
  secondDate: string;
  isSaving: boolean;
  setSchedule(firstDate: string, repeatMode: RepeatMode): void;
  saveEvent(): void;
}

function getSecondDate(firstDate: string): string {
  return toCalendarDate(addWeeks(parseISO(firstDate), 1));
}

function getRepeatMode({ firstDate, lastDate }: EventDetails): RepeatMode {
  if (lastDate === null) {
    return 'weekly';
  }
  return lastDate === firstDate ? 'once' : 'weeklyUntil';
}

/** Edits `event`, or creates one that starts on `date`. */
export function useEventForm(
  clubId: string,
  date: string,
  event?: ClubEvent,
): EventForm {
  const form = useSchemaForm(
    eventDetailsSchema,
    event ?? {
      title: '',
      location: '',
      teamId: null,
      startTime: '18:00',
      firstDate: date,
      lastDate: date,
    },
  );
  const creation = useApiMutation(createEvent);
  const update = useApiMutation(updateEvent);
  const exitOptions = useFormExit(form.formState.isDirty);
  const values = form.watch();

  return {
    form,
    repeatMode: getRepeatMode(values),
    secondDate: getSecondDate(values.firstDate),
    isSaving: creation.isPending || update.isPending,
    setSchedule(firstDate, repeatMode) {
      const secondDate = getSecondDate(firstDate);
      const { lastDate } = values;
      const lastDates = {
        once: firstDate,
        weekly: null,
        weeklyUntil: lastDate && lastDate > secondDate ? lastDate : secondDate,
      };
      form.setValue('firstDate', firstDate, { shouldDirty: true });
      form.setValue('lastDate', lastDates[repeatMode], { shouldDirty: true });
    },
    saveEvent: form.handleSubmit(body => {
      if (event) {
        update.mutate(
          { params: { clubId, eventId: event.id }, body },
          exitOptions,
        );
      } else {
        creation.mutate({ params: { clubId }, body }, exitOptions);
      }
    }),
  };
}
