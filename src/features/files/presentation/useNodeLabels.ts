import type { Node } from '@/infrastructure/api/generated/schema';
import { useSession } from '@/infrastructure/api/session';
import { useFormatters } from '@/infrastructure/localization';

import { shortenName } from '../domain/nodeNames';
import { useFilesTranslation } from './useFilesTranslation';

interface NodeLabels {
  /** The node's name, or "My Files" for the user's root. */
  getDisplayName: (node: Pick<Node, 'id' | 'name'>) => string;
  /** "2 MB · yesterday" or "14 items · yesterday" */
  getSummary: (node: Node) => string;
  /** The quoted name of a single node, or the number of nodes. */
  getSubject: (nodes: readonly Pick<Node, 'name'>[]) => string;
}

export function useNodeLabels(): NodeLabels {
  const t = useFilesTranslation();
  const { rootNodeId } = useSession().user;
  const { formatByteCount, formatRelativeTime } = useFormatters();

  return {
    getDisplayName: ({ id, name }) => (id === rootNodeId ? t('myFiles') : name),
    getSummary(node) {
      const size =
        node.kind === 'folder'
          ? t('itemCount', { count: node.childCount })
          : formatByteCount(node.sizeBytes);
      return `${size} · ${formatRelativeTime(node.updatedAt)}`;
    },
    getSubject(nodes) {
      const [firstNode] = nodes;
      return firstNode && nodes.length === 1
        ? t('quotedName', { name: shortenName(firstNode.name) })
        : t('itemCount', { count: nodes.length });
    },
  };
}
