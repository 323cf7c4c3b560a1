import { useDialog } from '@/components';
import { useQueueActions } from '@/features/sync/data/queueHooks';
import type { Node } from '@/infrastructure/api/generated/schema';
import { useCommonTranslation } from '@/infrastructure/localization';

import { getBaseName, getExtension } from '../../domain/nodeNames';
import { useFilesTranslation } from '../useFilesTranslation';
import { NameSheet } from './NameSheet';

export function RenameSheet({ node, onClose }: { node: Node; onClose: () => void }) {
  const t = useFilesTranslation();
  const tCommon = useCommonTranslation();
  const { renameNode } = useQueueActions();
  const { requestChoice } = useDialog();
  const extension = node.kind === 'folder' ? '' : getExtension(node.name);

  /** Resolves to the name to use, or to undefined if the user cancels. */
  async function confirmExtension(name: string): Promise<string | undefined> {
    if (extension === '' || getExtension(name) === extension) return name;
    return requestChoice({
      title: t('name.extensionTitle'),
      message: t('name.extensionMessage', { extension }),
      choices: [
        { value: `${name}.${extension}`, label: t('name.keepExtension', { extension }) },
        { value: name, label: t('name.changeExtension'), variant: 'secondary' },
      ],
    });
  }

  async function submitName(enteredName: string) {
    const name = await confirmExtension(enteredName);
    if (name === undefined) return;
    if (name !== node.name) await renameNode(node, name);
    onClose();
  }

  return (
    <NameSheet
      title={t('actions.rename')}
      submitLabel={tCommon('save')}
      initialName={node.name}
      selectionLength={extension === '' ? undefined : getBaseName(node.name).length}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
