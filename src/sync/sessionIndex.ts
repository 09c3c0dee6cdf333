import { findFirstInteger } from '../archery/binarySearch';
import type { Session, SessionOrigin } from '../archery/session';
import {
  summarizeSession,
  type SessionSummary,
} from '../archery/sessionSummary';
import type { Collection, LocalDatabase } from './localDatabase';
import { StatisticsCache } from './statisticsCache';

export interface SessionIndexEntry {
  id: string;
  shotDate: string;
  startedAt: string;
  origin: SessionOrigin;
}

function buildSummaryKey({
  shotDate,
  startedAt,
  id,
  origin,
}: SessionIndexEntry): string {
  return `${shotDate}_${startedAt}_${id}_${origin}`;
}

function parseSummaryKey(key: string): SessionIndexEntry {
  const [shotDate = '', startedAt = '', id = '', origin] = key.split('_');
  return { id, shotDate, startedAt, origin: origin as SessionOrigin };
}

/** Session summaries under keys that hold their dates, so that a page or date range reads only its own records. */
export class SessionIndex {
  readonly statistics: StatisticsCache;
  private readonly summaries: Collection<SessionSummary>;
  private readonly sessions: Collection<Session>;
  private readonly entriesById: Map<string, SessionIndexEntry>;
  private sortedEntries: SessionIndexEntry[] | null = null;

  constructor(database: LocalDatabase, sessions: Collection<Session>) {
    this.summaries = database.getCollection('summary');
    this.sessions = sessions;
    this.statistics = new StatisticsCache(database, this);
    this.entriesById = new Map(
      this.listEntries().map(entry => [entry.id, entry]),
    );
  }

  /** Newest first. */
  listEntries(): readonly SessionIndexEntry[] {
    this.sortedEntries ??= this.summaries
      .listIds()
      .sort()
      .reverse()
      .map(parseSummaryKey);
    return this.sortedEntries;
  }

  /** A host's card and its guests' cards share their `startedAt`. */
  listIdsStartedAt(startedAt: string): string[] {
    return this.listEntries()
      .filter(entry => entry.startedAt === startedAt)
      .map(entry => entry.id);
  }

  /** The entries whose `shotDate` starts with `period`, newest first. */
  listPeriodEntries(period: string): SessionIndexEntry[] {
    const entries = this.listEntries();
    const getEntryPeriod = (index: number): string =>
      entries[index]?.shotDate.slice(0, period.length) ?? '';
    return entries.slice(
      findFirstInteger(
        0,
        entries.length,
        index => getEntryPeriod(index) <= period,
      ),
      findFirstInteger(
        0,
        entries.length,
        index => getEntryPeriod(index) < period,
      ),
    );
  }

  async readSummaries(
    entries: readonly SessionIndexEntry[],
  ): Promise<SessionSummary[]> {
    const stored = await this.summaries.readMany(entries.map(buildSummaryKey));
    const summaries = await Promise.all(
      entries.map(
        (entry, index) => stored[index] ?? this.recomputeSummary(entry),
      ),
    );
    return summaries.filter(summary => summary !== null);
  }

  async readSummary(id: string): Promise<SessionSummary | null> {
    const entry = this.entriesById.get(id);
    return entry ? this.summaries.read(buildSummaryKey(entry)) : null;
  }

  /** A null `session` removes the entry. */
  updateEntry(id: string, session: Session | null): void {
    const previousEntry = this.entriesById.get(id);
    const previousKey = previousEntry ? buildSummaryKey(previousEntry) : null;
    const key = session ? buildSummaryKey(session) : null;
    if (previousEntry) {
      this.statistics.invalidateDate(previousEntry.shotDate);
    }
    if (key !== previousKey) {
      this.sortedEntries = null;
      this.entriesById.delete(id);
      if (previousKey) {
        this.summaries.remove(previousKey);
      }
    }
    if (session && key) {
      this.entriesById.set(id, parseSummaryKey(key));
      this.summaries.set(key, summarizeSession(session));
      this.statistics.invalidateDate(session.shotDate);
    }
  }

  /** Replaces a corrupt summary. */
  private async recomputeSummary(
    entry: SessionIndexEntry,
  ): Promise<SessionSummary | null> {
    if (!this.summaries.isCorrupt(buildSummaryKey(entry))) {
      return null;
    }
    const session = await this.sessions.read(entry.id);
    return session && summarizeSession(session);
  }
}
