import type { KeyValueStorage } from '../../../src/services/device/types';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  isReadable = true;
  isWritable = true;

  async getItem(key: string) {
    if (!this.isReadable) {
      throw new Error(`key=${key} cannot be read`);
    }
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (!this.isWritable) {
      throw new Error(`key=${key} cannot be written`);
    }
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }

  /** Returns all stored values as one searchable string. */
  joinValues(): string {
    return [...this.items.values()].join('\n');
  }
}
