import * as Y from 'yjs';

const CREATED_CONTAINERS = 'createdContainers';

type MapEvent = Y.YMapEvent<unknown>;

/** Names containers that are no shared types, such as the rows of a sheet. */
interface ContainerKeys {
  listCreatedKeys: (event: MapEvent) => string[];
  listChangedKeys: (event: MapEvent) => string[];
}

/**
 * Undoing the creation of a map below `root` would delete what others have put into it. Such a
 * step therefore leaves the history once a co-editor changes something that it created.
 */
export function protectCoEditorWork(
  undoManager: Y.UndoManager,
  root: Y.Map<unknown>,
  containerKeys?: ContainerKeys,
): void {
  let createdContainers: unknown[] = [];

  root.observeDeep((allEvents, transaction) => {
    const events = allEvents.filter((event) => event instanceof Y.YMapEvent);
    if (transaction.local) {
      createdContainers = [
        ...events.flatMap(listCreatedMaps),
        ...events.flatMap((event) => containerKeys?.listCreatedKeys(event) ?? []),
      ];
      return;
    }
    const changedContainers = new Set<unknown>([
      ...transaction.changedParentTypes.keys(),
      ...events.flatMap((event) => containerKeys?.listChangedKeys(event) ?? []),
    ]);
    const isUntouched = ({ meta }: { meta: Map<string, unknown[]> }): boolean =>
      !meta.get(CREATED_CONTAINERS)?.some((container) => changedContainers.has(container));
    undoManager.undoStack = undoManager.undoStack.filter(isUntouched);
    undoManager.redoStack = undoManager.redoStack.filter(isUntouched);
  });

  undoManager.on('stack-item-added', ({ stackItem }) => {
    stackItem.meta.set(CREATED_CONTAINERS, createdContainers);
  });
}

function listCreatedMaps({ keysChanged, target }: MapEvent): unknown[] {
  return [...keysChanged].map((key) => target.get(key)).filter((value) => value instanceof Y.Map);
}
