import { useDialog, useSnackbar } from '@/components';
import { normalizeNodeName } from '@/features/files/domain/nodeNames';
import { useQueueActions } from '@/features/sync/data/queueHooks';
import { useSyncRuntime } from '@/features/sync/data/syncContext';
import { listLocalChildren } from '@/features/sync/data/localNodes';
import type { Node } from '@/infrastructure/api/generated/schema';
import { useSession } from '@/infrastructure/api/session';
import { type PickedFile, useServices } from '@/infrastructure/device/services';
import { useFormatters } from '@/infrastructure/localization';

import { decideReplacement, findFileByName, MAX_FILE_BYTES } from '../domain/uploadRules';
import { useUploadsTranslation } from './useUploadsTranslation';

/** Returns a function that lets the user pick files and queues them for a folder. */
export function useUploadPicker(): (folderId: string) => Promise<void> {
  const t = useUploadsTranslation();
  const { formatByteCount } = useFormatters();
  const { pickDocuments } = useServices();
  const { user, recordUserActivity } = useSession();
  const runtime = useSyncRuntime();
  const { uploadFile } = useQueueActions();
  const { requestChoice } = useDialog();
  const { showMessage, showError } = useSnackbar();

  function askAboutReplacement({ name, ownerName }: Node) {
    return requestChoice({
      title: t('duplicate.title', { name }),
      message: t('duplicate.message', { owner: ownerName }),
      choices: [
        { value: 'keepBoth', label: t('duplicate.keepBoth') },
        { value: 'replace', label: t('duplicate.replace'), variant: 'secondary' },
      ],
    });
  }

  async function queueFile(file: PickedFile, folderId: string, listedNodes: Node[]): Promise<void> {
    if (file.sizeBytes > MAX_FILE_BYTES) {
      showMessage(t('tooLarge', { name: file.name, limit: formatByteCount(MAX_FILE_BYTES) }));
      return;
    }
    const listedFile = findFileByName(listedNodes, file.name);
    const decision = decideReplacement(listedFile, user.id);
    const choice =
      decision === 'ask' && listedFile ? await askAboutReplacement(listedFile) : decision;
    if (choice === undefined) return;
    await uploadFile(folderId, {
      file: { ...file, name: normalizeNodeName(file.name) },
      replacedNode: choice === 'replace' ? listedFile : undefined,
    });
  }

  async function pickAndQueueFiles(folderId: string): Promise<void> {
    const files = await pickDocuments({ multiple: true });
    recordUserActivity();
    const listedNodes = listLocalChildren(runtime, user, folderId);
    for (const file of files) await queueFile(file, folderId, listedNodes);
  }

  return (folderId) => pickAndQueueFiles(folderId).catch(showError);
}
