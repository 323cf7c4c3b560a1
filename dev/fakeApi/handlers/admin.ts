import type { FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';

export function registerAdminHandlers(_server: FakeServer, _state: FakeState): void {}
