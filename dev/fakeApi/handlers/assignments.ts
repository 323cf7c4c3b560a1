import type { FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';

export function registerAssignmentHandlers(_server: FakeServer, _state: FakeState): void {}
