import * as Y from 'yjs';

import { protectCoEditorWork } from '@/session/undoProtection';

/** Returns a history of the local edits that never removes a sheet or line that others have used. */
export function createUndoManager(sheetRoots: Y.Map<unknown>, origin: unknown): Y.UndoManager {
  const undoManager = new Y.UndoManager(sheetRoots, {
    trackedOrigins: new Set([origin]),
    captureTimeout: 0,
  });
  protectCoEditorWork(undoManager, sheetRoots, {
    listCreatedKeys: listInsertedLines,
    listChangedKeys: listEditedLines,
  });
  return undoManager;
}

function listInsertedLines({ path, keysChanged, target }: Y.YMapEvent<unknown>): string[] {
  const [sheetId, mapName] = path;
  if (mapName !== 'rowPresence' && mapName !== 'columnPresence') return [];
  const lineIds = [...keysChanged].filter((lineId) => target.get(lineId) !== false);
  return lineIds.map((lineId) => `${sheetId}/${mapName}/${lineId}`);
}

function listEditedLines({ path, keysChanged }: Y.YMapEvent<unknown>): string[] {
  const [sheetId, mapName] = path;
  if (mapName !== 'cells') return [];
  return [...keysChanged].flatMap((cellKey: string) => {
    const [rowId, columnId] = cellKey.split(',');
    return [`${sheetId}/rowPresence/${rowId}`, `${sheetId}/columnPresence/${columnId}`];
  });
}
