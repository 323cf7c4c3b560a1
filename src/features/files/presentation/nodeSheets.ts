import { createContext } from 'react';

import type { Node } from '@/infrastructure/api/generated/schema';
import { useRequiredContext } from '@/infrastructure/react/useRequiredContext';

export interface NodeMenuOptions {
  node: Node;
  /** Adds "Select" to the menu. */
  onSelect?: () => void;
  /** Lets a screen that shows the node close itself. */
  onTrash?: () => void;
}

export type NodeSheet =
  | ({ type: 'menu' } & NodeMenuOptions)
  | { type: 'rename' | 'tags' | 'share'; node: Node }
  | { type: 'move' | 'copy'; nodes: Node[]; onConfirm?: () => void };

export const OpenNodeSheetContext = createContext<((sheet: NodeSheet) => void) | null>(null);

export function useOpenNodeSheet(): (sheet: NodeSheet) => void {
  return useRequiredContext(OpenNodeSheetContext, 'OpenNodeSheetContext');
}
