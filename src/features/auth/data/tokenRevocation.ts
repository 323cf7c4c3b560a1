import { ApiConnection } from '@/infrastructure/api/ApiConnection';
import { hasErrorCode } from '@/infrastructure/api/ApiError';
import type { AppServices } from '@/infrastructure/device/services';

const ENDED_TOKEN_KEY = 'endedSessionToken';

/** Keeps the token of a session that ended on the device until the server has ended it too. */
export function saveEndedToken(services: AppServices, token: string): Promise<void> {
  return services.secureStore.setItem(ENDED_TOKEN_KEY, token);
}

export async function revokeEndedToken(services: AppServices): Promise<void> {
  const token = await services.secureStore.getItem(ENDED_TOKEN_KEY);
  if (!token) return;
  try {
    const headers = { Authorization: `Bearer ${token}` };
    await new ApiConnection(services).client.POST('/auth/logout', { headers });
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated', 'account_disabled')) throw error;
  }
  await services.secureStore.removeItem(ENDED_TOKEN_KEY);
}
