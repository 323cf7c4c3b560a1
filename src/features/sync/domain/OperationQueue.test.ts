import { serializeQueue } from './operation';
import {
  MAX_OPERATION_COUNT,
  OperationQueue,
  QueueFullError,
  RESULT_BATCH_DURATION_MS,
} from './OperationQueue';

const REFUSED = { type: 'refused', refusal: { code: 'permission_denied', details: {} } };
const FAILED = { type: 'failed', refusal: { code: 'internal_error', details: {} } };
const UNANSWERED = { type: 'unanswered' };

function buildOperation(id, type, nodeId, fields) {
  const createdAt = '2027-01-11T08:00:00Z';
  return {
    id,
    idempotencyKey: id,
    type,
    nodeId,
    name: nodeId,
    createdAt,
    refusal: null,
    ...fields,
  };
}

const buildFolder = (nodeId, parentId = 'root') =>
  buildOperation(nodeId, 'createFolder', nodeId, { parentId });

const buildRename = (nodeId, expectedName, name) =>
  buildOperation(`rename to ${name}`, 'rename', nodeId, { expectedName, name });

const buildUpload = (nodeId, parentId = 'root') =>
  buildOperation(nodeId, 'upload', nodeId, {
    parentId,
    mimeType: 'text/plain',
    sizeBytes: 1,
    isReplacement: false,
    baseVersionId: null,
  });

const buildReplacement = (id, nodeId, baseVersionId) => ({
  ...buildUpload(nodeId),
  id,
  isReplacement: true,
  baseVersionId,
});

const buildApplied = (nodeId, name, versionId = null) => ({
  type: 'applied',
  result: { nodeId, name, versionId },
});

/** Loads a stored queue. Sends get the given outcomes in turn, and are applied after that. */
async function loadQueue(operations, outcomes = []) {
  const storage = { text: serializeQueue(operations), isFull: false, writeCount: 0 };
  const sent = [];
  const controller = new AbortController();
  const queue = new OperationQueue({
    readQueue: async () => storage.text,
    writeQueue: async (text) => {
      if (storage.isFull) throw new Error('The disk is full.');
      storage.text = text;
      storage.writeCount++;
    },
    sendOperation: async (operation, signal) => {
      sent.push({ ...operation, signal });
      return outcomes.shift() ?? buildApplied(operation.nodeId, operation.name);
    },
    showResults: async () => {},
    computeRetryDelay: (retryCount) => 1000 * 2 ** retryCount,
    signal: controller.signal,
  });
  await queue.load();
  return { queue, storage, sent, controller };
}

const listIds = (operations) => operations.map((operation) => operation.id);

describe('storage', () => {
  it('has stored an operation, with the format version, when enqueue resolves', async () => {
    const { queue, storage } = await loadQueue([], [UNANSWERED]);

    await queue.enqueue(buildFolder('a'));

    expect(JSON.parse(storage.text)).toEqual({ formatVersion: 1, operations: [buildFolder('a')] });
  });

  it('neither shows nor sends an operation that could not be stored', async () => {
    const { queue, storage, sent } = await loadQueue([]);
    storage.isFull = true;

    await expect(queue.enqueue(buildFolder('a'))).rejects.toThrow('The disk is full.');

    expect([...queue.operations, ...sent]).toEqual([]);
  });

  it('refuses to load a newer format instead of starting empty', async () => {
    const { queue, storage } = await loadQueue([]);
    storage.text = JSON.stringify({ formatVersion: 2, operations: [] });

    await expect(queue.load()).rejects.toThrow('formatVersion');
  });

  it('refuses an operation beyond the limit', async () => {
    const operations = Array.from({ length: MAX_OPERATION_COUNT }, (_, index) =>
      buildFolder(`${index}`),
    );
    const { queue } = await loadQueue(operations);

    await expect(queue.enqueue(buildFolder('a'))).rejects.toThrow(QueueFullError);
  });
});

describe('replay', () => {
  it('repeats an unanswered operation with growing delays before it sends the next', async () => {
    const { queue, sent } = await loadQueue(
      [buildFolder('a'), buildFolder('b')],
      [UNANSWERED, UNANSWERED],
    );

    await queue.replay();
    await jest.advanceTimersByTimeAsync(2999);
    expect(listIds(sent)).toEqual(['a', 'a']);

    await jest.advanceTimersByTimeAsync(1);
    expect(listIds(sent)).toEqual(['a', 'a', 'a', 'b']);
  });

  it('sets an operation aside after five server errors', async () => {
    const { queue } = await loadQueue([buildFolder('a'), buildFolder('b')], Array(5).fill(FAILED));

    await queue.replay();
    await jest.runAllTimersAsync();

    expect(queue.operations).toEqual([{ ...buildFolder('a'), refusal: FAILED.refusal }]);
  });

  it('sends nothing after its session has ended', async () => {
    const { queue, sent, controller } = await loadQueue([buildFolder('a')]);
    controller.abort();

    await queue.replay();

    expect(sent).toEqual([]);
  });
});

describe('results', () => {
  it('of operations on different nodes are stored in one write', async () => {
    const { queue, storage } = await loadQueue([buildFolder('a'), buildUpload('b', 'a')]);

    await queue.replay();

    expect(storage).toMatchObject({ text: serializeQueue([]), writeCount: 1 });
  });

  it('are stored while a later operation is still being sent', async () => {
    const { queue } = await loadQueue(
      [buildUpload('small'), buildUpload('large')],
      [buildApplied('small', 'small'), new Promise(() => {})],
    );

    void queue.replay();
    await jest.advanceTimersByTimeAsync(RESULT_BATCH_DURATION_MS);

    expect(listIds(queue.operations)).toEqual(['large']);
  });

  it('that cannot be stored hold back the next operation on their node', async () => {
    const { queue, storage, sent, controller } = await loadQueue([
      buildFolder('a'),
      buildRename('a', 'a', 'b'),
    ]);
    storage.isFull = true;

    await queue.replay();
    await jest.advanceTimersByTimeAsync(10_000);
    controller.abort();

    expect(listIds(sent)).toEqual(['a']);
  });

  it('are stored once the disk has room again', async () => {
    const { queue, storage } = await loadQueue([buildFolder('a')]);
    storage.isFull = true;
    await queue.replay();

    storage.isFull = false;
    await jest.runAllTimersAsync();

    expect(storage.text).toBe(serializeQueue([]));
  });
});

describe('a refused operation', () => {
  const operations = [
    buildFolder('outer'),
    buildFolder('inner', 'outer'),
    buildUpload('file', 'inner'),
    buildRename('file', 'file', 'renamed'),
    buildUpload('independent'),
  ];
  const dependentIds = ['outer', 'inner', 'file', 'rename to renamed'];

  it('holds back only the operations that depend on it', async () => {
    const { queue } = await loadQueue(operations, [REFUSED]);

    await queue.replay();

    expect(listIds(queue.operations)).toEqual(dependentIds);
  });

  it('does not hold back an upload into the folder whose rename it is', async () => {
    const rename = buildRename('folder', 'a', 'b');
    const { queue } = await loadQueue([rename, buildUpload('file', 'folder')], [REFUSED]);

    await queue.replay();

    expect(listIds(queue.operations)).toEqual([rename.id]);
  });

  it('is sent with its dependents on retry', async () => {
    const { queue, sent } = await loadQueue(operations, [REFUSED]);
    await queue.replay();

    await queue.retry('outer');
    await jest.runAllTimersAsync();

    expect(listIds(sent).slice(2)).toEqual(dependentIds);
  });

  it('takes its dependents along when it is discarded', async () => {
    const { queue } = await loadQueue(operations, [REFUSED]);
    await queue.replay();

    await queue.discard('outer');

    expect(queue.operations).toEqual([]);
  });

  it('is sent after a queued folder that becomes its destination', async () => {
    const refusedUpload = { ...buildUpload('file'), refusal: REFUSED.refusal };
    const { queue, sent } = await loadQueue([refusedUpload, buildFolder('folder')]);

    await queue.redirect('file', {
      parentId: 'folder',
      idempotencyKey: 'new',
      newNodeId: 'unused',
    });
    await jest.runAllTimersAsync();

    expect(sent).toMatchObject([
      { id: 'folder' },
      { nodeId: 'file', parentId: 'folder', idempotencyKey: 'new' },
    ]);
  });

  it('becomes a new file at another destination if it was a replacement', async () => {
    const { queue, sent } = await loadQueue([buildReplacement('first', 'file', 'v1')], [REFUSED]);
    await queue.replay();

    await queue.redirect('first', { parentId: 'other', idempotencyKey: 'new', newNodeId: 'copy' });

    expect(sent[1]).toMatchObject({ nodeId: 'copy', isReplacement: false, baseVersionId: null });
  });
});

describe('later operations on the same node', () => {
  it('expect the name that the server chose', async () => {
    const { queue, sent } = await loadQueue(
      [buildFolder('a'), buildRename('a', 'a', 'b'), buildRename('a', 'b', 'c')],
      [buildApplied('a', 'a (2)')],
    );

    await queue.replay();

    expect(sent.slice(1)).toMatchObject([{ expectedName: 'a (2)' }, { expectedName: 'b' }]);
  });

  it('build on the version that the device itself added', async () => {
    const { queue, sent } = await loadQueue(
      [buildReplacement('first', 'file', 'v1'), buildReplacement('second', 'file', 'v1')],
      [buildApplied('file', 'file', 'v2')],
    );

    await queue.replay();

    expect(sent[1].baseVersionId).toBe('v2');
  });

  it("do not adopt someone else's version from a rename's response", async () => {
    const { queue, sent } = await loadQueue(
      [buildRename('file', 'a', 'b'), buildReplacement('first', 'file', 'v1')],
      [buildApplied('file', 'b', 'v2')],
    );

    await queue.replay();

    expect(sent[1].baseVersionId).toBe('v1');
  });

  it('follow the conflict copy', async () => {
    const { queue, sent } = await loadQueue(
      [buildReplacement('first', 'file', 'v1'), buildReplacement('second', 'file', 'v1')],
      [buildApplied('copy', 'file (conflict)', 'copy v1')],
    );

    await queue.replay();

    expect(sent[1]).toMatchObject({
      nodeId: 'copy',
      name: 'file (conflict)',
      baseVersionId: 'copy v1',
    });
  });

  it('expect the old name after an earlier rename is discarded', async () => {
    const { queue, sent } = await loadQueue([
      buildRename('file', 'a', 'b'),
      buildRename('file', 'b', 'c'),
    ]);

    await queue.discard('rename to b');

    expect(sent).toMatchObject([{ expectedName: 'a', name: 'c' }]);
  });
});

it('aborts the request of an operation that is discarded while it is being sent', async () => {
  const { queue, sent } = await loadQueue([buildUpload('file')], [new Promise(() => {})]);
  void queue.replay();

  await queue.discard('file');

  expect(sent[0].signal.aborted).toBe(true);
});
