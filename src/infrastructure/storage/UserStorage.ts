import type { FileStore } from './FileStore';
import type { KeyValueStore } from './KeyValueStore';

/** `cache` is removed when a session ends. `unsent` stays until its user has sent it. */
type StorageArea = 'cache' | 'unsent';

/** The keys and file paths of one user in one storage area. */
export class UserStorage {
  private readonly prefix: string;

  constructor(
    private readonly store: KeyValueStore,
    area: StorageArea,
    userId: string,
    /** Once it is aborted, writes are dropped, so a late response cannot refill a cleared area. */
    private readonly writeSignal?: AbortSignal,
  ) {
    this.prefix = `${area}/${userId}/`;
  }

  /** Returns the `FileStore` path of one of this user's files or directories. */
  resolvePath(relativePath: string): string {
    return this.prefix + relativePath;
  }

  getItem(key: string): Promise<string | null> {
    return this.store.getItem(this.prefix + key);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!this.writeSignal?.aborted) {
      await this.store.setItem(this.prefix + key, value);
    }
  }

  removeItem(key: string): Promise<void> {
    return this.store.removeItem(this.prefix + key);
  }

  async listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await findKeys(this.store, this.prefix + keyPrefix);
    return keys.map((key) => key.slice(this.prefix.length));
  }

  async listEntries(keyPrefix: string): Promise<[key: string, value: string][]> {
    const entries = await this.store.multiGet(await findKeys(this.store, this.prefix + keyPrefix));
    return entries.flatMap(([key, value]) =>
      value === null ? [] : [[key.slice(this.prefix.length), value]],
    );
  }
}

async function findKeys(store: KeyValueStore, prefix: string): Promise<string[]> {
  const keys = await store.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** Removes the cached lists and the downloads of every user. */
export async function clearCacheArea(store: KeyValueStore, fileStore: FileStore): Promise<void> {
  await store.multiRemove(await findKeys(store, 'cache/'));
  await fileStore.removeDirectory('cache');
  await fileStore.clearTemporaryFiles();
}
