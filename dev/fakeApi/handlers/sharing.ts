import type { FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';

export function registerSharingHandlers(_server: FakeServer, _state: FakeState): void {}
