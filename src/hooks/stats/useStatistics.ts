import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { SessionRepository } from '../../sync/sessionRepository';
import { useAccount } from '../useAccount';
import { useSessionQuery } from '../useSessionQuery';
import { useToday } from '../useToday';
import type { StatisticsPeriod } from './statisticsPeriod';
import {
  readStatisticsReport,
  type StatisticsReport,
} from './statisticsReport';

/** Works offline; undefined while loading. */
export function useStatistics(
  period: StatisticsPeriod,
): StatisticsReport | undefined {
  const today = useToday();
  const counterTotalsByDate = useStore(
    useAccount().counter,
    state => state.totalsByDate,
  );
  return useSessionQuery(
    useCallback(
      ({ index }: SessionRepository) =>
        readStatisticsReport(index, counterTotalsByDate, period, today),
      [counterTotalsByDate, period, today],
    ),
  );
}
