import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { unwrapResponse, useApi } from '@/infrastructure/api/client';
import type { AuthConfig } from '@/infrastructure/api/generated/schema';
import { useServices } from '@/infrastructure/device/services';

import { useSessionManager } from './SessionProvider';

/** The user directory has answered the authorization request with an OAuth error. */
export class AuthorizationDeniedError extends Error {
  constructor(readonly code: string) {
    super(`The user directory denied the authorization with error=${code}`);
  }
}

export function useAuthConfigQuery(): UseQueryResult<AuthConfig> {
  const api = useApi();
  return useQuery({
    queryKey: ['authConfig'],
    queryFn: () => unwrapResponse(api.GET('/auth/config')),
  });
}

export function useSignInMutation(): UseMutationResult<void, Error, { isTrustedDevice: boolean }> {
  const api = useApi();
  const { device, requestAuthorization } = useServices();
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: async ({ isTrustedDevice }) => {
      // Requested anew, so that the browser opens only if the server can be reached.
      const config = await unwrapResponse(api.GET('/auth/config'));
      const authorization = await requestAuthorization(config);
      if (authorization.type === 'cancelled') return;
      if (authorization.type === 'denied') {
        throw new AuthorizationDeniedError(authorization.errorCode);
      }
      const body = { ...authorization.grant, isTrustedDevice, deviceName: device.name };
      const { token, user } = await unwrapResponse(api.POST('/auth/callback', { body }));
      await sessionManager.startSession({ token, user, isTrustedDevice });
    },
  });
}
