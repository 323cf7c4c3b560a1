import { omit } from 'es-toolkit';

import { FakeApiError, type FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';

export function registerAuthHandlers(server: FakeServer, state: FakeState): void {
  server.handle('get', '/health', () => ({ status: 'ok' as const }));

  server.handle('get', '/auth/config', () => ({
    authorizationEndpoint: 'https://directory.invalid/authorize',
    clientId: 'ranzen',
    scopes: ['openid'],
    privacyUrl: 'https://school.example/privacy',
    legalUrl: 'https://school.example/legal',
  }));

  server.handle(
    'post',
    '/auth/callback',
    ({ body: { code, deviceName = null, isTrustedDevice } }) => {
      const user = Object.values(state.users).find(({ directoryId }) => directoryId === code);
      if (!user?.active) throw new FakeApiError(403, 'account_disabled');
      return { user, token: state.addSession(user, { deviceName, isTrustedDevice }).token };
    },
  );

  server.handle('post', '/auth/logout', ({ headers }) => {
    state.sessions.delete(state.findSession(headers)?.id ?? '');
  });

  server.handle('get', '/me', ({ user }) => user);

  server.handle('patch', '/me', ({ user, body }) => Object.assign(user, body));

  server.handle('get', '/me/storage', ({ user }) => {
    const { quotaBytes, usedBytes } = user;
    const trashBytes = Math.min(state.sumTrashedBytes(user), usedBytes);
    return {
      quotaBytes,
      usedBytes,
      trashBytes,
      versionBytes: 0,
      fileBytes: usedBytes - trashBytes,
    };
  });

  server.handle('get', '/me/sessions', ({ user, headers }) => ({
    items: [...state.sessions.values()]
      .filter((session) => session.user === user)
      .map((session) => ({
        ...omit(session, ['token', 'user']),
        isCurrent: session === state.findSession(headers),
      })),
    nextCursor: null,
  }));

  server.handle('delete', '/me/sessions/{id}', ({ params }) => {
    state.sessions.delete(params.id);
  });
}
