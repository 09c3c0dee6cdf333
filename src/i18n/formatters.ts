import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subMinutes } from 'date-fns/subMinutes';
import type { TFunction } from 'i18next';

/** Date parameters are ISO strings: a timestamp, a calendar date (YYYY-MM-DD) or a month (YYYY-MM). */
export interface Formatters {
  /** BCP 47 tag for other Intl formats. */
  locale: string;
  /** With exactly `fractionDigits` decimals. Score totals are shown as plain digits instead. */
  formatNumber(value: number, fractionDigits?: number): string;
  formatDate(isoDate: string, options?: Intl.DateTimeFormatOptions): string;
  formatDateTime(isoDate: string): string;
  formatTime(isoDate: string): string;
  formatMonth(isoDate: string): string;
  /** "Today", "Yesterday", a weekday within the last week, otherwise a short date. */
  formatRelativeDay(isoDate: string): string;
}

/** The date (YYYY-MM-DD) of `date` in the device's time zone. */
export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function createFormatters(locale: string, t: TFunction): Formatters {
  // Constructing an Intl formatter is slow on Hermes.
  const numberFormats: Record<number, Intl.NumberFormat> = {};
  const dateFormats: Record<string, Intl.DateTimeFormat> = {};

  function formatNumber(value: number, fractionDigits = 0): string {
    const format = (numberFormats[fractionDigits] ??= new Intl.NumberFormat(
      locale,
      {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      },
    ));
    return format.format(value);
  }

  function formatDate(
    isoDate: string,
    options: Intl.DateTimeFormatOptions = {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    },
  ): string {
    const format = (dateFormats[JSON.stringify(options)] ??=
      new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));
    // A formatter keeps the time zone of its creation, and the device's can change while the app runs.
    const date = parseISO(isoDate);
    return format.format(subMinutes(date, date.getTimezoneOffset()));
  }

  function formatRelativeDay(isoDate: string): string {
    const today = new Date();
    const date = parseISO(isoDate);
    const elapsedDays = differenceInCalendarDays(today, date);
    if (elapsedDays === 0) {
      return t('common.today');
    }
    if (elapsedDays === 1) {
      return t('common.yesterday');
    }
    if (elapsedDays > 1 && elapsedDays < 7) {
      return formatDate(isoDate, { weekday: 'long' });
    }
    return date.getFullYear() === today.getFullYear()
      ? formatDate(isoDate, { day: 'numeric', month: 'short' })
      : formatDate(isoDate);
  }

  return {
    locale,
    formatNumber,
    formatDate,
    formatRelativeDay,
    formatDateTime: isoDate =>
      formatDate(isoDate, {
        day: 'numeric',
        month: 'short',
        hour: 'numeric',
        minute: '2-digit',
      }),
    formatTime: isoDate =>
      formatDate(isoDate, { hour: 'numeric', minute: '2-digit' }),
    formatMonth: isoDate =>
      formatDate(isoDate, { month: 'long', year: 'numeric' }),
  };
}
