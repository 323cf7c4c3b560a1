import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';

import type { Page } from '@/infrastructure/api/client';
import type { Node, Space } from '@/infrastructure/api/generated/schema';
import { changesQueryData } from '@/infrastructure/api/queryClient';
import { queryKeys } from '@/infrastructure/api/queryKeys';
import { refreshQueries } from '@/infrastructure/api/refreshQueries';

import { insertNodes } from '../domain/queueOverlay';

/** A folder lists nodes; a list of shares wraps each node in an entry. */
type ListItem = Node | { node: Node };
type ListData<Item = ListItem> = InfiniteData<Page<Item>>;

/** Reads and changes the nodes in the query cache, across all lists and details that hold them. */
export class NodeCache {
  private nodesById: ReadonlyMap<string, Node> | undefined;
  private readonly childrenByFolderId = new Map<string, Node[] | undefined>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly queryClient: QueryClient) {
    queryClient.getQueryCache().subscribe((event) => {
      if (!changesQueryData(event)) return;
      this.nodesById = undefined;
      this.childrenByFolderId.clear();
      this.listeners.forEach((listener) => listener());
    });
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns the newest copy of every cached node. The result is stable until the cache changes. */
  getNodes(): ReadonlyMap<string, Node> {
    this.nodesById ??= new Map(
      this.findQueries((query) => isNodeListQuery(query) || isDetailQuery(query))
        .flatMap(readNodes)
        .map((node) => [node.id, node]),
    );
    return this.nodesById;
  }

  /** Returns a folder's newest cached list, in whichever order it was loaded. */
  getChildren(folderId: string): Node[] | undefined {
    if (!this.childrenByFolderId.has(folderId)) {
      const newestQuery = this.findChildrenQueries(folderId).at(-1);
      this.childrenByFolderId.set(folderId, newestQuery && readNodes(newestQuery));
    }
    return this.childrenByFolderId.get(folderId);
  }

  /** Returns the nodes that lead to all other cached ones: opened, shared or a space's root. */
  listEntryNodeIds(): string[] {
    const openedIds = this.findQueries(({ queryKey }) => queryKey[0] === 'node').map(
      ({ queryKey }) => String(queryKey[1]),
    );
    const sharedNodes = this.findQueries(isSharedListQuery).flatMap(readNodes);
    const rootIds = this.listSpaces().map((space) => space.rootNodeId);
    return [...openedIds, ...sharedNodes.map((node) => node.id), ...rootIds];
  }

  /** Shows the result of a write at once, then refetches what it has touched. */
  async storeNode(node: Node): Promise<void> {
    const affectedKeys = [node.id, node.parentId ?? node.id].map(queryKeys.node);
    // A response that was requested before the write would hide the node again.
    await Promise.all(affectedKeys.map((queryKey) => this.queryClient.cancelQueries({ queryKey })));

    this.queryClient.setQueryData<Node>(
      queryKeys.node(node.id),
      (old) => old && { ...old, ...node },
    );
    for (const query of this.findChildrenQueries(node.parentId)) {
      const isListed = readNodes(query).some(({ id }) => id === node.id);
      this.updateItems<Node>(query, (items, pageIndex) =>
        !isListed && pageIndex === 0
          ? insertNodes(items, [node])
          : items.map((item) => (item.id === node.id ? node : item)),
      );
    }
    for (const queryKey of affectedKeys) refreshQueries(this.queryClient, queryKey);
  }

  /** Lets a new folder be opened even if the connection drops before its list is first loaded. */
  storeEmptyFolder(folderId: string): void {
    const emptyList: ListData = { pages: [{ items: [] }], pageParams: [null] };
    this.queryClient.setQueryData(queryKeys.children(folderId), emptyList);
  }

  removeNodes(nodeIds: ReadonlySet<string>): void {
    const belongsToNode = ({ queryKey }: Query) =>
      queryKey[0] === 'node' && nodeIds.has(String(queryKey[1]));
    // A reset also empties the screens that show the node, which then load the server's refusal.
    void this.queryClient.resetQueries({ predicate: belongsToNode });
    for (const query of this.findQueries(isNodeListQuery)) {
      if (!readNodes(query).some((node) => nodeIds.has(node.id))) continue;
      this.updateItems(query, (items) => items.filter((item) => !nodeIds.has(getNode(item).id)));
    }
    for (const space of this.listSpaces()) {
      if (nodeIds.has(space.rootNodeId)) this.removeSpace(space.id);
    }
  }

  private listSpaces(): Space[] {
    return this.findQueries(isSpaceListQuery).flatMap(readItems<Space>);
  }

  private removeSpace(spaceId: string): void {
    void this.queryClient.resetQueries({ queryKey: queryKeys.space(spaceId) });
    for (const query of this.findQueries(isSpaceListQuery)) {
      this.updateItems<Space>(query, (spaces) => spaces.filter(({ id }) => id !== spaceId));
    }
  }

  private findChildrenQueries(folderId: string | null): Query[] {
    return this.findQueries((query) => isChildrenQuery(query) && query.queryKey[1] === folderId);
  }

  /** Returns the matching queries that have data, oldest first. */
  private findQueries(predicate: (query: Query) => boolean): Query[] {
    return this.queryClient
      .getQueryCache()
      .findAll({ predicate: (query) => query.state.data !== undefined && predicate(query) })
      .sort((left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt);
  }

  private updateItems<Item = ListItem>(
    query: Query,
    update: (items: Item[], pageIndex: number) => Item[],
  ): void {
    const list = query.state.data as ListData<Item>;
    const pages = list.pages.map((page, index) => ({ ...page, items: update(page.items, index) }));
    const updatedAt = query.state.dataUpdatedAt;
    this.queryClient.setQueryData(query.queryKey, { ...list, pages }, { updatedAt });
  }
}

function isDetailQuery({ queryKey }: Query): boolean {
  return queryKey[0] === 'node' && queryKey.length === 2;
}

function isChildrenQuery({ queryKey }: Query): boolean {
  return queryKey[0] === 'node' && queryKey[2] === 'children';
}

function isSharedListQuery({ queryKey }: Query): boolean {
  return queryKey[0] === 'shared';
}

function isSpaceListQuery({ queryKey }: Query): boolean {
  return queryKey[0] === 'spaces' && queryKey.length === 1;
}

function isNodeListQuery(query: Query): boolean {
  return isChildrenQuery(query) || isSharedListQuery(query);
}

function getNode(item: ListItem): Node {
  return 'node' in item ? item.node : item;
}

function readItems<Item>(query: Query): Item[] {
  return (query.state.data as ListData<Item>).pages.flatMap((page) => page.items);
}

function readNodes(query: Query): Node[] {
  return isDetailQuery(query)
    ? [query.state.data as Node]
    : readItems<ListItem>(query).map(getNode);
}
