import { useAppearanceStore } from '../theme/appearanceStore';
import type { KeyValueStore } from './KeyValueStore';

const APPEARANCE_KEY = 'appearance';

/** Restores the device's language and theme, then stores each change until `signal` aborts. */
export async function persistAppearance(store: KeyValueStore, signal: AbortSignal): Promise<true> {
  const storedAppearance = await store.getItem(APPEARANCE_KEY);
  if (storedAppearance) useAppearanceStore.setState(JSON.parse(storedAppearance));
  const unsubscribe = useAppearanceStore.subscribe(
    (appearance) => void store.setItem(APPEARANCE_KEY, JSON.stringify(appearance)),
  );
  signal.addEventListener('abort', unsubscribe);
  return true;
}
