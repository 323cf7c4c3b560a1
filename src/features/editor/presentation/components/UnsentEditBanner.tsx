import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner, useDialog } from '@/components';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import { useCommonTranslation } from '@/infrastructure/localization';

import { useQueuedEdits, useUnsentEditQueue } from '../../data/UnsentEditProvider';
import { useEditorTranslation } from '../useEditorTranslation';
import { DiscardedTextBanner } from './DiscardedTextBanner';

/** Shows the edits of a closed editor that wait for a connection, were refused or were discarded. */
export function UnsentEditBanner(): ReactElement | null {
  const t = useEditorTranslation();
  const tCommon = useCommonTranslation();
  const { requestChoice } = useDialog();
  const queue = useUnsentEditQueue();
  const isOnline = useIsOnline();
  const [queuedEdit] = useQueuedEdits();
  const [refusedEntry] = useStore(queue.refusedEdits);

  if (!refusedEntry) {
    if (isOnline || !queuedEdit) return <DiscardedTextBanner />;
    return <Banner icon="schedule" message={t('queuedEdit', { name: queuedEdit.fileName })} />;
  }

  const [pageId, edit] = refusedEntry;
  const title = t('refusedEdit.banner', { name: edit.fileName });

  async function resolveRefusal(): Promise<void> {
    const choice = await requestChoice({
      title,
      message: t('refusedEdit.message'),
      choices: [
        { value: 'retry', label: tCommon('retry') },
        { value: 'discard', label: t('discard'), variant: 'destructive' },
      ],
    });
    if (choice === 'retry') queue.requestSending(pageId);
    if (choice === 'discard') await queue.removeEdit(pageId);
  }

  const action = { label: t('show'), onPress: resolveRefusal };
  return <Banner tone="error" icon="sync-problem" message={title} action={action} />;
}
