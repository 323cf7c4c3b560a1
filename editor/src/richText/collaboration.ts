import { Extension, type Extensions } from '@tiptap/core';
import { Collaboration, isChangeOrigin } from '@tiptap/extension-collaboration';
import { Plugin } from '@tiptap/pm/state';
import { yCursorPlugin, ySyncPlugin, ySyncPluginKey, type CursorUser } from '@tiptap/y-tiptap';
import type { Awareness } from 'y-protocols/awareness';
import * as Y from 'yjs';

import styles from './carets.module.css';
import { CompositionProtection } from './composition';

interface CollaborationOptions {
  fragment: Y.XmlFragment;
  awareness: Awareness;
  /** A history that outlives the editor. Without it, the editor keeps its own. */
  undoManager?: Y.UndoManager;
}

/** Undo keeps these nodes for as long as they hold a co-editor's content. */
const PROTECTED_NODES = new Set(['paragraph', 'table', 'tableRow', 'tableCell']);

function createCaretElement(user: CursorUser): HTMLElement {
  const caret = document.createElement('span');
  caret.className = styles.caret ?? '';
  caret.style.setProperty('--user-color', user.color);
  // CSS draws the name, so that keyboards do not treat it as part of the surrounding word.
  caret.dataset.caretName = user.name.split(' ')[0];
  return caret;
}

/** A malformed position from one client would otherwise throw in every other editor. */
function hasValidCursor(awarenessState: Record<string, unknown>, document: Y.Doc): boolean {
  try {
    const { anchor, head } = awarenessState.cursor as Record<string, unknown>;
    for (const position of [anchor, head].map(Y.createRelativePositionFromJSON)) {
      Y.createAbsolutePositionFromRelativePosition(position, document);
    }
    return true;
  } catch {
    return false;
  }
}

function createCaretExtension(awareness: Awareness): Extension {
  return Extension.create({
    name: 'carets',
    addProseMirrorPlugins: () => [
      yCursorPlugin(awareness, {
        awarenessStateFilter: (ownClientId, clientId, state) =>
          clientId !== ownClientId && hasValidCursor(state, awareness.doc),
        cursorBuilder: createCaretElement,
        selectionBuilder: (user) => ({ style: `background-color: ${user.color}38` }),
      }),
    ],
  });
}

// Tiptap's extension destroys the undo manager that it is given together with the editor.
function createSyncExtension(fragment: Y.XmlFragment, undoManager: Y.UndoManager): Extension {
  undoManager.addTrackedOrigin(ySyncPluginKey);
  return Extension.create({
    name: 'sync',
    priority: 1000,
    addProseMirrorPlugins: () => [ySyncPlugin(fragment)],
  });
}

/** Keeps a format that was chosen for the next character when a co-editor's edit arrives first. */
const StoredMarkRetention = Extension.create({
  name: 'storedMarkRetention',
  addProseMirrorPlugins: () => [
    new Plugin({
      appendTransaction: (transactions, { storedMarks }, state) =>
        storedMarks && !state.storedMarks && transactions.some(isChangeOrigin)
          ? state.tr.setStoredMarks(storedMarks)
          : null,
    }),
  ],
});

/** Binds an editor to `fragment`, and shows the carets and selections of co-editors. */
export function createCollaborationExtensions(options: CollaborationOptions): Extensions {
  const { fragment, awareness, undoManager } = options;
  return [
    undoManager
      ? createSyncExtension(fragment, undoManager)
      : Collaboration.configure({ fragment, yUndoOptions: { protectedNodes: PROTECTED_NODES } }),
    createCaretExtension(awareness),
    StoredMarkRetention,
    CompositionProtection,
  ];
}
