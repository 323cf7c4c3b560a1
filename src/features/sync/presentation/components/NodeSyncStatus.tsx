import type { ReactElement } from 'react';

import { Icon, Text } from '@/components';
import type { Node } from '@/infrastructure/api/generated/schema';

import { useStorageState, useTransferState } from '../../data/useSyncState';
import { useSyncTranslation } from '../useSyncTranslation';
import { TransferBadge } from './TransferBadge';

const STORAGE_ICONS = {
  synced: { name: 'cloud-done', color: 'secondaryText' },
  downloading: { name: 'downloading', color: 'primary' },
  availableOffline: { name: 'offline-pin', color: 'success' },
  onlineOnly: { name: 'cloud-queue', color: 'secondaryText' },
} as const;

/** A row's second line: `text` with the node's sync state as an icon or, if unsettled, a badge. */
export function NodeSyncStatus({ node, text }: { node: Node; text: string }): ReactElement {
  const t = useSyncTranslation();
  const transferState = useTransferState(node);
  const storageState = useStorageState(node);
  const isSettled = transferState === 'clean';
  return (
    <>
      {isSettled && storageState && (
        <Icon {...STORAGE_ICONS[storageState]} size={15} label={t(`storage.${storageState}`)} />
      )}
      <Text variant="secondary">{text}</Text>
      {!isSettled && <TransferBadge state={transferState} />}
    </>
  );
}
