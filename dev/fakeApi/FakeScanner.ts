import type { Node } from '@/infrastructure/api/generated/schema';

import type { FakeServer } from './FakeServer';
import type { FakeState } from './FakeState';

/** Part of the EICAR test file. Content that has it is blocked. */
export const VIRUS_MARKER = 'EICAR-STANDARD-ANTIVIRUS-TEST-FILE';

export class FakeScanner {
  /** How long an upload stays pending. With `Infinity` it does until `finishScans`. */
  durationMs = 0;
  /** Ends each scan in the state `error`. */
  isFailing = false;
  private readonly pendingNodes = new Set<Node>();

  constructor(
    private readonly server: FakeServer,
    private readonly state: FakeState,
  ) {}

  startScan(node: Node): void {
    Object.assign(node, { scanState: 'pending', scanReason: null });
    this.pendingNodes.add(node);
    if (this.durationMs !== Infinity) setTimeout(() => this.finishScan(node), this.durationMs);
  }

  finishScans(): void {
    this.pendingNodes.forEach((node) => this.finishScan(node));
  }

  private finishScan(node: Node): void {
    this.pendingNodes.delete(node);
    Object.assign(node, this.computeResult(node));
    this.server.publishEvent({ topic: 'user', id: node.ownerId });
  }

  private computeResult({ latestVersionId }: Node): Partial<Node> {
    if (this.isFailing) return { scanState: 'error' };
    const head = this.state.contents.get(latestVersionId ?? '')?.subarray(0, 100);
    return new TextDecoder().decode(head).includes(VIRUS_MARKER)
      ? { scanState: 'blocked', scanReason: 'virus' }
      : { scanState: 'clean', currentVersionId: latestVersionId };
  }
}
