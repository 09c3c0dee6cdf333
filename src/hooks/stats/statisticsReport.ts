import type { DateRange, Resolution } from '../../archery/periods';
import {
  mergeStatistics,
  type PeriodStatistics,
} from '../../archery/periodStatistics';
import type { SessionIndex } from '../../sync/sessionIndex';
import {
  resolveDateRange,
  selectResolution,
  type StatisticsPeriod,
} from './statisticsPeriod';
import { computeVolume, type Volume } from './volume';

export interface StatisticsReport {
  range: DateRange;
  resolution: Resolution;
  /** The periods that have sessions, oldest first. */
  series: PeriodStatistics[];
  totals: PeriodStatistics;
  volume: Volume;
}

export async function readStatisticsReport(
  index: SessionIndex,
  counterTotalsByDate: Record<string, number>,
  period: StatisticsPeriod,
  today: string,
): Promise<StatisticsReport> {
  const entries = index.listEntries();
  const range = resolveDateRange(period, today, [
    entries.at(0)?.shotDate ?? today,
    entries.at(-1)?.shotDate ?? today,
    ...Object.keys(counterTotalsByDate),
  ]);
  const resolution = selectResolution(range);
  const series = await index.statistics.readSeries(range, resolution);
  return {
    range,
    resolution,
    series,
    totals: mergeStatistics(series),
    volume: computeVolume(range, series, counterTotalsByDate),
  };
}
