import { useDialog, useSnackbar } from '@/components';
import { hasErrorCode } from '@/infrastructure/api/ApiError';
import type { Node } from '@/infrastructure/api/generated/schema';

import { useNodeBatchWrites } from '../data/useNodeBatchWrites';
import { useBatchReport } from './useBatchReport';
import { useFilesTranslation } from './useFilesTranslation';
import { useNodeLabels } from './useNodeLabels';

interface NodeCommands {
  trashNodes: (nodes: Node[]) => Promise<void>;
  moveNodes: (nodes: Node[], destination: Node) => Promise<void>;
  copyNodes: (nodes: Node[], destination: Node) => Promise<void>;
}

/** The actions on one or many nodes, with their questions, result messages and Undo. */
export function useNodeCommands(): NodeCommands {
  const t = useFilesTranslation();
  const writes = useNodeBatchWrites();
  const reportBatch = useBatchReport();
  const { confirmAction } = useDialog();
  const { showMessage } = useSnackbar();
  const { getDisplayName, getSubject } = useNodeLabels();

  async function trashNodes(nodes: Node[]) {
    const result = await writes.trashNodes(nodes);
    reportBatch(
      result,
      (subject) => t('results.trashed', { subject }),
      async () => reportBatch(await writes.restoreNodes(result.succeeded)),
    );
  }

  async function copyNodes(nodes: Node[], destination: Node) {
    showMessage(t('copy.inProgress'));
    const folderName = getDisplayName(destination);
    const result = await writes.copyNodes(nodes, destination.id);
    reportBatch(result, (subject) => t('results.copied', { subject, folderName }));
  }

  async function offerCopy(nodes: Node[], destination: Node) {
    const isConfirmed = await confirmAction({
      title: t('move.forbiddenTitle'),
      message: t('move.forbiddenMessage', { subject: getSubject(nodes) }),
      confirmLabel: t('actions.copy'),
    });
    if (isConfirmed) await copyNodes(nodes, destination);
  }

  function confirmDriveChange(folderName: string) {
    return confirmAction({
      title: t('move.otherDriveTitle', { folderName }),
      message: t('move.otherDriveMessage'),
      confirmLabel: t('actions.move'),
    });
  }

  async function moveNodes(nodes: Node[], destination: Node) {
    const folderName = getDisplayName(destination);
    const revokesShares = nodes.some(
      (node) => node.driveId !== destination.driveId && node.capabilities.canMoveToOtherDrive,
    );
    if (revokesShares && !(await confirmDriveChange(folderName))) return;

    const result = await writes.moveNodes(nodes, destination.id);
    if (result.succeeded.length === 0 && hasErrorCode(result.error, 'permission_denied')) {
      return offerCopy(nodes, destination);
    }
    reportBatch(
      result,
      (subject) => t('results.moved', { subject, folderName }),
      async () => reportBatch(await writes.revertMove(result.succeeded)),
    );
  }

  return { trashNodes, moveNodes, copyNodes };
}
