import { Mutex } from 'es-toolkit';

import type { UserStorage } from '@/infrastructure/storage/UserStorage';

/** Android cannot read back an AsyncStorage row of over 2 MB, and a character takes up to 3 bytes. */
export const MAX_ROW_LENGTH = 600_000;

/** Stands in the row of a record that is stored in parts. */
interface PartList {
  partKeys: string[];
}

/** JSON records of any size. If the app ends during a write, the previous record stays whole. */
export class LargeRecordStorage<Value extends object> {
  private readonly mutex = new Mutex();
  /** Holds undefined for a record that waits for its removal. */
  private readonly pendingValues = new Map<string, Value | undefined>();
  private readonly partKeysById = new Map<string, string[]>();
  private readonly partKeyPrefix: string;

  constructor(
    private readonly storage: UserStorage,
    private readonly keyPrefix: string,
  ) {
    this.partKeyPrefix = `parts/${keyPrefix}`;
  }

  /** Call it once, before any write. It also removes the parts of interrupted writes. */
  async loadRecords(): Promise<Map<string, Value>> {
    const records = new Map<string, Value>();
    for (const [key, text] of await this.storage.listEntries(this.keyPrefix)) {
      const id = key.slice(this.keyPrefix.length);
      const row = JSON.parse(text) as Value | PartList;
      if ('partKeys' in row) this.partKeysById.set(id, row.partKeys);
      records.set(id, 'partKeys' in row ? await this.readParts(row.partKeys) : row);
    }
    const usedKeys = [...this.partKeysById.values()].flat();
    const storedKeys = await this.storage.listKeys(this.partKeyPrefix);
    await this.removeRows(storedKeys.filter((key) => !usedKeys.includes(key)));
    return records;
  }

  /** Undefined removes the record. Of the values that arrive during a write, the last is stored. */
  async setRecord(id: string, value: Value | undefined): Promise<void> {
    this.pendingValues.set(id, value);
    await this.mutex.acquire();
    try {
      const newestValue = this.pendingValues.get(id);
      if (this.pendingValues.delete(id)) await this.writeRecord(id, newestValue);
    } finally {
      this.mutex.release();
    }
  }

  private async writeRecord(id: string, value: Value | undefined): Promise<void> {
    const key = this.keyPrefix + id;
    const text = value && JSON.stringify(value);
    const previousPartKeys = this.partKeysById.get(id) ?? [];
    let partKeys: string[] = [];
    if (text === undefined) {
      await this.storage.removeItem(key);
    } else if (text.length <= MAX_ROW_LENGTH) {
      await this.storage.setItem(key, text);
    } else {
      // Two sets of keys alternate, so that no write touches the parts of the stored record.
      const setName = previousPartKeys[0]?.endsWith('/a0') ? 'b' : 'a';
      partKeys = await this.writeParts(`${this.partKeyPrefix}${id}/${setName}`, text);
      await this.storage.setItem(key, JSON.stringify({ partKeys } satisfies PartList));
    }
    this.partKeysById.set(id, partKeys);
    await this.removeRows(previousPartKeys);
  }

  private async writeParts(keyPrefix: string, text: string): Promise<string[]> {
    const partKeys: string[] = [];
    for (const [index, part] of splitText(text).entries()) {
      partKeys.push(keyPrefix + index);
      await this.storage.setItem(keyPrefix + index, part);
    }
    return partKeys;
  }

  private async readParts(partKeys: string[]): Promise<Value> {
    const parts = await Promise.all(partKeys.map((key) => this.storage.getItem(key)));
    return JSON.parse(parts.join('')) as Value;
  }

  private async removeRows(keys: string[]): Promise<void> {
    await Promise.all(keys.map((key) => this.storage.removeItem(key)));
  }
}

/** Keeps surrogate pairs together, because a half does not survive its conversion to UTF-8. */
function splitText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + MAX_ROW_LENGTH;
    if (/[\ud800-\udbff]/.test(text.charAt(end - 1))) end -= 1;
    parts.push(text.slice(start, end));
  }
  return parts;
}
