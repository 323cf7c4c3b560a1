import { type ReactElement, useState } from 'react';

import { Banner, GroupedCard, Row, Sheet, useSnackbar } from '@/components';
import { NodePickerSheet } from '@/features/files/presentation/components/NodePickerSheet';
import { useQueueActions } from '@/features/sync/data/queueHooks';
import type { Operation } from '@/features/sync/domain/operation';
import { useCommonTranslation, useErrorMessage } from '@/infrastructure/localization';

import { useDiscardOperation } from '../useDiscardOperation';
import { useUploadsTranslation } from '../useUploadsTranslation';

interface RefusedOperationSheetProps {
  operation: Operation;
  onClose: () => void;
}

export function RefusedOperationSheet({
  operation,
  onClose,
}: RefusedOperationSheetProps): ReactElement {
  const t = useUploadsTranslation();
  const tCommon = useCommonTranslation();
  const getErrorMessage = useErrorMessage();
  const { showError } = useSnackbar();
  const { retryOperation, redirectOperation } = useQueueActions();
  const discardOperation = useDiscardOperation();
  const [isPickingDestination, setIsPickingDestination] = useState(false);

  function closeAndRun(action: () => Promise<void>): void {
    onClose();
    action().catch(showError);
  }

  if (isPickingDestination) {
    return (
      <NodePickerSheet
        mode="folder"
        title={t('actions.redirect')}
        confirmLabel={t('actions.redirectConfirm')}
        onSelect={(folder) => closeAndRun(() => redirectOperation(operation, folder.id))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={operation.name} onClose={onClose}>
      <Banner
        isInline
        tone="error"
        icon="error-outline"
        message={getErrorMessage(operation.refusal)}
      />
      <GroupedCard>
        <Row
          icon="refresh"
          title={tCommon('retry')}
          onPress={() => closeAndRun(() => retryOperation(operation))}
        />
        {operation.type !== 'rename' && (
          <Row
            icon="drive-file-move"
            title={t('actions.redirect')}
            onPress={() => setIsPickingDestination(true)}
          />
        )}
        <Row
          isDestructive
          icon="delete"
          title={t('actions.discard')}
          onPress={() => closeAndRun(() => discardOperation(operation))}
        />
      </GroupedCard>
    </Sheet>
  );
}
