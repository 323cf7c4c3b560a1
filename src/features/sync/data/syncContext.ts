import { createContext } from 'react';

import type { Downloads } from '@/features/offline/data/Downloads';
import type { OfflineNodes } from '@/features/offline/data/OfflineNodes';
import type { ScanTracker } from '@/features/uploads/data/ScanTracker';
import type { LiveUpdates } from '@/infrastructure/live/LiveUpdates';
import { useRequiredContext } from '@/infrastructure/react/useRequiredContext';

import type { OperationQueue } from '../domain/OperationQueue';
import type { NodeCache } from './NodeCache';
import type { OperationSender } from './OperationSender';
import type { UploadFiles } from './UploadFiles';

/** The objects that keep one session's device and the server in step. */
export interface SyncRuntime {
  queue: OperationQueue;
  sender: OperationSender;
  uploadFiles: UploadFiles;
  scanTracker: ScanTracker;
  nodeCache: NodeCache;
  downloads: Downloads;
  offlineNodes: OfflineNodes;
  liveUpdates: LiveUpdates;
}

export const SyncContext = createContext<SyncRuntime | null>(null);

export function useSyncRuntime(): SyncRuntime {
  return useRequiredContext(SyncContext, 'SyncContext');
}
