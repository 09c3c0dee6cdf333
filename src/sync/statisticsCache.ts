import {
  ALL_TIME,
  containsRangeEnd,
  getPeriod,
  overlapsRange,
  PERIOD_LENGTHS,
  type DateRange,
  type Resolution,
} from '../archery/periods';
import {
  computeSessionStatistics,
  groupStatistics,
  mergeStatistics,
  type PeriodStatistics,
} from '../archery/periodStatistics';
import type { Collection, LocalDatabase } from './localDatabase';
import type { SessionIndex, SessionIndexEntry } from './sessionIndex';

/** A period's statistics by the next smaller period: all time by year, a year by month, or a month by day. */
type Breakdown = PeriodStatistics[];

/**
 * Stored breakdowns, so that a date range reads a few records however many sessions it holds.
 * A session's change removes the three that contain it, and the next read rebuilds them.
 */
export class StatisticsCache {
  private readonly breakdowns: Collection<Breakdown>;
  private readonly index: SessionIndex;
  /** Rebuilds in progress whose sessions have not changed since they started. */
  private readonly validRebuilds = new Map<string, Promise<Breakdown>>();

  constructor(database: LocalDatabase, index: SessionIndex) {
    this.breakdowns = database.getCollection('statistics');
    this.index = index;
  }

  invalidateDate(date: string): void {
    for (const period of [
      ALL_TIME,
      getPeriod(date, 'year'),
      getPeriod(date, 'month'),
    ]) {
      this.breakdowns.remove(period);
      this.validRebuilds.delete(period);
    }
  }

  async readAllTime(): Promise<PeriodStatistics> {
    return mergeStatistics(await this.readBreakdown(ALL_TIME));
  }

  /** The periods that have sessions, oldest first. The first and last hold only their dates within `range`. */
  async readSeries(
    range: DateRange,
    resolution: Resolution,
  ): Promise<PeriodStatistics[]> {
    return groupStatistics(
      await this.readParts(ALL_TIME, range, resolution),
      resolution,
    );
  }

  /** Splits `period` until each part is within `range` and no longer than `resolution`. */
  private async readParts(
    period: string,
    range: DateRange,
    resolution: Resolution,
  ): Promise<PeriodStatistics[]> {
    const breakdown = await this.readBreakdown(period);
    const parts = breakdown
      .filter(part => overlapsRange(part.period, range))
      .map(part => {
        const partResolution = containsRangeEnd(part.period, range)
          ? 'day'
          : resolution;
        return part.period.length < PERIOD_LENGTHS[partResolution]
          ? this.readParts(part.period, range, resolution)
          : [part];
      });
    return (await Promise.all(parts)).flat();
  }

  private async readBreakdown(period: string): Promise<Breakdown> {
    return (
      (await this.breakdowns.read(period)) ?? this.rebuildBreakdown(period)
    );
  }

  private async rebuildBreakdown(period: string): Promise<Breakdown> {
    const runningRebuild = this.validRebuilds.get(period);
    if (runningRebuild) {
      return runningRebuild;
    }
    const entries = this.index.listPeriodEntries(period);
    const rebuild =
      period.length === PERIOD_LENGTHS.month
        ? this.summarizeDays(entries)
        : this.summarizePeriods(
            entries,
            period === ALL_TIME ? 'year' : 'month',
          );
    this.validRebuilds.set(period, rebuild);
    try {
      const breakdown = await rebuild;
      if (this.validRebuilds.get(period) === rebuild) {
        this.breakdowns.set(period, breakdown);
      }
      return breakdown;
    } finally {
      if (this.validRebuilds.get(period) === rebuild) {
        this.validRebuilds.delete(period);
      }
    }
  }

  private async summarizeDays(
    entries: SessionIndexEntry[],
  ): Promise<Breakdown> {
    const summaries = await this.index.readSummaries(entries);
    return groupStatistics(
      summaries.flatMap(summary => computeSessionStatistics(summary) ?? []),
      'day',
    );
  }

  private async summarizePeriods(
    entries: SessionIndexEntry[],
    resolution: Resolution,
  ): Promise<Breakdown> {
    const periods = [
      ...new Set(entries.map(entry => getPeriod(entry.shotDate, resolution))),
    ];
    const storedBreakdowns = await this.breakdowns.readMany(periods);
    return Promise.all(
      periods.map(async (period, index) => {
        const breakdown =
          storedBreakdowns[index] ?? (await this.rebuildBreakdown(period));
        return mergeStatistics(breakdown, period);
      }),
    );
  }
}
