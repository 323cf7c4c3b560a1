import { type SheetAction, useDialog, useSnackbar } from '@/components';
import { useOperations, useQueueActions } from '@/features/sync/data/queueHooks';
import { useSyncRuntime } from '@/features/sync/data/syncContext';
import type { Operation } from '@/features/sync/domain/operation';
import { findDiscardedOperations } from '@/features/sync/domain/queueTransitions';

import { useUploadsTranslation } from './useUploadsTranslation';

/** Returns a function that asks first, because the queue may hold a file's only copy. */
export function useDiscardOperation(): (operation: Operation) => Promise<void> {
  const t = useUploadsTranslation();
  const { queue } = useSyncRuntime();
  const { discardOperation } = useQueueActions();
  const { confirmAction } = useDialog();
  const { showError } = useSnackbar();

  return async (operation) => {
    const count = findDiscardedOperations(queue.operations, operation.id).length;
    const isConfirmed = await confirmAction({
      title: t('discard.title', { name: operation.name }),
      message: t('discard.message', { count }),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('discard.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await discardOperation(operation).catch(showError);
  };
}

/** Returns the menu action that discards a node's first queued operation, if it has one. */
export function useDiscardAction(nodeId: string): SheetAction | null {
  const t = useUploadsTranslation();
  const discardOperation = useDiscardOperation();
  const operation = useOperations().find((queued) => queued.nodeId === nodeId);
  if (!operation) return null;
  return {
    icon: 'cancel',
    label: t('actions.discardChange'),
    isDestructive: true,
    onPress: () => discardOperation(operation),
  };
}
