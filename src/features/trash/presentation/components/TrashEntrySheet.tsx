import { ActionSheet, useActionRunner, useOfflineReason, useSnackbar } from '@/components';
import { FileIcon } from '@/features/files/presentation/components/FileIcon';
import { useOpenNode } from '@/features/files/presentation/useOpenNode';
import type { TrashEntry } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';

import { useTrashWrites } from '../../data/trashQueries';
import { useTrashTranslation } from '../useTrashTranslation';

export function TrashEntrySheet({ entry, onClose }: { entry: TrashEntry; onClose: () => void }) {
  const { id, name, deletedAt } = entry;
  const t = useTrashTranslation();
  const openNode = useOpenNode();
  const runAction = useActionRunner();
  const disabledReason = useOfflineReason();
  const { restoreEntry, deleteEntry } = useTrashWrites();
  const { showMessage } = useSnackbar();
  const { formatDateTime } = useFormatters();

  async function restoreAndReport() {
    const node = await restoreEntry(id);
    showMessage(t('restored', { name: node.name }), {
      label: t('open'),
      onPress: () => openNode(node),
    });
  }

  function confirmAndDelete() {
    void runAction(() => deleteEntry(id), {
      confirmation: {
        title: t('deleteTitle', { name }),
        message: t('deleteMessage'),
        confirmLabel: t('deletePermanently'),
        isDestructive: true,
      },
      successMessage: t('deleted', { name }),
    });
  }

  return (
    <ActionSheet
      title={name}
      subtitle={deletedAt ? t('deletedAt', { time: formatDateTime(deletedAt) }) : undefined}
      leading={<FileIcon name={name} kind={entry.kind} />}
      actions={[
        {
          label: t('restore'),
          icon: 'restore',
          disabledReason,
          onPress: () => runAction(restoreAndReport),
        },
        {
          label: t('deletePermanently'),
          icon: 'delete-forever',
          isDestructive: true,
          isHidden: !entry.capabilities.canDeletePermanently,
          disabledReason,
          onPress: confirmAndDelete,
        },
      ]}
      onClose={onClose}
    />
  );
}
