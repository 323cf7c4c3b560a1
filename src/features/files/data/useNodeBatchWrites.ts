import { useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { useApi, type Page } from '@/infrastructure/api/client';
import type { Node, NodeUpdate } from '@/infrastructure/api/generated/schema';
import { queryKeys } from '@/infrastructure/api/queryKeys';
import { refreshQueries } from '@/infrastructure/api/refreshQueries';

import { runBatch, type BatchResult } from './runBatch';

type WriteNode = (node: Node) => Promise<unknown>;

/** Writes for nodes of one folder. Each resolves to the outcome per node and never rejects. */
export function useNodeBatchWrites() {
  const api = useApi();
  const queryClient = useQueryClient();

  function updateNode({ id }: Node, body: NodeUpdate) {
    return api.PATCH('/nodes/{id}', { params: { path: { id } }, body });
  }

  async function writeNodes(nodes: Node[], writeNode: WriteNode): Promise<BatchResult<Node>> {
    const result = await runBatch(nodes, writeNode);
    refreshQueries(queryClient);
    return result;
  }

  /** Takes the nodes out of their folder's list at once, and puts back those that fail. */
  async function removeNodes(nodes: Node[], writeNode: WriteNode): Promise<BatchResult<Node>> {
    const filters = { queryKey: queryKeys.children(nodes[0]?.parentId ?? '') };
    await queryClient.cancelQueries(filters);
    const originalLists = queryClient.getQueriesData<InfiniteData<Page<Node>>>(filters);

    function hideNodes(hiddenNodes: Node[]) {
      for (const [queryKey, list] of originalLists) {
        queryClient.setQueryData(queryKey, list && omitNodes(list, hiddenNodes));
      }
    }

    hideNodes(nodes);
    const result = await writeNodes(nodes, writeNode);
    if (result.failed.length > 0) hideNodes(result.succeeded);
    return result;
  }

  return {
    trashNodes: (nodes: Node[]) =>
      removeNodes(nodes, (node) => updateNode(node, { deleted: true })),
    restoreNodes: (nodes: Node[]) =>
      writeNodes(nodes, (node) => updateNode(node, { deleted: false })),
    moveNodes: (nodes: Node[], parentId: string) =>
      removeNodes(nodes, (node) => updateNode(node, { parentId })),
    /** Takes the nodes as they were before the move, which may also have changed their names. */
    revertMove: (nodes: Node[]) =>
      writeNodes(nodes, (node) => updateNode(node, { parentId: node.parentId, name: node.name })),
    copyNodes: (nodes: Node[], parentId: string) =>
      writeNodes(nodes, ({ id }) =>
        api.POST('/nodes/{id}/copy', { params: { path: { id } }, body: { parentId } }),
      ),
  };
}

function omitNodes(list: InfiniteData<Page<Node>>, nodes: Node[]): InfiniteData<Page<Node>> {
  const omittedIds = new Set(nodes.map((node) => node.id));
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.filter((node) => !omittedIds.has(node.id)),
  }));
  return { ...list, pages };
}
