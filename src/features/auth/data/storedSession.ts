import type { User } from '@/infrastructure/api/generated/schema';
import type { AppServices } from '@/infrastructure/device/services';
import { clearCacheArea, UserStorage } from '@/infrastructure/storage/UserStorage';

const CREDENTIALS_KEY = 'session';
const USER_KEY = 'user';
export const LAST_ACTIVITY_KEY = 'lastActiveAt';

export interface StoredSession {
  token: string;
  user: User;
  isTrustedDevice: boolean;
  lastActiveAt: number;
}

/** One record, so that no crash can pair a token with another user's storage. */
interface StoredCredentials {
  token: string;
  userId: string;
  isTrustedDevice: boolean;
}

export async function saveSession(services: AppServices, session: StoredSession): Promise<void> {
  const { token, user, isTrustedDevice, lastActiveAt } = session;
  const storage = new UserStorage(services.keyValueStore, 'cache', user.id);
  await storage.setItem(USER_KEY, JSON.stringify(user));
  await storage.setItem(LAST_ACTIVITY_KEY, String(lastActiveAt));
  const credentials: StoredCredentials = { token, userId: user.id, isTrustedDevice };
  await services.secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export async function loadSession(services: AppServices): Promise<StoredSession | null> {
  const credentials = await services.secureStore.getItem(CREDENTIALS_KEY);
  if (!credentials) return null;
  const { token, userId, isTrustedDevice }: StoredCredentials = JSON.parse(credentials);
  const storage = new UserStorage(services.keyValueStore, 'cache', userId);
  const user = await storage.getItem(USER_KEY);
  // The iOS keychain outlives an uninstall, and the app's other storage does not.
  if (!user) return null;
  const lastActiveAt = Number(await storage.getItem(LAST_ACTIVITY_KEY));
  return { token, user: JSON.parse(user), isTrustedDevice, lastActiveAt };
}

/** Removes the token, cached lists and downloads. Unsent work stays for its user's next sign-in. */
export async function removeSession(services: AppServices): Promise<void> {
  await services.secureStore.removeItem(CREDENTIALS_KEY);
  await clearCacheArea(services.keyValueStore, services.fileStore);
}
