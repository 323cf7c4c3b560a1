import { isConnectionError } from '@/infrastructure/api/ApiError';

export interface BatchResult<Item> {
  succeeded: Item[];
  failed: Item[];
  /** The last failure. */
  error?: unknown;
}

/** Writes the items in order. A refusal skips one item; a lost connection fails all the rest. */
export async function runBatch<Item>(
  items: readonly Item[],
  writeItem: (item: Item) => Promise<unknown>,
): Promise<BatchResult<Item>> {
  const result: BatchResult<Item> = { succeeded: [], failed: [] };
  for (const item of items) {
    if (isConnectionError(result.error)) {
      result.failed.push(item);
      continue;
    }
    try {
      await writeItem(item);
      result.succeeded.push(item);
    } catch (error) {
      result.failed.push(item);
      result.error = error;
    }
  }
  return result;
}
