import { Badge, CardRow, IconButton, Text } from '@/components';
import { FileIcon } from '@/features/files/presentation/components/FileIcon';
import { useOpenNode } from '@/features/files/presentation/useOpenNode';
import { useOpenIn } from '@/features/offline/presentation/useOpenIn';
import { TRANSFER_STATES_BY_SCAN_STATE } from '@/features/sync/data/useSyncState';
import { TransferBadge } from '@/features/sync/presentation/components/TransferBadge';
import type { SubmittedFile } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';

import { useAssignmentsTranslation } from '../useAssignmentsTranslation';

export function SubmittedFileRow({ file }: { file: SubmittedFile }) {
  const t = useAssignmentsTranslation();
  const openNode = useOpenNode();
  const { openDownload } = useOpenIn();
  const { formatByteCount } = useFormatters();
  const name = file.relativePath.slice(file.relativePath.lastIndexOf('/') + 1);
  const isClean = file.scanState === 'clean';

  function openSubmittedVersion() {
    const url = `/nodes/${file.nodeId}/versions/${file.versionNumber}/content`;
    return openDownload({ url, name, mimeType: file.mime });
  }

  return (
    <CardRow
      isFileName
      leading={<FileIcon name={name} />}
      title={file.relativePath}
      subtitle={
        <>
          <Text variant="secondary">
            {t('receipt.version', {
              size: formatByteCount(file.sizeBytes),
              number: file.versionNumber,
            })}
          </Text>
          {!isClean && <TransferBadge state={TRANSFER_STATES_BY_SCAN_STATE[file.scanState]} />}
          {file.isSuperseded && (
            <Badge tone="warning" icon="edit" label={t('receipt.superseded')} />
          )}
        </>
      }
      trailing={
        isClean && (
          <IconButton
            icon="open-in-new"
            color="secondaryText"
            label={t('receipt.openSubmittedVersion', { name })}
            onPress={openSubmittedVersion}
          />
        )
      }
      onPress={isClean ? () => openNode({ id: file.nodeId, kind: 'file' }) : undefined}
    />
  );
}
