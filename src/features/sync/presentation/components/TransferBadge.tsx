import type { ReactElement } from 'react';

import { Badge, type BadgeProps } from '@/components';

import type { TransferState } from '../../data/useSyncState';
import { useSyncTranslation } from '../useSyncTranslation';

const BADGES: Record<TransferState, Omit<BadgeProps, 'label'>> = {
  queued: { tone: 'warning', icon: 'schedule' },
  uploading: { tone: 'primary', icon: 'upload' },
  refused: { tone: 'error', icon: 'error-outline' },
  scanning: { tone: 'warning', icon: 'shield' },
  blocked: { tone: 'error', icon: 'block' },
  scanFailed: { tone: 'error', icon: 'gpp-maybe' },
  clean: { tone: 'success', icon: 'verified-user' },
};

export function TransferBadge({ state }: { state: TransferState }): ReactElement {
  const t = useSyncTranslation();
  return <Badge {...BADGES[state]} label={t(`transfer.${state}`)} />;
}
