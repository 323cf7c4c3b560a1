import type { Comment, User } from '@/infrastructure/api/generated/schema';

import { FakeApiError, type FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';

export function registerCommentHandlers(server: FakeServer, state: FakeState) {
  const comments = new Map<string, Comment>();

  function addComment(nodeId: string, author: User, body: string): Comment {
    const comment = {
      id: state.createId(),
      nodeId,
      authorId: author.id,
      authorName: author.displayName,
      body,
      createdAt: new Date().toISOString(),
      editedAt: null,
      canEdit: true,
      canDelete: true,
    };
    comments.set(comment.id, comment);
    return comment;
  }

  server.handle('get', '/nodes/{id}/comments', ({ params, user }) => {
    const { canModerateComments } = state.getNode(params.id).capabilities;
    const items = [...comments.values()]
      .filter((comment) => comment.nodeId === params.id)
      .map((comment) =>
        comment.authorId === user.id
          ? comment
          : { ...comment, canEdit: false, canDelete: canModerateComments },
      );
    return { items, nextCursor: null };
  });
  server.handle('post', '/nodes/{id}/comments', ({ params, body, user }) =>
    addComment(params.id, user, body.body),
  );
  server.handle('patch', '/comments/{id}', ({ params, body }) => {
    const comment = comments.get(params.id);
    if (!comment) throw new FakeApiError(404, 'not_found');
    return Object.assign(comment, body, { editedAt: new Date().toISOString() });
  });
  server.handle('delete', '/comments/{id}', ({ params }) => void comments.delete(params.id));

  return { comments, addComment };
}
