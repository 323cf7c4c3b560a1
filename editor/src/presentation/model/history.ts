import { defaultDeleteFilter, defaultProtectedNodes } from '@tiptap/y-tiptap';
import * as Y from 'yjs';

import type { SharedRecord } from './entries';

const CREATED_RECORDS = 'createdRecords';

/** Returns a history of the local edits that never removes a co-editor's work. */
export function createUndoManager(slides: SharedRecord, origin: unknown): Y.UndoManager {
  const undoManager = new Y.UndoManager(slides, {
    trackedOrigins: new Set([origin]),
    deleteFilter: (item) => defaultDeleteFilter(item, defaultProtectedNodes),
  });
  let createdRecords: unknown[] = [];

  // Undoing the creation of a slide, shape or row would delete what others have put into it.
  slides.observeDeep((events, transaction) => {
    if (transaction.local) {
      createdRecords = events.flatMap(findCreatedRecords);
      return;
    }
    const isUntouched = ({ meta }: { meta: Map<string, SharedRecord[]> }) =>
      !meta.get(CREATED_RECORDS)?.some((record) => isChangedBy(transaction, record));
    undoManager.undoStack = undoManager.undoStack.filter(isUntouched);
    undoManager.redoStack = undoManager.redoStack.filter(isUntouched);
  });
  undoManager.on('stack-item-added', ({ stackItem }) => {
    stackItem.meta.set(CREATED_RECORDS, createdRecords);
  });
  return undoManager;
}

/** Returns whether the change affected `record` or anything inside it. */
export function isChangedBy(
  change: { changedParentTypes: ReadonlyMap<unknown, unknown> },
  record: SharedRecord,
): boolean {
  return change.changedParentTypes.has(record);
}

function findCreatedRecords(event: unknown): unknown[] {
  if (!(event instanceof Y.YMapEvent)) return [];
  const values = [...event.keysChanged].map((key) => event.target.get(key));
  return values.filter((value) => value instanceof Y.Map);
}
