import { FakeServer } from './FakeServer';
import { FakeState } from './FakeState';
import { registerAdminHandlers } from './handlers/admin';
import { registerAssignmentHandlers } from './handlers/assignments';
import { registerAuthHandlers } from './handlers/auth';
import { registerCommentHandlers } from './handlers/comments';
import { registerEditorHandlers } from './handlers/editor';
import { registerFileHandlers } from './handlers/files';
import { registerNodeHandlers } from './handlers/nodes';
import { registerNotificationHandlers } from './handlers/notifications';
import { registerPublicLinkHandlers } from './handlers/publicLinks';
import { registerSearchHandlers } from './handlers/search';
import { registerSharingHandlers } from './handlers/sharing';
import { registerSpaceHandlers } from './handlers/spaces';
import { registerTrashHandlers } from './handlers/trash';
import { registerUploadHandlers } from './handlers/uploads';
import { registerVersionHandlers } from './handlers/versions';

export type FakeApi = ReturnType<typeof createFakeApi>;

/** Builds the in-memory API. Each feature's entry is what its handlers offer for arranging data. */
export function createFakeApi() {
  const state = new FakeState();
  const server = new FakeServer(state);
  registerAuthHandlers(server, state);
  registerNodeHandlers(server, state);
  const { scanner } = registerUploadHandlers(server, state);
  return {
    server,
    state,
    scanner,
    users: state.users,
    requests: server.requests,
    addNode: state.addNode.bind(state),
    failNext: server.failNext.bind(server),
    files: registerFileHandlers(server, state),
    trash: registerTrashHandlers(server, state),
    versions: registerVersionHandlers(server, state),
    comments: registerCommentHandlers(server, state),
    spaces: registerSpaceHandlers(server, state),
    sharing: registerSharingHandlers(server, state),
    publicLinks: registerPublicLinkHandlers(server, state),
    notifications: registerNotificationHandlers(server, state),
    search: registerSearchHandlers(server, state),
    admin: registerAdminHandlers(server, state),
    assignments: registerAssignmentHandlers(server, state),
    editor: registerEditorHandlers(server, state),
  };
}
