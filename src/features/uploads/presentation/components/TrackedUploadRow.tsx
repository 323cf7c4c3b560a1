import type { ReactElement } from 'react';

import { CardRow, IconButton, Text, useSnackbar } from '@/components';
import { FileIcon } from '@/features/files/presentation/components/FileIcon';
import { useOpenNode } from '@/features/files/presentation/useOpenNode';
import { useSyncRuntime } from '@/features/sync/data/syncContext';
import { TRANSFER_STATES_BY_SCAN_STATE } from '@/features/sync/data/useSyncState';
import { TransferBadge } from '@/features/sync/presentation/components/TransferBadge';

import type { TrackedUpload } from '../../data/ScanTracker';
import { useUploadsTranslation } from '../useUploadsTranslation';

export function TrackedUploadRow({ upload }: { upload: TrackedUpload }): ReactElement {
  const t = useUploadsTranslation();
  const openNode = useOpenNode();
  const { scanTracker } = useSyncRuntime();
  const { showError } = useSnackbar();
  const { node } = upload;
  const isClean = node.scanState === 'clean';

  function describeProblem(): string | null {
    if (node.scanReason === 'virus') return t('blockedReasons.virus');
    if (node.scanReason === 'encrypted_archive') return t('blockedReasons.encrypted');
    if (node.scanState === 'blocked') return t('blockedReasons.unscannable');
    if (node.scanState === 'error') return t('scanFailed');
    return upload.isConflictCopy ? t('conflict') : null;
  }
  const problem = describeProblem();

  return (
    <CardRow
      title={node.name}
      isFileName
      leading={<FileIcon name={node.name} />}
      subtitle={<TransferBadge state={TRANSFER_STATES_BY_SCAN_STATE[node.scanState]} />}
      indicator={isClean ? 'chevron' : undefined}
      onPress={isClean ? () => openNode(node) : undefined}
      trailing={
        node.scanState === 'error' && (
          <IconButton
            icon="refresh"
            label={t('actions.rescan', { name: node.name })}
            onPress={() => scanTracker.requestRescan(upload).catch(showError)}
          />
        )
      }
    >
      {problem && (
        <Text variant="secondary" color="text">
          {problem}
        </Text>
      )}
    </CardRow>
  );
}
