import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedCard, Text } from '@/components';
import { useIsUnsentNode } from '@/features/sync/data/queueHooks';
import { TRANSFER_STATES_BY_SCAN_STATE } from '@/features/sync/data/useSyncState';
import { TransferBadge } from '@/features/sync/presentation/components/TransferBadge';
import { useCurrentUser } from '@/infrastructure/api/session';
import { useFormatters } from '@/infrastructure/localization';
import { spacing } from '@/infrastructure/theme';

import type { LocalNodeDetail } from '../../data/nodeQueries';
import { useAncestors } from '../../data/useAncestors';
import { useFilesTranslation } from '../useFilesTranslation';
import { useNodeLabels } from '../useNodeLabels';

export function FileMetadata({ node }: { node: LocalNodeDetail }) {
  const t = useFilesTranslation();
  const user = useCurrentUser();
  const ancestors = useAncestors(node);
  const isUnsent = useIsUnsentNode(node.id);
  const { getDisplayName } = useNodeLabels();
  const { formatByteCount, formatDateTime } = useFormatters();
  const location =
    node.parentId === null ? t('sharedWithMe') : ancestors.map(getDisplayName).join(' › ');
  // A blocked replacement leaves the clean current version in place.
  const hasCleanContent = node.scanState === 'blocked' && node.currentVersionId !== null;
  const scanState = hasCleanContent ? 'clean' : node.scanState;

  return (
    <GroupedCard>
      <MetadataRow label={t('detail.size')} value={formatByteCount(node.sizeBytes)} />
      <MetadataRow label={t('detail.modified')} value={formatDateTime(node.updatedAt)} />
      <MetadataRow
        label={t('detail.owner')}
        value={node.ownerId === user.id ? t('detail.ownedByMe') : node.ownerName}
      />
      {location !== '' && <MetadataRow label={t('detail.location')} value={location} />}
      {!isUnsent && (
        <MetadataRow
          label={t('detail.virusScan')}
          value={<TransferBadge state={TRANSFER_STATES_BY_SCAN_STATE[scanState]} />}
        />
      )}
    </GroupedCard>
  );
}

function MetadataRow({ label, value }: { label: string; value: ReactNode }) {
  return (
    <View accessible style={styles.row}>
      <Text color="secondaryText">{label}</Text>
      {typeof value === 'string' ? (
        <Text align="right" style={styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  value: { flex: 1 },
});
