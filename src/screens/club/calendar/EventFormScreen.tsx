import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { FormTextField } from '../../../components/FormFields';
import { Screen } from '../../../components/Screen';
import { SelectField } from '../../../components/SelectField';
import type { ClubEvent } from '../../../contract/clubCalendar';
import { REPEAT_MODES, useEventForm } from '../../../hooks/club/useEventForm';
import { toCalendarDate } from '../../../i18n/formatters';
import { TeamField } from '../TeamPickers';
import type { ClubScreenProps } from '../withClub';

export function EventFormScreen({
  club,
  params: { date, event },
}: ClubScreenProps<{ date: string; event?: ClubEvent }>): ReactElement {
  const { t } = useTranslation();
  const { form, repeatMode, secondDate, isSaving, setSchedule, saveEvent } =
    useEventForm(club.id, date, event);
  const { teamId, firstDate, lastDate, startTime } = form.watch();
  const isSeries = event !== undefined && event.lastDate !== event.firstDate;

  return (
    <Screen
      title={t(event ? 'club.event.edit' : 'club.event.new')}
      subtitle={isSeries ? t('club.event.seriesHint') : undefined}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={saveEvent}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('club.event.title')}
      />
      <FormTextField
        control={form.control}
        name="location"
        label={t('club.event.location')}
      />
      <TeamField
        club={club}
        nullLabel={t('club.teams.wholeClub')}
        value={teamId}
        onChange={id => form.setValue('teamId', id, { shouldDirty: true })}
      />
      <DateField
        mode="date"
        label={t(
          repeatMode === 'once' ? 'club.event.date' : 'club.event.firstDate',
        )}
        value={parseISO(firstDate)}
        onChange={value => setSchedule(toCalendarDate(value), repeatMode)}
      />
      <DateField
        mode="time"
        label={t('club.event.time')}
        value={parseISO(`${firstDate}T${startTime}`)}
        onChange={value =>
          form.setValue('startTime', lightFormat(value, 'HH:mm'), {
            shouldDirty: true,
          })
        }
      />
      <SelectField
        label={t('club.event.repeat')}
        options={REPEAT_MODES.map(mode => ({
          value: mode,
          label: t(`club.event.repeatModes.${mode}`),
        }))}
        value={repeatMode}
        onChange={mode => setSchedule(firstDate, mode)}
      />
      {repeatMode === 'weeklyUntil' && (
        <DateField
          mode="date"
          label={t('club.event.lastDate')}
          value={parseISO(lastDate ?? secondDate)}
          minimumDate={parseISO(secondDate)}
          onChange={value =>
            form.setValue('lastDate', toCalendarDate(value), {
              shouldDirty: true,
            })
          }
        />
      )}
    </Screen>
  );
}
