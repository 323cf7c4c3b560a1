import { useNavigation } from '@react-navigation/native';

import { ActionSheet, useOfflineReason, type SheetAction } from '@/components';
import { useOfflineAction } from '@/features/offline/presentation/useOfflineAction';
import { useOpenIn } from '@/features/offline/presentation/useOpenIn';
import { useIsUnsentNode } from '@/features/sync/data/queueHooks';
import { useDiscardAction } from '@/features/uploads/presentation/useDiscardOperation';

import { useOpenNodeSheet, type NodeMenuOptions } from '../nodeSheets';
import { useFilesTranslation } from '../useFilesTranslation';
import { useNodeCommands } from '../useNodeCommands';
import { useNodeLabels } from '../useNodeLabels';
import { NodeTile } from './NodeTile';

export function NodeMenuSheet({
  node,
  onSelect,
  onTrash,
  onClose,
}: NodeMenuOptions & { onClose: () => void }) {
  const t = useFilesTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenNodeSheet();
  const offlineAction = useOfflineAction(node);
  const discardAction = useDiscardAction(node.id);
  const { openNode } = useOpenIn();
  const { trashNodes } = useNodeCommands();
  const { getSummary } = useNodeLabels();
  const isUnsent = useIsUnsentNode(node.id);
  const disabledReason = useOfflineReason();
  const { canShare, canRename, canMove, canEdit, canTrash } = node.capabilities;
  const hasContent = node.currentVersionId !== null;

  /** Marks an action that the operation queue cannot defer. */
  function requireServer(action: SheetAction): SheetAction {
    return { ...action, isHidden: action.isHidden || isUnsent, disabledReason };
  }

  const actions: (SheetAction | null | undefined)[] = [
    requireServer({
      label: t('actions.share'),
      icon: 'person-add',
      isHidden: !canShare,
      onPress: () => openSheet({ type: 'share', node }),
    }),
    {
      label: t('actions.openIn'),
      icon: 'open-in-new',
      isHidden: !hasContent,
      onPress: () => openNode(node),
    },
    offlineAction,
    {
      label: t('actions.rename'),
      icon: 'drive-file-rename-outline',
      isHidden: !canRename,
      onPress: () => openSheet({ type: 'rename', node }),
    },
    requireServer({
      label: t('actions.move'),
      icon: 'drive-file-move',
      isHidden: !canMove,
      onPress: () => openSheet({ type: 'move', nodes: [node] }),
    }),
    requireServer({
      label: t('actions.copy'),
      icon: 'content-copy',
      isHidden: node.kind !== 'folder' && !hasContent,
      onPress: () => openSheet({ type: 'copy', nodes: [node] }),
    }),
    requireServer({
      label: t('actions.tags'),
      icon: 'sell',
      isHidden: !canEdit,
      onPress: () => openSheet({ type: 'tags', node }),
    }),
    {
      label: t('actions.versions'),
      icon: 'history',
      isHidden: !canEdit || !hasContent,
      onPress: () => navigation.navigate('FileDetail', { nodeId: node.id, tab: 'versions' }),
    },
    onSelect && requireServer({ label: t('actions.select'), icon: 'checklist', onPress: onSelect }),
    requireServer({
      label: t('actions.delete'),
      icon: 'delete',
      isDestructive: true,
      isHidden: !canTrash,
      onPress: () => {
        onTrash?.();
        void trashNodes([node]);
      },
    }),
    discardAction,
  ];

  return (
    <ActionSheet
      title={node.name}
      subtitle={getSummary(node)}
      leading={<NodeTile node={node} />}
      actions={actions.filter((action) => !!action)}
      onClose={onClose}
    />
  );
}
