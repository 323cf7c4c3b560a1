import { onlineManager } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { ApiConnection } from '@/infrastructure/api/ApiConnection';
import { UserStorage } from '@/infrastructure/storage/UserStorage';

import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import { FakeApiError } from '../../../../dev/fakeApi/FakeServer';
import { FakeDevice } from '../../../../dev/testing/FakeDevice';
import { applyOperations, buildUnsentNodes } from '../domain/queueOverlay';
import { createQueueActions } from './createQueueActions';
import { openQueue } from './openQueue';
import { OperationSender } from './OperationSender';
import { UploadFiles } from './UploadFiles';

const SEED = 20_270_109;
const WRITE_ROUTES = [
  ['post', '/nodes'],
  ['patch', '/nodes/{id}'],
  ['post', '/uploads'],
];

/** The app's queue on a fake device, beside a record of what the user has asked for. */
class Simulation {
  api = createFakeApi();
  device = new FakeDevice(this.api.server);
  user = this.api.users.teacher;
  token = this.api.state.addSession(this.user).token;
  confirmedNodes = new Map();
  expectedNodes = [];
  uploadedContents = [];
  controller = new AbortController();

  async restart() {
    this.controller.abort();
    this.controller = new AbortController();
    const { services } = this.device;
    const credentials = { token: this.token, getIdleSeconds: () => 0, onRejected: () => {} };
    const connection = new ApiConnection(services, credentials);
    const unsentStorage = new UserStorage(services.keyValueStore, 'unsent', this.user.id);
    const uploadFiles = new UploadFiles(services.fileStore, unsentStorage);
    const sender = new OperationSender(connection, uploadFiles, async (_operation, node) => {
      this.confirmedNodes.set(node.id, node);
    });
    const session = { unsentStorage, signal: this.controller.signal };
    this.queue = await openQueue(session, sender, uploadFiles);
    this.actions = createQueueActions(
      { queue: this.queue, uploadFiles },
      connection,
      services.createUuid,
    );
  }

  async createFolder({ index, name }) {
    const parentId = this.selectNode('folder', index)?.id ?? this.user.rootNodeId;
    const id = await this.actions.createFolder(parentId, name);
    this.expectedNodes.push({ id, parentId, name, kind: 'folder', content: '' });
  }

  async upload({ index, name }) {
    const parentId = this.selectNode('folder', index)?.id ?? this.user.rootNodeId;
    const { file, content } = await this.pickFile(name);
    const id = await this.actions.uploadFile(parentId, { file });
    this.expectedNodes.push({ id, parentId, name, kind: 'file', content });
  }

  async replace({ index }) {
    const expectedNode = this.selectNode('file', index);
    if (!expectedNode) return;
    const { file, content } = await this.pickFile(expectedNode.name);
    const replacedNode = this.getVisibleNode(expectedNode.id);
    await this.actions.uploadFile(expectedNode.parentId, { file, replacedNode });
    expectedNode.content = content;
  }

  async rename({ index, name, kind }) {
    const expectedNode = this.selectNode(kind, index);
    if (!expectedNode) return;
    await this.actions.renameNode(this.getVisibleNode(expectedNode.id), name);
    expectedNode.name = name;
  }

  failRequest({ route, failure }) {
    this.api.failNext(...route, failure);
  }

  disconnect() {
    onlineManager.setOnline(false);
  }

  reconnect() {
    onlineManager.setOnline(true);
  }

  /** Lets the replay advance by part of a request or a few of them, so that the next step can interrupt it. */
  async runMicrotasks({ microtaskCount }) {
    for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
  }

  async runTimers() {
    await jest.advanceTimersByTimeAsync(30_000);
  }

  async drainQueue() {
    for (let attempt = 0; attempt < 100 && this.queue.operations.length > 0; attempt++) {
      this.reconnect();
      await this.runTimers();
    }
    this.controller.abort();
    this.api.scanner.finishScans();
  }

  listServerNodes() {
    const { nodes, contents } = this.api.state;
    return [...nodes.values()]
      .filter((node) => node.parentId !== null)
      .map(({ id, parentId, name, kind, currentVersionId }) => ({
        id,
        parentId,
        kind,
        name: name.replace(/ \(\d+\)$/, ''),
        content: Buffer.from(contents.get(currentVersionId) ?? []).toString(),
      }));
  }

  selectNode(kind, index) {
    const candidates = this.expectedNodes.filter((node) => node.kind === kind);
    return candidates[index % candidates.length];
  }

  getVisibleNode(nodeId) {
    const { operations } = this.queue;
    const unsentNode = buildUnsentNodes(operations, this.user).find(({ id }) => id === nodeId);
    return applyOperations(this.confirmedNodes.get(nodeId) ?? unsentNode, operations);
  }

  async pickFile(name) {
    const content = `content ${this.uploadedContents.length}`;
    this.uploadedContents.push(content);
    this.device.pickFiles({ name, content });
    const [file] = await this.device.services.pickDocuments();
    return { file, content };
  }
}

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...['createFolder', 'upload', 'replace', 'rename'],
    ...['failRequest', 'disconnect', 'reconnect', 'restart', 'runMicrotasks', 'runTimers'],
  ),
  index: fc.nat(5),
  // So few names make the server add " (2)" often, which later operations must build on.
  name: fc.constantFrom('a', 'b', 'c'),
  kind: fc.constantFrom('file', 'folder'),
  route: fc.constantFrom(...WRITE_ROUTES),
  failure: fc.constantFrom(
    'droppedRequest',
    'lostResponse',
    new FakeApiError(503, 'service_unavailable'),
  ),
  microtaskCount: fc.oneof(fc.nat(60), fc.nat(600)),
});

it('applies every operation once and in order despite lost requests, lost responses and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async (steps) => {
      const simulation = new Simulation();
      simulation.reconnect();
      await simulation.restart();

      for (const step of steps) await simulation[step.action](step);
      await simulation.drainQueue();

      expect(simulation.listServerNodes()).toEqual(simulation.expectedNodes);
      expect(simulation.user.usedBytes).toBe(
        sumBy(simulation.uploadedContents, (text) => text.length),
      );
      expect([...simulation.device.files.keys()]).toEqual([]);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 200 });
});
