import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { CounterDay } from '../../contract/counter';
import { toCalendarDate } from '../../i18n/formatters';
import { useAccount } from '../useAccount';
import { useToday } from '../useToday';

const WEEK_LENGTH = 7;

interface CounterFlow {
  todayTotal: number;
  /** The last seven days, ending today. */
  week: CounterDay[];
  /** The arrows that undo takes back; null when this device has no tap of today left. */
  undoableCount: number | null;
  hasUnsyncedTaps: boolean;
  addArrows(arrowCount: number): void;
  undoLastTap(): void;
}

function listWeek(
  totalsByDate: Record<string, number>,
  today: string,
): CounterDay[] {
  return Array.from({ length: WEEK_LENGTH }, (_, index) => {
    const date = toCalendarDate(
      subDays(parseISO(today), WEEK_LENGTH - 1 - index),
    );
    return { date, arrowCount: totalsByDate[date] ?? 0 };
  });
}

export function useTodayArrowCount(): number {
  const today = useToday();
  return useStore(
    useAccount().counter,
    state => state.totalsByDate[today] ?? 0,
  );
}

export function useCounter(): CounterFlow {
  const today = useToday();
  const {
    totalsByDate,
    lastTap,
    unsyncedCount,
    addArrows,
    undoLastTap,
    refreshTotals,
  } = useStore(useAccount().counter);

  useEffect(() => {
    void refreshTotals();
  }, [refreshTotals]);

  const week = useMemo(
    () => listWeek(totalsByDate, today),
    [totalsByDate, today],
  );
  return {
    todayTotal: totalsByDate[today] ?? 0,
    week,
    undoableCount: lastTap?.date === today ? lastTap.arrowCount : null,
    hasUnsyncedTaps: unsyncedCount > 0,
    addArrows,
    undoLastTap,
  };
}
