import type { AuthorizationResult } from '@/infrastructure/device/services';

/** The result of signing in with one of the fake directory's fixed codes. */
export function grantTestCode(code: string): AuthorizationResult {
  const redirectUri = 'ranzen://auth/callback';
  return { type: 'granted', grant: { code, codeVerifier: code, nonce: code, redirectUri } };
}
