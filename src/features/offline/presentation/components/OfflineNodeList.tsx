import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner, EmptyState, IconButton, List, ProgressBar, Text, useSnackbar } from '@/components';
import { NodeRow } from '@/features/files/presentation/components/NodeRow';
import { useOperations } from '@/features/sync/data/queueHooks';
import { useSyncRuntime } from '@/features/sync/data/syncContext';
import { applyOperations, sortFoldersFirst } from '@/features/sync/domain/queueOverlay';
import { NodeSyncStatus } from '@/features/sync/presentation/components/NodeSyncStatus';
import type { Node } from '@/infrastructure/api/generated/schema';
import { useSession } from '@/infrastructure/api/session';
import { useErrorMessage, useFormatters } from '@/infrastructure/localization';

import { useDownloadedBytes, useOfflineState, useOfflineTree } from '../../data/offlineHooks';
import { listPinnedNodes, listSubtree, sumFileBytes } from '../../domain/offlineTree';
import { useOfflineTranslation } from '../useOfflineTranslation';

/** The "Offline" segment of Files. */
export function OfflineNodeList(): ReactElement {
  const t = useOfflineTranslation();
  const { formatByteCount } = useFormatters();
  const { isTrustedDevice } = useSession();
  const { offlineNodes } = useSyncRuntime();
  const operations = useOperations();
  const tree = useOfflineTree();
  const downloadError = useStore(offlineNodes.downloadError);
  const getErrorMessage = useErrorMessage();
  const nodes = sortFoldersFirst(listPinnedNodes(tree)).map((node) =>
    applyOperations(node, operations),
  );

  return (
    <List
      items={nodes}
      getKey={(node) => node.id}
      renderItem={(node) => <OfflineNodeRow node={node} />}
      onRefresh={() => offlineNodes.refreshAll()}
      header={
        nodes.length > 0 && (
          <>
            {downloadError !== null && (
              <Banner
                isInline
                tone="error"
                icon="error-outline"
                message={getErrorMessage(downloadError)}
              />
            )}
            {!isTrustedDevice && <Banner isInline tone="primary" message={t('sharedDevice')} />}
            <Text variant="secondary">
              {t('totalSize', { size: formatByteCount(sumFileBytes(tree.values())) })}
            </Text>
          </>
        )
      }
      emptyState={
        <EmptyState icon="offline-pin" title={t('empty.title')} message={t('empty.message')} />
      }
    />
  );
}

function OfflineNodeRow({ node }: { node: Node }): ReactElement {
  const t = useOfflineTranslation();
  const { formatByteCount } = useFormatters();
  const { showError } = useSnackbar();
  const { offlineNodes } = useSyncRuntime();
  const isComplete = useOfflineState(node.id) === 'complete';
  const downloadedBytes = useDownloadedBytes(node.id);
  const files = listSubtree(useOfflineTree(), node.id).filter(
    (entry) => entry.node.kind !== 'folder',
  );
  const totalBytes = sumFileBytes(files);
  const total = formatByteCount(totalBytes);

  if (isComplete) {
    const fileCount = t('fileCount', { count: files.length });
    const text = node.kind === 'folder' ? `${total} · ${fileCount}` : total;
    return <NodeRow node={node} subtitle={<NodeSyncStatus node={node} text={text} />} />;
  }
  return (
    <NodeRow
      node={node}
      subtitle={t('progress', { received: formatByteCount(Math.round(downloadedBytes)), total })}
      trailing={
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('cancelDownload', { name: node.name })}
          onPress={() => offlineNodes.unpinNode(node).catch(showError)}
        />
      }
    >
      <ProgressBar label={node.name} fraction={downloadedBytes / totalBytes} />
    </NodeRow>
  );
}
