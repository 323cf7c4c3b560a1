import { type ReactElement, useEffect, useState } from 'react';

import { EmptyState, Header, IconButton, List, Screen } from '@/components';
import { useOperations } from '@/features/sync/data/queueHooks';
import { useSyncRuntime } from '@/features/sync/data/syncContext';
import type { Operation } from '@/features/sync/domain/operation';
import { findStalledOperations } from '@/features/sync/domain/queueTransitions';
import { OfflineBanner } from '@/features/sync/presentation/components/SyncBanner';

import { isPending, type TrackedUpload } from '../../data/ScanTracker';
import { useTrackedUploads } from '../../data/useTrackedUploads';
import { OperationRow } from '../components/OperationRow';
import { RefusedOperationSheet } from '../components/RefusedOperationSheet';
import { TrackedUploadRow } from '../components/TrackedUploadRow';
import { useUploadsTranslation } from '../useUploadsTranslation';

const SECTIONS = ['refused', 'active', 'finished'] as const;

type Item = Operation | TrackedUpload;

function getSection(item: Item): (typeof SECTIONS)[number] {
  if ('node' in item) return isPending(item) ? 'active' : 'finished';
  return item.refusal ? 'refused' : 'active';
}

/** Lists the waiting and refused operations, and the scan results of this device's uploads. */
export function UploadsScreen(): ReactElement {
  const t = useUploadsTranslation();
  const { scanTracker } = useSyncRuntime();
  const operations = useOperations();
  const uploads = useTrackedUploads();
  const [selectedOperation, setSelectedOperation] = useState<Operation | null>(null);

  useEffect(() => void scanTracker.markResultsSeen(), [scanTracker, uploads]);

  const stalledOperations = findStalledOperations(operations);
  const allItems = [...operations, ...uploads];
  const items = SECTIONS.flatMap((section) =>
    allItems.filter((item) => getSection(item) === section),
  );
  const finishedCount = uploads.filter((upload) => !isPending(upload)).length;
  const summary = t('summary', { finished: finishedCount, total: items.length });

  return (
    <Screen>
      <Header
        title={t('title')}
        subtitle={items.length > 0 ? summary : undefined}
        actions={
          finishedCount > 0 && (
            <IconButton
              icon="playlist-remove"
              label={t('clearFinished')}
              onPress={() => scanTracker.removeFinishedUploads()}
            />
          )
        }
      />
      <OfflineBanner />
      <List
        items={items}
        getKey={(item) => ('node' in item ? item.node.id : item.id)}
        getSectionTitle={(item) => t(`sections.${getSection(item)}`)}
        renderItem={(item) =>
          'node' in item ? (
            <TrackedUploadRow upload={item} />
          ) : (
            <OperationRow
              operation={item}
              isStalled={stalledOperations.has(item)}
              onShowOptions={() => setSelectedOperation(item)}
            />
          )
        }
        emptyState={
          <EmptyState icon="cloud-done" title={t('empty.title')} message={t('empty.message')} />
        }
      />
      {selectedOperation && (
        <RefusedOperationSheet
          operation={selectedOperation}
          onClose={() => setSelectedOperation(null)}
        />
      )}
    </Screen>
  );
}
