import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';

/** The date (YYYY-MM-DD) of `instant` in `timeZone`. */
export function getLocalDate(instant: Date | string, timeZone: string): string {
  return formatISO(instant, { representation: 'date', in: tz(timeZone) });
}
