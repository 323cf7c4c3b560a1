import type { ReactElement } from 'react';

import { Icon, Text } from '@/components';
import type { Node } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';

import { useStorageState, useTransferState } from '../../data/useSyncState';
import { useSyncTranslation } from '../useSyncTranslation';
import { TransferBadge } from './TransferBadge';

const STORAGE_ICONS = {
  synced: { name: 'cloud-done', color: 'secondaryText' },
  downloading: { name: 'downloading', color: 'primary' },
  availableOffline: { name: 'offline-pin', color: 'success' },
  onlineOnly: { name: 'cloud-queue', color: 'secondaryText' },
} as const;

/** A row's second line: a sync icon and `text`, or a badge while a change is unsettled. */
export function NodeSyncStatus({ node, text }: { node: Node; text: string }): ReactElement {
  const t = useSyncTranslation();
  const { formatByteCount } = useFormatters();
  const transferState = useTransferState(node);
  const storageState = useStorageState(node);

  if (transferState !== 'clean') {
    return (
      <>
        {node.kind !== 'folder' && (
          <Text variant="secondary">{formatByteCount(node.sizeBytes)}</Text>
        )}
        <TransferBadge state={transferState} />
      </>
    );
  }
  return (
    <>
      {storageState && (
        <Icon {...STORAGE_ICONS[storageState]} size={15} label={t(`storage.${storageState}`)} />
      )}
      <Text variant="secondary">{text}</Text>
    </>
  );
}
