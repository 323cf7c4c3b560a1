import { View } from 'react-native';

import {
  Badge,
  Button,
  IconButton,
  Row,
  Text,
  useActionRunner,
  useIsNarrowLayout,
} from '@/components';
import { useOpenIn } from '@/features/offline/presentation/useOpenIn';
import { TRANSFER_STATES_BY_SCAN_STATE } from '@/features/sync/data/useSyncState';
import { TransferBadge } from '@/features/sync/presentation/components/TransferBadge';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { Node, Version } from '@/infrastructure/api/generated/schema';
import { useSession } from '@/infrastructure/api/session';
import { useCommonTranslation, useFormatters } from '@/infrastructure/localization';
import { createStyleHook } from '@/infrastructure/theme';

import { useRestoreVersionMutation } from '../../data/versionQueries';
import { useVersionsTranslation } from '../useVersionsTranslation';

export function VersionRow({ node, version }: { node: Node; version: Version }) {
  const styles = useStyles();
  const t = useVersionsTranslation();
  const tCommon = useCommonTranslation();
  const { user } = useSession();
  const { openDownload } = useOpenIn();
  const { formatByteCount, formatTime } = useFormatters();
  const { number, restoredFromNumber, scanState, isCurrent } = version;
  const isClean = scanState === 'clean';
  const time = formatTime(version.createdAt);
  const authorName = version.authorId === user.id ? tCommon('you') : version.authorName;
  const details = `${authorName} · ${formatByteCount(version.sizeBytes)}`;
  const download = {
    url: `/nodes/${node.id}/versions/${number}/content`,
    name: node.name,
    mimeType: node.mime,
  };

  return (
    <Row
      accessibilityLabel={`${t('version', { number })}, ${time}, ${details}`}
      title={time}
      subtitle={details}
      leading={
        <View style={styles.number}>
          <Text weight="semibold" maxFontSizeMultiplier={1}>
            {number}
          </Text>
        </View>
      }
      value={
        isClean ? (
          isCurrent && <Badge tone="success" label={t('current')} />
        ) : (
          <TransferBadge state={TRANSFER_STATES_BY_SCAN_STATE[scanState]} />
        )
      }
      trailing={isClean && !isCurrent && <RestoreButton nodeId={node.id} number={number} />}
      onPress={isClean ? () => openDownload(download) : undefined}
    >
      {restoredFromNumber !== null && (
        <Text variant="secondary">{t('restoredFrom', { number: restoredFromNumber })}</Text>
      )}
    </Row>
  );
}

function RestoreButton({ nodeId, number }: { nodeId: string; number: number }) {
  const t = useVersionsTranslation();
  const mutation = useRestoreVersionMutation(nodeId);
  const runAction = useActionRunner();
  const isOnline = useIsOnline();
  const isNarrowLayout = useIsNarrowLayout();
  const accessibilityLabel = t('restoreVersion', { number });

  function restoreVersion() {
    void runAction(() => mutation.mutateAsync(number), {
      confirmation: {
        title: t('restoreTitle', { number }),
        message: t('restoreMessage'),
        confirmLabel: t('restore'),
      },
      successMessage: t('restored', { number }),
    });
  }

  return isNarrowLayout ? (
    <IconButton
      icon="restore"
      color="primary"
      label={accessibilityLabel}
      isDisabled={!isOnline || mutation.isPending}
      onPress={restoreVersion}
    />
  ) : (
    <Button
      variant="text"
      label={t('restore')}
      accessibilityLabel={accessibilityLabel}
      isDisabled={!isOnline}
      isLoading={mutation.isPending}
      onPress={restoreVersion}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  number: {
    minWidth: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.input,
  },
}));
