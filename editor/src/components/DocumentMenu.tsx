import commentIcon from '@material-design-icons/svg/filled/chat_bubble.svg';
import moreIcon from '@material-design-icons/svg/filled/more_vert.svg';
import saveIcon from '@material-design-icons/svg/filled/save.svg';
import { useState, type ReactNode } from 'react';

import { commonTexts } from '@/localization/commonTexts';
import { commitPendingInput } from '@/session/backNavigation';
import { sendToApp } from '@/session/bridge';
import type { EditorSession } from '@/session/EditorSession';
import { useEditorSession, useIsEditable } from '@/session/sessionContext';

import { IconButton } from './IconButton';
import { MenuSheet, type MenuItem } from './MenuSheet';
import { useKeyBindings } from './useKeyBindings';
import { showSnackbar } from './Snackbar';

async function saveVersion(session: EditorSession): Promise<void> {
  commitPendingInput();
  const isSaved = await session.saveVersion();
  showSnackbar(isSaved ? commonTexts.versionSaved : commonTexts.versionNotSaved);
}

/** The header's menu: the editor's own `items`, then comments and saving a version. */
export function DocumentMenu({ items }: { items: MenuItem[] }): ReactNode {
  const session = useEditorSession();
  const isEditable = useIsEditable();
  const [isOpen, setIsOpen] = useState(false);

  useKeyBindings(() => (isEditable ? { 'Mod+s': () => void saveVersion(session) } : {}));

  const allItems = [...items];
  if (session.config.canComment) {
    const onSelect = (): void => sendToApp({ type: 'openComments' });
    allItems.push({ icon: commentIcon, label: commonTexts.comments, onSelect });
  }
  if (isEditable) {
    const onSelect = (): void => void saveVersion(session);
    allItems.push({ icon: saveIcon, label: commonTexts.saveVersion, onSelect });
  }
  if (allItems.length === 0) return null;

  const { fileName } = session.config;
  return (
    <>
      <IconButton icon={moreIcon} label={commonTexts.more} onClick={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={fileName} items={allItems} onClose={() => setIsOpen(false)} />}
    </>
  );
}
