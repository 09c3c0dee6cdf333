import { z } from 'zod';
import type { ApiClient } from '../api/apiClient';
import { sumBy } from '../archery/arithmetic';
import {
  COUNTER_BATCH_SIZE,
  counterDaySchema,
  counterTapSchema,
  syncCounter,
  type CounterDay,
  type CounterTap,
} from '../contract/counter';
import type { Collection, LocalDatabase } from './localDatabase';

const SNAPSHOT_RECORD_ID = 'current';

/** The server's totals as of `cursor`. */
const snapshotSchema = z.object({
  cursor: z.number(),
  totalsByDate: z.record(z.string(), z.number()),
});
type CounterSnapshot = z.infer<typeof snapshotSchema>;

export interface CounterTotals {
  /** Arrows counted on each local date (YYYY-MM-DD), on all of the account's devices. */
  totalsByDate: Record<string, number>;
  unsyncedCount: number;
}

/** The server's daily totals, and this device's changes that they do not include yet. */
export class CounterRepository {
  private readonly snapshotRecords: Collection<CounterSnapshot>;
  private readonly tapRecords: Collection<CounterTap>;
  private readonly restoredDayRecords: Collection<CounterDay>;
  private snapshot: CounterSnapshot = { cursor: 0, totalsByDate: {} };
  private taps: CounterTap[] = [];
  private readonly restoredDaysByDate = new Map<string, CounterDay>();

  static async open(database: LocalDatabase): Promise<CounterRepository> {
    const repository = new CounterRepository(database);
    await repository.loadRecords();
    return repository;
  }

  private constructor(database: LocalDatabase) {
    this.snapshotRecords = database.getCollection(
      'counterSnapshot',
      snapshotSchema,
    );
    this.tapRecords = database.getCollection('counterTap', counterTapSchema);
    this.restoredDayRecords = database.getCollection(
      'counterRestoredDay',
      counterDaySchema,
    );
  }

  getTotals(): CounterTotals {
    const totalsByDate = { ...this.snapshot.totalsByDate };
    for (const { date, arrowCount } of this.restoredDaysByDate.values()) {
      totalsByDate[date] = Math.max(totalsByDate[date] ?? 0, arrowCount);
    }
    for (const { date, arrowCount } of this.taps) {
      totalsByDate[date] = (totalsByDate[date] ?? 0) + arrowCount;
    }
    return { totalsByDate, unsyncedCount: this.countUnsynced() };
  }

  addTap(tap: CounterTap): void {
    this.taps.push(tap);
    this.tapRecords.set(tap.id, tap);
  }

  restoreDay({ date, arrowCount }: CounterDay): void {
    // The server adds the unsent taps afterwards, and a backup of this device already counts them.
    const unsentCount = sumBy(
      this.taps.filter(tap => tap.date === date),
      tap => tap.arrowCount,
    );
    const day = { date, arrowCount: arrowCount - unsentCount };
    const knownCount =
      this.restoredDaysByDate.get(date)?.arrowCount ??
      this.snapshot.totalsByDate[date] ??
      0;
    if (day.arrowCount > knownCount) {
      this.restoredDaysByDate.set(date, day);
      this.restoredDayRecords.set(date, day);
    }
  }

  /** Pushes and pulls until nothing is left. Calls must not overlap. */
  async syncTotals(
    api: ApiClient,
    onChange: (totals: CounterTotals) => void,
  ): Promise<void> {
    let hasMore = true;
    while (hasMore || this.countUnsynced() > 0) {
      const body = {
        cursor: this.snapshot.cursor,
        restoredDays: [...this.restoredDaysByDate.values()].slice(
          0,
          COUNTER_BATCH_SIZE,
        ),
        // Taps wait until every restored day is on its way.
        taps:
          this.restoredDaysByDate.size > COUNTER_BATCH_SIZE
            ? []
            : this.taps.slice(0, COUNTER_BATCH_SIZE),
      };
      const response = await api.call(syncCounter, { body });
      hasMore = response.hasMore;
      // One batch replaces the sent changes with totals that include them.
      this.removeSentChanges(body.taps, body.restoredDays);
      if (response.days.length > 0) {
        this.saveSnapshot(response.cursor, response.days);
        onChange(this.getTotals());
      }
    }
  }

  private countUnsynced(): number {
    return this.taps.length + this.restoredDaysByDate.size;
  }

  private async loadRecords(): Promise<void> {
    const { snapshotRecords, tapRecords, restoredDayRecords } = this;
    this.snapshot =
      (await snapshotRecords.read(SNAPSHOT_RECORD_ID)) ?? this.snapshot;
    this.taps = await tapRecords.readAll();
    for (const day of await restoredDayRecords.readAll()) {
      this.restoredDaysByDate.set(day.date, day);
    }
  }

  private removeSentChanges(
    taps: CounterTap[],
    restoredDays: CounterDay[],
  ): void {
    this.taps = this.taps.slice(taps.length);
    taps.forEach(tap => this.tapRecords.remove(tap.id));
    for (const day of restoredDays) {
      if (this.restoredDaysByDate.get(day.date) === day) {
        this.restoredDaysByDate.delete(day.date);
        this.restoredDayRecords.remove(day.date);
      }
    }
  }

  private saveSnapshot(cursor: number, days: CounterDay[]): void {
    const changedTotals = Object.fromEntries(
      days.map(day => [day.date, day.arrowCount]),
    );
    this.snapshot = {
      cursor,
      totalsByDate: { ...this.snapshot.totalsByDate, ...changedTotals },
    };
    this.snapshotRecords.set(SNAPSHOT_RECORD_ID, this.snapshot);
  }
}
