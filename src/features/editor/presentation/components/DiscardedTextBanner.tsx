import { truncate } from 'es-toolkit/compat';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner, useDialog } from '@/components';
import { useServices } from '@/infrastructure/device/services';

import { useUnsentEditQueue } from '../../data/UnsentEditProvider';
import { useEditorTranslation } from '../useEditorTranslation';

const EXCERPT_LENGTH = 200;

/** Offers what was typed into a paragraph that is gone, once the editor is closed. */
export function DiscardedTextBanner(): ReactElement | null {
  const t = useEditorTranslation();
  const { requestChoice } = useDialog();
  const { copyText } = useServices();
  const queue = useUnsentEditQueue();
  const [entry] = useStore(queue.discardedTexts);
  if (!entry) return null;

  const [id, { fileName, text }] = entry;
  const title = t('discardedText.banner', { name: fileName });

  async function offerText(): Promise<void> {
    const choice = await requestChoice({
      title,
      message: t('discardedText.message', { excerpt: truncate(text, { length: EXCERPT_LENGTH }) }),
      choices: [
        { value: 'copy', label: t('discardedText.copy') },
        { value: 'discard', label: t('discard'), variant: 'destructive' },
      ],
    });
    if (choice === 'copy') await copyText(text);
    if (choice) await queue.setDiscardedText(id, undefined);
  }

  return (
    <Banner icon="content-copy" message={title} action={{ label: t('show'), onPress: offerText }} />
  );
}
