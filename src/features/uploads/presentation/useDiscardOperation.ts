import { useDialog, useSnackbar } from '@/components';
import { useQueueActions } from '@/features/sync/data/queueHooks';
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
