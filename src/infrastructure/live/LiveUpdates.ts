import { focusManager, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { subscribeToResume } from '../api/connectivity';
import { queryKeys } from '../api/queryKeys';
import { refreshQueries } from '../api/refreshQueries';
import type { LiveEvent, LiveSocket } from './LiveSocket';

/** An event can be lost while the socket stays open, so the screen is also refetched this often. */
const REFRESH_INTERVAL_MS = 60_000;
const SUBSCRIBABLE_TOPICS: readonly unknown[] = ['node', 'space'];
const OBSERVER_EVENT_TYPES = ['observerAdded', 'observerRemoved', 'observerOptionsUpdated'];

/** Subscribes to the resources whose queries are on screen, and refetches them on a change. */
export class LiveUpdates {
  private readonly listeners = new Set<(event: LiveEvent) => void>();
  private subscriptions = new Map<string, LiveEvent>();
  private backgroundNodeIds: string[] = [];

  constructor(
    private readonly socket: LiveSocket,
    private readonly queryClient: QueryClient,
    private readonly signal: AbortSignal,
  ) {
    socket.on('changed', (event) => this.handleEvent(event));
    socket.on('connect', () => this.handleConnect());
    socket.on('disconnect', () => this.checkSession());
    socket.on('connect_error', () => this.checkSession());

    const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (!SUBSCRIBABLE_TOPICS.includes(query.queryKey[0])) return;
      if (OBSERVER_EVENT_TYPES.includes(type)) this.updateSubscriptions();
    });
    const refreshTimer = setInterval(() => this.catchUp(), REFRESH_INTERVAL_MS);
    subscribeToResume(() => this.catchUp(), signal);
    signal.addEventListener('abort', () => {
      unsubscribe();
      clearInterval(refreshTimer);
      socket.disconnect();
    });
  }

  addListener(listener: (event: LiveEvent) => void): void {
    this.listeners.add(listener);
  }

  /** Sets the nodes whose events are needed although they are not on screen. */
  setBackgroundNodeIds(nodeIds: string[]): void {
    this.backgroundNodeIds = nodeIds;
    this.updateSubscriptions();
  }

  private handleEvent(event: LiveEvent): void {
    refreshQueries(this.queryClient, getAffectedQueryKey(event));
    this.listeners.forEach((listener) => listener(event));
  }

  private handleConnect(): void {
    this.subscriptions.clear();
    this.updateSubscriptions();
    refreshQueries(this.queryClient);
  }

  /** The response tells a revoked session from a lost connection. */
  private checkSession(): void {
    if (!this.signal.aborted) refreshQueries(this.queryClient, queryKeys.me);
  }

  private catchUp(): void {
    if (!focusManager.isFocused()) return;
    // Socket.IO does not reconnect by itself after the server has closed or refused the socket.
    this.socket.connect();
    refreshQueries(this.queryClient);
  }

  private updateSubscriptions(): void {
    if (!this.socket.connected) return;
    const required = new Map(this.listResources().map((resource) => [resource.id, resource]));
    for (const [id, resource] of this.subscriptions) {
      if (!required.has(id)) this.socket.emit('unsubscribe', resource);
    }
    for (const [id, resource] of required) {
      if (!this.subscriptions.has(id)) this.socket.emit('subscribe', resource);
    }
    this.subscriptions = required;
  }

  private listResources(): LiveEvent[] {
    const observedKeys = this.queryClient
      .getQueryCache()
      .findAll({ type: 'active' })
      .map((query) => query.queryKey);
    return [...observedKeys, ...this.backgroundNodeIds.map(queryKeys.node)]
      .filter(([topic]) => SUBSCRIBABLE_TOPICS.includes(topic))
      .map(([topic, id]) => ({ topic: String(topic), id: String(id) }));
  }
}

function getAffectedQueryKey({ topic, id }: LiveEvent): QueryKey {
  if (SUBSCRIBABLE_TOPICS.includes(topic)) return [topic, id];
  // A change of the user's quota, memberships or rights can show on any screen.
  return topic === 'user' ? [] : [topic];
}
