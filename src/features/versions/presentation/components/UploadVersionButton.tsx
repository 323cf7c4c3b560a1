import { Button, useActionRunner, useSnackbar } from '@/components';
import { getExtension } from '@/features/files/domain/nodeNames';
import { useQueueActions } from '@/features/sync/data/queueHooks';
import type { Node } from '@/infrastructure/api/generated/schema';
import { useSession } from '@/infrastructure/api/session';
import { useServices } from '@/infrastructure/device/services';

import { useVersionsTranslation } from '../useVersionsTranslation';

/** Replaces the file's content with a picked file of the same type and any name. */
export function UploadVersionButton({ node }: { node: Node }) {
  const t = useVersionsTranslation();
  const runAction = useActionRunner();
  const { pickDocuments } = useServices();
  const { user } = useSession();
  const { uploadFile } = useQueueActions();
  const { showMessage } = useSnackbar();

  async function pickAndQueueVersion() {
    const [file] = await pickDocuments({ multiple: false });
    if (!file) return;
    if (getExtension(file.name) !== getExtension(node.name)) {
      return showMessage(t('otherFileType', { pickedName: file.name, name: node.name }));
    }
    // The server finds the file by its id, so a recipient who cannot see its folder can replace it.
    await uploadFile(node.parentId ?? user.rootNodeId, { file, replacedNode: node });
  }

  return (
    <Button
      variant="dashed"
      icon="upload-file"
      label={t('upload')}
      onPress={() => runAction(pickAndQueueVersion)}
    />
  );
}
