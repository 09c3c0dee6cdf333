import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesToHours } from 'date-fns/minutesToHours';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

/** How long ago `timestamp` was: minutes or hours within a day, otherwise the day. */
export function useAgeLabel(timestamp: string): string {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const minutes = differenceInMinutes(new Date(), timestamp);
  const hours = minutesToHours(minutes);
  if (minutes < 1) {
    return t('feed.age.now');
  }
  if (hours < 1) {
    return t('feed.age.minutes', { minutes });
  }
  return hours < 24
    ? t('feed.age.hours', { hours })
    : formatRelativeDay(timestamp);
}
