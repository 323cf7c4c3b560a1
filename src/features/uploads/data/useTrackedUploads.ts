import { useStore } from 'zustand';

import { useSyncRuntime } from '@/features/sync/data/syncContext';

import type { TrackedUpload } from './ScanTracker';

export function useTrackedUploads(): TrackedUpload[] {
  return [...useStore(useSyncRuntime().scanTracker.records.store).values()];
}
