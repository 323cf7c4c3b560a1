import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner, useDialog } from '@/components';
import { useCommonTranslation } from '@/infrastructure/localization';

import { useUnsentEditQueue } from '../../data/UnsentEditProvider';
import { useEditorTranslation } from '../useEditorTranslation';

/** Offers retry and discard for edits that the server refused after their editor had closed. */
export function RefusedEditBanner(): ReactElement | null {
  const t = useEditorTranslation();
  const tCommon = useCommonTranslation();
  const { requestChoice } = useDialog();
  const queue = useUnsentEditQueue();
  const [firstEntry] = useStore(queue.refusedEdits);
  if (!firstEntry) return null;

  const [pageId, edit] = firstEntry;
  const title = t('refusedEdit.banner', { name: edit.fileName });

  async function resolveRefusal(): Promise<void> {
    const choice = await requestChoice({
      title,
      message: t('refusedEdit.message'),
      choices: [
        { value: 'retry', label: tCommon('retry') },
        { value: 'discard', label: t('refusedEdit.discard'), variant: 'destructive' },
      ],
    });
    if (choice === 'retry') queue.requestSending(pageId);
    if (choice === 'discard') await queue.removeEdit(pageId);
  }

  const action = { label: t('refusedEdit.show'), onPress: resolveRefusal };
  return <Banner tone="error" icon="sync-problem" message={title} action={action} />;
}
