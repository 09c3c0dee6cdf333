import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/storage';

/** Records of one type, each stored as JSON under the key `<collection name>:<id>`. */
export interface Collection<Value> {
  listIds(): string[];
  getCount(): number;
  /** Also true for a corrupt record. */
  has(id: string): boolean;
  /** True from a read that could not parse the record until its next change. */
  isCorrupt(id: string): boolean;
  /** Null for a missing or corrupt record. */
  read(id: string): Promise<Value | null>;
  readMany(ids: string[]): Promise<(Value | null)[]>;
  /** Omits corrupt records. */
  readAll(): Promise<Value[]>;
  set(id: string, value: Value): void;
  remove(id: string): void;
}

/** AsyncStorage cannot set and remove in one batch, so a removal is first stored as this value. */
const REMOVED_JSON = 'null';

function parseRecord<Value>(
  json: string,
  schema?: z.ZodType<Value>,
): Value | null {
  try {
    const value: unknown = JSON.parse(json);
    return schema ? schema.parse(value) : (value as Value);
  } catch {
    return null;
  }
}

/**
 * One account's storage. Changes are readable at once, and all changes made in one
 * synchronous block are stored in one atomic batch. A batch that fails stays in
 * memory and joins the next one.
 */
export class LocalDatabase {
  readonly status = createStore(() => ({ hasWriteError: false }));
  private readonly storage: KeyValueStorage;
  private readonly idsByCollection = new Map<string, Set<string>>();
  /** A null value is a removal. */
  private readonly unsavedValues = new Map<string, unknown>();
  private readonly corruptKeys = new Set<string>();
  private lastOperation: Promise<unknown> = Promise.resolve();
  private nextFlush: Promise<void> | null = null;
  private isClosed = false;

  /** `predecessor` is a closed database on the same storage; the changes that it could not store are taken over. */
  static async open(
    storage: KeyValueStorage,
    predecessor?: LocalDatabase,
  ): Promise<LocalDatabase> {
    const unsavedValues = new Map(predecessor?.unsavedValues);
    const keys = [...(await storage.getAllKeys()), ...unsavedValues.keys()];
    const database = new LocalDatabase(
      storage,
      keys.filter(key => unsavedValues.get(key) !== null),
    );
    unsavedValues.forEach((value, key) => database.stageChange(key, value));
    return database;
  }

  private constructor(storage: KeyValueStorage, keys: string[]) {
    this.storage = storage;
    for (const key of keys) {
      const separatorIndex = key.indexOf(':');
      this.getIds(key.slice(0, separatorIndex)).add(
        key.slice(separatorIndex + 1),
      );
    }
  }

  /** With a `schema`, a record that does not match it reads as corrupt. */
  getCollection<Value>(
    name: string,
    schema?: z.ZodType<Value>,
  ): Collection<Value> {
    const ids = this.getIds(name);
    return {
      listIds: () => [...ids],
      getCount: () => ids.size,
      has: id => ids.has(id),
      isCorrupt: id => this.corruptKeys.has(`${name}:${id}`),
      read: async id => (await this.readRecords(name, [id], schema))[0] ?? null,
      readMany: recordIds => this.readRecords(name, recordIds, schema),
      readAll: async () => {
        const values = await this.readRecords(name, [...ids], schema);
        return values.filter(value => value !== null);
      },
      set: (id, value) => {
        ids.add(id);
        this.stageChange(`${name}:${id}`, value);
      },
      remove: id => this.removeRecord(name, id),
    };
  }

  /** Resolves when every change made so far is stored; rejects if the storage refuses. */
  flush(): Promise<void> {
    this.nextFlush ??= this.enqueueOperation(() => {
      this.nextFlush = null;
      return this.writeBatch();
    });
    return this.nextFlush;
  }

  /** Stores the remaining changes and ignores later ones, such as those from a response that arrives after sign-out. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.flush();
  }

  private getIds(name: string): Set<string> {
    const ids = this.idsByCollection.get(name) ?? new Set<string>();
    this.idsByCollection.set(name, ids);
    return ids;
  }

  private removeRecord(name: string, id: string): void {
    if (this.getIds(name).delete(id)) {
      this.stageChange(`${name}:${id}`, null);
    }
  }

  private stageChange(key: string, value: unknown): void {
    if (this.isClosed) {
      return;
    }
    this.unsavedValues.set(key, value);
    this.corruptKeys.delete(key);
    // A failure is reported through `status`.
    void this.flush();
  }

  /** Serializes storage access, so that a read never overlaps a write. */
  private enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private readRecords<Value>(
    name: string,
    ids: string[],
    schema?: z.ZodType<Value>,
  ): Promise<(Value | null)[]> {
    return this.enqueueOperation(async () => {
      const jsonByKey = await this.storage.getMany(
        ids.map(id => `${name}:${id}`),
      );
      return ids.map(id => {
        const key = `${name}:${id}`;
        if (this.unsavedValues.has(key)) {
          return this.unsavedValues.get(key) as Value | null;
        }
        const json = jsonByKey[key] ?? REMOVED_JSON;
        if (json === REMOVED_JSON) {
          // Completes a removal that a process kill interrupted.
          this.removeRecord(name, id);
          return null;
        }
        const value = parseRecord(json, schema);
        if (value === null) {
          this.corruptKeys.add(key);
        }
        return value;
      });
    });
  }

  private async writeBatch(): Promise<void> {
    const batch = [...this.unsavedValues];
    if (batch.length === 0) {
      return;
    }
    const removedKeys = batch
      .filter(([, value]) => value === null)
      .map(([key]) => key);
    try {
      await this.storage.setMany(
        Object.fromEntries(
          batch.map(([key, value]) => [key, JSON.stringify(value)]),
        ),
      );
      if (removedKeys.length > 0) {
        await this.storage.removeMany(removedKeys);
      }
    } catch (error) {
      this.status.setState({ hasWriteError: true });
      throw error;
    }
    for (const [key, value] of batch) {
      if (this.unsavedValues.get(key) === value) {
        this.unsavedValues.delete(key);
      }
    }
    this.status.setState({ hasWriteError: false });
  }
}
