import type { ItemId, UnsentUpdate } from '@/infrastructure/api/generated/schema';

import { FAKE_API_URL, type FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';

const URL_LIFETIME_MS = 60_000;

export function registerEditorHandlers(
  server: FakeServer,
  state: FakeState,
): { receivedUpdates: UnsentUpdate[]; deletedTextIds: ItemId[]; discardedTexts: string[] } {
  const receivedUpdates: UnsentUpdate[] = [];
  const deletedTextIds: ItemId[] = [];
  const discardedTexts: string[] = [];

  server.handle('post', '/nodes/{id}/edit-session', ({ params, query }) => {
    const pageQuery = new URLSearchParams({
      name: state.getNode(params.id).name,
      mode: query.mode ?? 'live',
      theme: query.theme ?? 'light',
    });
    return {
      url: `${FAKE_API_URL}/editor/pages/${state.createId()}?${pageQuery}`,
      expiresAt: new Date(Date.now() + URL_LIFETIME_MS).toISOString(),
    };
  });

  server.handle('post', '/nodes/{id}/document-updates', ({ body }) => {
    receivedUpdates.push({ generationId: body.generationId, update: body.update });
    return { deletedTextIds, discardedTexts };
  });

  server.handle('post', '/nodes/{id}/document-images', ({ body }) => ({
    resourceId: state.addContent(body),
    width: 400,
    height: 300,
  }));

  return { receivedUpdates, deletedTextIds, discardedTexts };
}
