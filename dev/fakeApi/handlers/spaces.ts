import type { FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';

export function registerSpaceHandlers(_server: FakeServer, _state: FakeState): void {}
