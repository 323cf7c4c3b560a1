import { createsNode, type Operation, type OperationResult, type Refusal } from './operation';

type Operations = readonly Operation[];

/** Returns, in queue order, the operations that match `isOrigin` and all that depend on them. */
function collectWithDependents(
  operations: Operations,
  isOrigin: (operation: Operation) => boolean,
): Operation[] {
  const nodeIds = new Set<string>();
  const newFolderIds = new Set<string>();
  const collected: Operation[] = [];
  for (const operation of operations) {
    const needsNewFolder = operation.type !== 'rename' && newFolderIds.has(operation.parentId);
    if (isOrigin(operation) || nodeIds.has(operation.nodeId) || needsNewFolder) {
      collected.push(operation);
      nodeIds.add(operation.nodeId);
      if (operation.type === 'createFolder') newFolderIds.add(operation.nodeId);
    }
  }
  return collected;
}

/** Returns the refused operations and those that have to wait for one. */
export function findStalledOperations(operations: Operations): Set<Operation> {
  return new Set(collectWithDependents(operations, (operation) => operation.refusal !== null));
}

export function findNextOperation(operations: Operations): Operation | undefined {
  const stalledOperations = findStalledOperations(operations);
  return operations.find((operation) => !stalledOperations.has(operation));
}

export function setRefusal(
  operations: Operations,
  operationId: string,
  refusal: Refusal | null,
): Operations {
  return operations.map((operation) =>
    operation.id === operationId ? { ...operation, refusal } : operation,
  );
}

/**
 * Removes an applied operation and bases the later ones for its node on the result, so that the
 * device never conflicts with itself.
 */
export function completeOperation(
  operations: Operations,
  applied: Operation,
  result: OperationResult,
): Operations {
  const isConflictCopy = result.nodeId !== applied.nodeId;
  const hasSetName = isConflictCopy || applied.type === 'rename' || createsNode(applied);
  const hasSetVersion = isConflictCopy || applied.type === 'upload';

  const remaining = operations.filter((operation) => operation.id !== applied.id);
  const renamed = hasSetName ? rebaseName(remaining, applied.nodeId, result.name) : remaining;
  return renamed.map((operation) => {
    if (operation.nodeId !== applied.nodeId) return operation;
    return operation.type === 'upload' && hasSetVersion
      ? { ...operation, nodeId: result.nodeId, baseVersionId: result.versionId }
      : { ...operation, nodeId: result.nodeId };
  });
}

/** Returns what discarding an operation removes: a node's creation takes its dependents along. */
export function findDiscardedOperations(operations: Operations, operationId: string): Operation[] {
  const discarded = operations.filter((operation) => operation.id === operationId);
  return discarded.some(createsNode)
    ? collectWithDependents(operations, (operation) => operation.id === operationId)
    : discarded;
}

export function discardOperation(operations: Operations, operationId: string): Operations {
  const index = operations.findIndex((operation) => operation.id === operationId);
  const target = operations[index];
  if (target?.type === 'rename') {
    const later = rebaseName(operations.slice(index + 1), target.nodeId, target.expectedName);
    return [...operations.slice(0, index), ...later];
  }
  const discarded = new Set(findDiscardedOperations(operations, operationId));
  return operations.filter((operation) => !discarded.has(operation));
}

export interface Redirection {
  parentId: string;
  idempotencyKey: string;
  /** The id for a replacement, which becomes a new file at the new destination. */
  newNodeId: string;
}

/** Gives a new folder or an upload another destination, and moves it to the end of the queue. */
export function redirectOperation(
  operations: Operations,
  operationId: string,
  { parentId, idempotencyKey, newNodeId }: Redirection,
): Operations {
  const target = operations.find((operation) => operation.id === operationId);
  if (!target || target.type === 'rename') return operations;

  const changes = { parentId, idempotencyKey, refusal: null };
  const redirected: Operation =
    target.type === 'upload' && target.isReplacement
      ? { ...target, ...changes, nodeId: newNodeId, isReplacement: false, baseVersionId: null }
      : { ...target, ...changes };
  // The destination may itself be a folder that was queued later.
  const dependents = findDiscardedOperations(operations, operationId).slice(1);
  return [...discardOperation(operations, operationId), redirected, ...dependents];
}

/** Sets the name that a node's operations start from, up to and including its next rename. */
function rebaseName(operations: Operations, nodeId: string, name: string): Operations {
  const renameIndex = operations.findIndex(
    (operation) => operation.type === 'rename' && operation.nodeId === nodeId,
  );
  return operations.map((operation, index) => {
    if (operation.nodeId !== nodeId || (renameIndex >= 0 && index > renameIndex)) return operation;
    return operation.type === 'rename'
      ? { ...operation, expectedName: name }
      : { ...operation, name };
  });
}
