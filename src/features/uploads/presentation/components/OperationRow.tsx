import type { ReactElement } from 'react';

import { CardRow, IconButton, IconTile, ProgressBar, Text } from '@/components';
import { FileIcon } from '@/features/files/presentation/components/FileIcon';
import { useSentBytes } from '@/features/sync/data/queueHooks';
import { getOperationState } from '@/features/sync/data/useSyncState';
import type { Operation } from '@/features/sync/domain/operation';
import { TransferBadge } from '@/features/sync/presentation/components/TransferBadge';
import { useErrorMessage, useFormatters } from '@/infrastructure/localization';

import { useDiscardOperation } from '../useDiscardOperation';
import { useUploadsTranslation } from '../useUploadsTranslation';

interface OperationRowProps {
  operation: Operation;
  /** It was refused, or depends on an operation that was. */
  isStalled: boolean;
  onShowOptions: () => void;
}

export function OperationRow({
  operation,
  isStalled,
  onShowOptions,
}: OperationRowProps): ReactElement {
  const t = useUploadsTranslation();
  const getErrorMessage = useErrorMessage();
  const discardOperation = useDiscardOperation();
  const sentBytes = useSentBytes(operation.id);
  const { name, refusal } = operation;

  return (
    <CardRow
      title={name}
      isFileName
      leading={<OperationIcon operation={operation} />}
      subtitle={<OperationStatus operation={operation} sentBytes={sentBytes} />}
      onPress={refusal ? onShowOptions : undefined}
      trailing={
        <IconButton
          color="secondaryText"
          icon={refusal ? 'more-vert' : 'close'}
          label={t(refusal ? 'actions.more' : 'actions.cancel', { name })}
          onPress={refusal ? onShowOptions : () => discardOperation(operation)}
        />
      }
    >
      {operation.type === 'upload' && sentBytes !== null && (
        <ProgressBar label={name} fraction={sentBytes / operation.sizeBytes} />
      )}
      {isStalled && (
        <Text variant="secondary" color="text">
          {refusal ? getErrorMessage(refusal) : t('dependsOnRefused')}
        </Text>
      )}
    </CardRow>
  );
}

function OperationIcon({ operation }: { operation: Operation }): ReactElement {
  if (operation.type === 'rename') return <IconTile icon="drive-file-rename-outline" />;
  return <FileIcon name={operation.name} kind={operation.type === 'upload' ? 'file' : 'folder'} />;
}

interface OperationStatusProps {
  operation: Operation;
  sentBytes: number | null;
}

function OperationStatus({ operation, sentBytes }: OperationStatusProps): ReactElement {
  const t = useUploadsTranslation();
  const { formatByteCount } = useFormatters();

  function describeOperation(): string {
    if (operation.type === 'createFolder') return t('newFolder');
    if (operation.type === 'rename') return t('renamedFrom', { name: operation.expectedName });
    const total = formatByteCount(operation.sizeBytes);
    return sentBytes === null ? total : t('progress', { sent: formatByteCount(sentBytes), total });
  }

  return (
    <>
      {sentBytes === null && <TransferBadge state={getOperationState(operation, sentBytes)} />}
      <Text variant="secondary">{describeOperation()}</Text>
    </>
  );
}
