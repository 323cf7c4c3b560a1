import { useQueueActions } from '@/features/sync/data/queueHooks';
import { useCommonTranslation } from '@/infrastructure/localization';

import { useFilesTranslation } from '../useFilesTranslation';
import { NameSheet } from './NameSheet';

interface NewFolderSheetProps {
  parentId: string;
  onCreated?: (folderId: string) => void;
  onClose: () => void;
}

export function NewFolderSheet({ parentId, onCreated, onClose }: NewFolderSheetProps) {
  const t = useFilesTranslation();
  const tCommon = useCommonTranslation();
  const { createFolder } = useQueueActions();

  async function submitName(name: string) {
    const folderId = await createFolder(parentId, name);
    onClose();
    onCreated?.(folderId);
  }

  return (
    <NameSheet
      title={t('create.folder.title')}
      submitLabel={tCommon('create')}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
