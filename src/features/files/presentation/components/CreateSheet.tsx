import { useState } from 'react';
import { View } from 'react-native';

import { IconTile, Row, Sheet, type RowProps } from '@/components';
import { useUploadPicker } from '@/features/uploads/presentation/useUploadPicker';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { DocumentType } from '@/infrastructure/api/generated/schema';
import { useCurrentUser } from '@/infrastructure/api/session';
import { useCommonTranslation } from '@/infrastructure/localization';
import { createStyleHook, fileTypeTints, radii, spacing } from '@/infrastructure/theme';

import { useNodeQuery } from '../../data/nodeQueries';
import { useFilesTranslation } from '../useFilesTranslation';
import { useNodeLabels } from '../useNodeLabels';
import { FILE_TYPE_TILES } from './FileIcon';
import { NewDocumentSheet } from './NewDocumentSheet';
import { NewFolderSheet } from './NewFolderSheet';

const DOCUMENT_TYPES: DocumentType[] = ['text', 'spreadsheet', 'presentation'];

/** Creates in the given folder, or in My Files if there is none or the user may not add to it. */
export function CreateSheet({ folderId, onClose }: { folderId?: string; onClose: () => void }) {
  const styles = useStyles();
  const t = useFilesTranslation();
  const tCommon = useCommonTranslation();
  const isOnline = useIsOnline();
  const pickAndUpload = useUploadPicker();
  const { rootNodeId } = useCurrentUser();
  const { getDisplayName } = useNodeLabels();
  const [choice, setChoice] = useState<DocumentType | 'folder'>();
  const folder = useNodeQuery(folderId ?? rootNodeId).data;
  const target = folder?.capabilities.canAddChildren ? folder : { id: rootNodeId, name: '' };

  function startUpload() {
    onClose();
    void pickAndUpload(target.id);
  }

  if (choice === 'folder') return <NewFolderSheet parentId={target.id} onClose={onClose} />;
  if (choice)
    return <NewDocumentSheet parentId={target.id} documentType={choice} onClose={onClose} />;
  return (
    <Sheet
      title={t('create.title', { folderName: getDisplayName(target) })}
      subtitle={
        folder && folder !== target
          ? t('create.readOnlyFolder', { folderName: folder.name })
          : undefined
      }
      onClose={onClose}
    >
      <View style={styles.options}>
        <CreateOption
          title={t('create.upload')}
          subtitle={t('create.uploadHint')}
          leading={<IconTile icon="upload-file" size={44} />}
          onPress={startUpload}
        />
        <CreateOption
          title={t('create.folder.title')}
          subtitle={t('create.folder.hint')}
          leading={<IconTile icon="create-new-folder" tint={fileTypeTints.folder} size={44} />}
          onPress={() => setChoice('folder')}
        />
        {DOCUMENT_TYPES.map((documentType) => (
          <CreateOption
            key={documentType}
            title={t(`create.${documentType}.title`)}
            subtitle={isOnline ? t(`create.${documentType}.hint`) : tCommon('needsConnection')}
            leading={<IconTile {...FILE_TYPE_TILES[documentType]} size={44} />}
            isDisabled={!isOnline}
            onPress={() => setChoice(documentType)}
          />
        ))}
      </View>
    </Sheet>
  );
}

function CreateOption(props: RowProps) {
  const styles = useStyles();
  return (
    <View style={styles.option}>
      <Row indicator="chevron" {...props} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  options: { gap: spacing.sm },
  option: { borderRadius: radii.control, backgroundColor: colors.background },
}));
