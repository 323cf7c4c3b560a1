import { AuthRequest, makeRedirectUri, Prompt } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';

import type { AuthorizationRequest, AuthorizationResult } from '../services';

/** Runs the OpenID Connect code flow with PKCE in the system's browser. */
export async function requestAuthorization({
  authorizationEndpoint,
  clientId,
  scopes,
}: AuthorizationRequest): Promise<AuthorizationResult> {
  const nonce = randomUUID();
  const redirectUri = makeRedirectUri({ native: 'ranzen://auth/callback', path: 'auth/callback' });
  const request = new AuthRequest({
    clientId,
    scopes,
    redirectUri,
    extraParams: { nonce },
    // On a shared device the browser may still hold the previous user's directory session.
    prompt: Prompt.Login,
  });
  const result = await request.promptAsync(
    { authorizationEndpoint },
    { preferEphemeralSession: true },
  );
  if (result.type !== 'success' && result.type !== 'error') {
    return { type: 'cancelled' };
  }
  const { code } = result.params;
  if (result.error || !code || !request.codeVerifier) {
    return { type: 'denied', errorCode: result.error?.code ?? 'invalid_response' };
  }
  return {
    type: 'granted',
    grant: { code, codeVerifier: request.codeVerifier, nonce, redirectUri },
  };
}
