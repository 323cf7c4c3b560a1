import { defaultDeleteFilter, defaultProtectedNodes } from '@tiptap/y-tiptap';
import * as Y from 'yjs';

import { protectCoEditorWork } from '@/session/undoProtection';

import type { SharedRecord } from './entries';

/** Returns a history of the local edits that never removes a co-editor's work. */
export function createUndoManager(slides: SharedRecord, origin: unknown): Y.UndoManager {
  const undoManager = new Y.UndoManager(slides, {
    trackedOrigins: new Set([origin]),
    deleteFilter: (item) => defaultDeleteFilter(item, defaultProtectedNodes),
  });
  protectCoEditorWork(undoManager, slides);
  return undoManager;
}

/** Returns whether the change affected `record` or anything inside it. */
export function isChangedBy(
  change: { changedParentTypes: ReadonlyMap<unknown, unknown> },
  record: SharedRecord,
): boolean {
  return change.changedParentTypes.has(record);
}
