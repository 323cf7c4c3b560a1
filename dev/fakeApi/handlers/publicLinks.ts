import type { FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';

export function registerPublicLinkHandlers(_server: FakeServer, _state: FakeState): void {}
