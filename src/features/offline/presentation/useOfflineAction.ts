import { type SheetAction, useSnackbar } from '@/components';
import { useIsUnsentNode } from '@/features/sync/data/queueHooks';
import { useSyncRuntime } from '@/features/sync/data/syncContext';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { Node } from '@/infrastructure/api/generated/schema';

import { useOfflineTree } from '../data/offlineHooks';
import { useOfflineTranslation } from './useOfflineTranslation';

/** Returns null if the node has no content to keep yet, or a folder above it is kept already. */
export function useOfflineAction(node: Node): SheetAction | null {
  const t = useOfflineTranslation();
  const { offlineNodes } = useSyncRuntime();
  const { showMessage, showError } = useSnackbar();
  const isOnline = useIsOnline();
  const isUnsent = useIsUnsentNode(node.id);
  const entry = useOfflineTree().get(node.id);
  const { name } = node;

  if (entry?.isPinned) {
    return {
      icon: 'cloud-queue',
      label: t('unpin'),
      onPress: () =>
        offlineNodes.unpinNode(node).then(() => showMessage(t('unpinned', { name })), showError),
    };
  }
  const hasContent = node.kind === 'folder' || node.currentVersionId !== null;
  if (entry || isUnsent || !hasContent) return null;
  const confirmation = t(isOnline ? 'pinned' : 'pinnedWhileOffline', { name });
  return {
    icon: 'offline-pin',
    label: t('pin'),
    onPress: () => offlineNodes.pinNode(node).then(() => showMessage(confirmation), showError),
  };
}
