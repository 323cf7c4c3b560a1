import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UserStorage } from './UserStorage';

/** An observable map of JSON records, stored as one row each so that no row grows too large. */
export class RecordStore<Value> {
  readonly store: StoreApi<ReadonlyMap<string, Value>> = createStore<ReadonlyMap<string, Value>>(
    () => new Map(),
  );

  constructor(
    private readonly storage: UserStorage,
    private readonly keyPrefix: string,
  ) {}

  async load(): Promise<void> {
    const entries = await this.storage.listEntries(this.keyPrefix);
    const records = entries.map(
      ([key, text]) => [key.slice(this.keyPrefix.length), JSON.parse(text) as Value] as const,
    );
    this.store.setState(new Map(records), true);
  }

  get(id: string): Value | undefined {
    return this.store.getState().get(id);
  }

  getIds(): string[] {
    return [...this.store.getState().keys()];
  }

  getAll(): Value[] {
    return [...this.store.getState().values()];
  }

  async set(id: string, value: Value): Promise<void> {
    const text = JSON.stringify(value);
    if (text === JSON.stringify(this.get(id))) return;
    this.store.setState((records) => new Map(records).set(id, value), true);
    await this.storage.setItem(this.keyPrefix + id, text);
  }

  async delete(id: string): Promise<void> {
    const records = new Map(this.store.getState());
    if (!records.delete(id)) return;
    this.store.setState(records, true);
    await this.storage.removeItem(this.keyPrefix + id);
  }
}
