import { addDays } from 'date-fns/addDays';
import { isExists } from 'date-fns/isExists';
import { toCalendarDate } from '../../i18n/formatters';
import { normalizeName } from '../nameMatching';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date (YYYY-MM-DD) under each order; the two differ only where `text` is ambiguous. */
export interface DateReading extends Record<DateOrder, string> {
  text: string;
  /** Set where only one order gives a real date, as in 25/03/2024. */
  provenOrder: DateOrder | null;
}

const MIN_YEAR = 1950;
const MAX_YEAR = 2099;
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);
const TIME_OF_DAY = /[T\s]\d{1,2}:\d{2}.*$/;
/** The app's languages that write months as words. */
const MONTH_LANGUAGES = ['en', 'tr', 'de', 'fr', 'es', 'it', 'pt', 'ru', 'id'];

let monthsByName: Map<string, number> | undefined;

function splitWords(text: string): string[] {
  return text.split(/[\s\d.,/-]+/).map(normalizeName);
}

function listMonthNames(language: string): [string, number][] {
  return (['long', 'short'] as const).flatMap(length => {
    // With a day, Russian months take the form that dates use.
    const format = new Intl.DateTimeFormat(language, {
      day: 'numeric',
      month: length,
    });
    return Array.from({ length: 12 }, (_, index): [string, number] => {
      const words = splitWords(format.format(new Date(2000, index, 15)));
      return [words.find(word => word.length > 2) ?? '?', index + 1];
    });
  });
}

function findNamedMonth(text: string): number | undefined {
  const words = splitWords(text).filter(word => word.length > 2);
  if (words.length === 0) return undefined;
  const months = (monthsByName ??= new Map(
    MONTH_LANGUAGES.flatMap(listMonthNames),
  ));
  // The last match, because a leading weekday such as the French "mar." can spell a month.
  return words.flatMap(word => months.get(word) ?? []).pop();
}

function createDate(
  yearText: string,
  month: number,
  day: number,
): string | null {
  let year = Number(yearText);
  if (yearText.length === 2) {
    year += year + 1900 >= MIN_YEAR ? 1900 : 2000;
  }
  return year >= MIN_YEAR && year <= MAX_YEAR && isExists(year, month - 1, day)
    ? toCalendarDate(new Date(year, month - 1, day))
    : null;
}

function parseUnambiguousDate(text: string): string | null {
  const serialNumber = /^([2-6]\d{4})([.,]\d+)?$/.exec(text)?.[1];
  if (serialNumber) {
    return toCalendarDate(addDays(SPREADSHEET_EPOCH, Number(serialNumber)));
  }
  const numbers =
    /^(\d{4})(\d{2})(\d{2})$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first = '', second = '', third] = numbers;
  const isYearFirst = first.length === 4;
  if (numbers.length === 3 && isYearFirst) {
    return createDate(first, Number(second), Number(third));
  }
  const month = numbers.length === 2 ? findNamedMonth(text) : undefined;
  if (month === undefined) return null;
  return isYearFirst
    ? createDate(first, month, Number(second))
    : createDate(second, month, Number(first));
}

/** Reads a date as people and spreadsheets write it. Null if `text` is no date. */
export function readDate(text: string): DateReading | null {
  const dateText = text.replace(TIME_OF_DAY, '');
  const date = parseUnambiguousDate(dateText);
  if (date)
    return { text, dayFirst: date, monthFirst: date, provenOrder: null };

  const match = /^\D*(\d{1,2})\D+(\d{1,2})\D+(\d{4}|\d{2})\D*$/.exec(dateText);
  if (!match) return null;
  const [, first, second, year = ''] = match;
  const dayFirst = createDate(year, Number(second), Number(first));
  const monthFirst = createDate(year, Number(first), Number(second));
  if (dayFirst && monthFirst)
    return { text, dayFirst, monthFirst, provenOrder: null };
  const onlyDate = dayFirst ?? monthFirst;
  if (!onlyDate) return null;
  const provenOrder = dayFirst ? 'dayFirst' : 'monthFirst';
  return { text, dayFirst: onlyDate, monthFirst: onlyDate, provenOrder };
}

/** The order that a file's dates prove; null if they prove neither or contradict each other. */
export function inferDateOrder(dates: DateReading[]): DateOrder | null {
  const [order, otherOrder] = new Set(
    dates.flatMap(date => date.provenOrder ?? []),
  );
  return order && !otherOrder ? order : null;
}
