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

export interface Volume extends ArrowCounts {
  binSize: BinSize;
  /** Oldest first, including those without arrows. */
  bins: (ArrowCounts & { firstDate: string })[];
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

/** Sums `[date, count]` pairs into the bins that start on `firstDates`. */
function sumIntoBins(
  firstDates: string[],
  counts: [string, number][],
): number[] {
  const sums = firstDates.map(() => 0);
  for (const [date, count] of counts) {
    const binIndex =
      findFirstInteger(
        0,
        firstDates.length,
        index => date < (firstDates[index] ?? ''),
      ) - 1;
    sums[binIndex] = (sums[binIndex] ?? 0) + count;
  }
  return sums;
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
  const firstDates = listBinStarts(range, binSize).map(toCalendarDate);
  const scoredCounts = sumIntoBins(
    firstDates,
    series.map(({ period, arrowCount }) => [
      toCalendarDate(parseISO(period)),
      arrowCount,
    ]),
  );
  const counterCounts = sumIntoBins(
    firstDates,
    Object.entries(counterTotalsByDate).filter(([date]) =>
      overlapsRange(date, range),
    ),
  );
  const bins = firstDates.map((firstDate, index) => ({
    firstDate,
    scoredCount: scoredCounts[index] ?? 0,
    counterCount: counterCounts[index] ?? 0,
  }));
  return {
    binSize,
    bins,
    scoredCount: sumBy(bins, bin => bin.scoredCount),
    counterCount: sumBy(bins, bin => bin.counterCount),
  };
}
