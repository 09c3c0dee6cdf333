import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ApiClient, RequestParts } from '../api/apiClient';
import { isInternalError, isPermanentError } from '../api/apiError';
import type { ErrorDetail } from '../contract/common';
import type { HttpMethod, Route, RouteInput } from '../contract/route';
import type { TranslationKey } from '../i18n/i18n';
import type { Collection, LocalDatabase } from './localDatabase';

export interface OutboxWrite {
  /** Sent as the Idempotency-Key header. */
  id: string;
  sequence: number;
  method: HttpMethod;
  path: string;
  input: RequestParts;
  /** Names the write to the user if the server rejects it. */
  labelKey: TranslationKey;
  rejection: ErrorDetail | null;
}

interface OutboxState {
  /** Oldest first. */
  writes: OutboxWrite[];
  /** The latest writes that the server accepted, which a cached response may not include yet. */
  acknowledgments: { write: OutboxWrite; receivedAtMs: number }[];
}

type AcknowledgmentListener = (write: OutboxWrite) => void;

/** About a minute of retries with the sync loop's backoff. */
const MAX_INTERNAL_ERROR_COUNT = 8;
const MAX_ACKNOWLEDGMENT_COUNT = 1_000;

const jsonResponseSchema = z.looseObject({});

/** Undefined unless `write` goes to `route`. */
export function findInput<R extends Route>(
  write: OutboxWrite,
  route: R,
): RouteInput<R> | undefined {
  return write.method === route.method && write.path === route.path
    ? (write.input as RouteInput<R>)
    : undefined;
}

/** Inputs of the writes to `route` that the server has not rejected, oldest first. */
export function selectInputs<R extends Route>(
  writes: OutboxWrite[],
  route: R,
): RouteInput<R>[] {
  return writes
    .filter(write => write.rejection === null)
    .map(write => findInput(write, route))
    .filter(input => input !== undefined);
}

/** A stored FIFO queue of requests. Sessions have their own entries; see SessionRepository. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({
    writes: [],
    acknowledgments: [],
  }));
  private readonly records: Collection<OutboxWrite>;
  private readonly listeners = new Set<AcknowledgmentListener>();
  private readonly internalErrorCounts = new WeakMap<OutboxWrite, number>();

  static async open(database: LocalDatabase): Promise<Outbox> {
    const records = database.getCollection<OutboxWrite>('outbox');
    const writes = (await records.readAll()).sort(
      (first, second) => first.sequence - second.sequence,
    );
    return new Outbox(records, writes);
  }

  private constructor(records: Collection<OutboxWrite>, writes: OutboxWrite[]) {
    this.records = records;
    this.store.setState({ writes });
  }

  /** Stored in the same batch as the caller's other synchronous changes. */
  enqueueWrite<R extends Route>(
    route: R,
    input: RouteInput<R>,
    labelKey: TranslationKey,
  ): void {
    const { writes } = this.store.getState();
    const write: OutboxWrite = {
      id: createUuid(),
      sequence: (writes.at(-1)?.sequence ?? 0) + 1,
      method: route.method,
      path: route.path,
      input,
      labelKey,
      rejection: null,
    };
    this.records.set(write.id, write);
    this.store.setState({ writes: [...writes, write] });
  }

  listPendingInputs<R extends Route>(route: R): RouteInput<R>[] {
    return selectInputs(this.store.getState().writes, route);
  }

  /** `listener` runs in the batch that removes the acknowledged write. Returns the unsubscribe function. */
  addAcknowledgmentListener(listener: AcknowledgmentListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  retryWrite(id: string): void {
    this.setRejection(id, null);
  }

  removeWrite(id: string): void {
    this.records.remove(id);
    this.store.setState(({ writes }) => ({
      writes: writes.filter(write => write.id !== id),
    }));
  }

  /**
   * Sends in order. A transient failure throws. A write that the server refuses,
   * or repeatedly fails on, is kept as rejected and skipped.
   */
  async sendPendingWrites(api: ApiClient): Promise<void> {
    for (
      let write = this.findNextWrite();
      write;
      write = this.findNextWrite()
    ) {
      await this.sendWrite(api, write);
    }
  }

  private findNextWrite(): OutboxWrite | undefined {
    return this.store.getState().writes.find(write => write.rejection === null);
  }

  private async sendWrite(api: ApiClient, write: OutboxWrite): Promise<void> {
    const { id, method, path, input, labelKey } = write;
    try {
      const route = {
        method,
        path,
        summary: labelKey,
        response: jsonResponseSchema,
      };
      await api.call(route, input, { headers: { 'Idempotency-Key': id } });
    } catch (error) {
      if (
        isPermanentError(error) ||
        (isInternalError(error) &&
          this.countInternalError(write) >= MAX_INTERNAL_ERROR_COUNT)
      ) {
        this.setRejection(id, error.detail);
        return;
      }
      throw error;
    }
    this.listeners.forEach(listener => listener(write));
    this.removeWrite(id);
    this.store.setState(({ acknowledgments }) => ({
      acknowledgments: [
        ...acknowledgments,
        { write, receivedAtMs: Date.now() },
      ].slice(-MAX_ACKNOWLEDGMENT_COUNT),
    }));
  }

  /** Returns the count including this error. */
  private countInternalError(write: OutboxWrite): number {
    const count = (this.internalErrorCounts.get(write) ?? 0) + 1;
    this.internalErrorCounts.set(write, count);
    return count;
  }

  private setRejection(id: string, rejection: ErrorDetail | null): void {
    const { writes } = this.store.getState();
    const write = writes.find(candidate => candidate.id === id);
    if (write) {
      const updatedWrite = { ...write, rejection };
      this.records.set(id, updatedWrite);
      this.store.setState({
        writes: writes.map(other => (other === write ? updatedWrite : other)),
      });
    }
  }
}
