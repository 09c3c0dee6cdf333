import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { sumBy } from '../../archery/arithmetic';
import { findFirstInteger } from '../../archery/binarySearch';
import {
  overlapsRange,
  type DateRange,
  type Resolution,
} from '../../archery/periods';
import type { PeriodStatistics } from '../../archery/periodStatistics';
import { toCalendarDate } from '../../i18n/formatters';
import { countDays, selectResolution } from './statisticsPeriod';

const MAX_DAILY_BIN_COUNT = 31;

export type BinSize = Resolution | 'week';

interface ArrowCounts {
  scoredCount: number;
  counterCount: number;
}

interface VolumeBin extends ArrowCounts {
  firstDate: string;
}

export interface Volume extends ArrowCounts {
  binSize: BinSize;
  /** Oldest first, including those without arrows. */
  bins: VolumeBin[];
}

function listBinStarts(range: DateRange, binSize: BinSize): Date[] {
  const interval = {
    start: parseISO(range.firstDate),
    end: parseISO(range.lastDate),
  };
  switch (binSize) {
    case 'day':
      return eachDayOfInterval(interval);
    case 'week':
      return eachWeekOfInterval(interval, { weekStartsOn: 1 });
    case 'month':
      return eachMonthOfInterval(interval);
    case 'year':
      return eachYearOfInterval(interval);
  }
}

function findBin(bins: VolumeBin[], date: string): VolumeBin {
  const nextIndex = findFirstInteger(
    0,
    bins.length,
    index => date < (bins[index]?.firstDate ?? ''),
  );
  const bin = bins[nextIndex - 1];
  if (!bin) {
    throw new RangeError(`date ${date} is before the first bin`);
  }
  return bin;
}

/** `series` covers `range` at its `selectResolution`. */
export function computeVolume(
  range: DateRange,
  series: Pick<PeriodStatistics, 'period' | 'arrowCount'>[],
  counterTotalsByDate: Record<string, number>,
): Volume {
  const resolution = selectResolution(range);
  const binSize =
    resolution === 'day' && countDays(range) > MAX_DAILY_BIN_COUNT
      ? 'week'
      : resolution;
  const bins = listBinStarts(range, binSize).map(start => ({
    firstDate: toCalendarDate(start),
    scoredCount: 0,
    counterCount: 0,
  }));
  for (const { period, arrowCount } of series) {
    findBin(bins, toCalendarDate(parseISO(period))).scoredCount += arrowCount;
  }
  for (const date of Object.keys(counterTotalsByDate)) {
    if (overlapsRange(date, range)) {
      findBin(bins, date).counterCount += counterTotalsByDate[date] ?? 0;
    }
  }
  return {
    binSize,
    bins,
    scoredCount: sumBy(bins, bin => bin.scoredCount),
    counterCount: sumBy(bins, bin => bin.counterCount),
  };
}
