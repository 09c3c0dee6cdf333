import type { KeyValueStorage } from '../src/services/storage';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** Makes every write fail. */
  isFull = false;

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  setItem(key: string, value: string) {
    return this.setMany({ [key]: value });
  }

  removeItem(key: string) {
    return this.removeMany([key]);
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>) {
    if (this.isFull) {
      throw new Error('database or disk is full');
    }
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async clear() {
    this.values.clear();
  }
}
