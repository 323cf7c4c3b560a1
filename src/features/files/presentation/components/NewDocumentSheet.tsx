import { useNavigation } from '@react-navigation/native';

import type { DocumentType } from '@/infrastructure/api/generated/schema';
import { useCommonTranslation } from '@/infrastructure/localization';

import { useCreateDocumentMutation } from '../../data/nodeMutations';
import { useFilesTranslation } from '../useFilesTranslation';
import { NameSheet } from './NameSheet';

interface NewDocumentSheetProps {
  parentId: string;
  documentType: DocumentType;
  onClose: () => void;
}

export function NewDocumentSheet({ parentId, documentType, onClose }: NewDocumentSheetProps) {
  const t = useFilesTranslation();
  const tCommon = useCommonTranslation();
  const navigation = useNavigation();
  const creation = useCreateDocumentMutation();

  async function submitName(name: string) {
    const { id: nodeId } = await creation.mutateAsync({ parentId, documentType, name });
    onClose();
    // Closing the editor returns to the file's detail.
    navigation.navigate('FileDetail', { nodeId });
    navigation.navigate('Editor', { nodeId });
  }

  return (
    <NameSheet
      title={t(`create.${documentType}.title`)}
      submitLabel={tCommon('create')}
      initialName={t(`create.${documentType}.defaultName`)}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
