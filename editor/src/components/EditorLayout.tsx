import redoIcon from '@material-design-icons/svg/filled/redo.svg';
import undoIcon from '@material-design-icons/svg/filled/undo.svg';
import type { ReactNode } from 'react';

import { commonTexts } from '@/localization/commonTexts';
import type { Access } from '@/session/protocol';
import { useEditorSession, useIsEditable, useSessionState } from '@/session/sessionContext';
import type { SessionState } from '@/session/sessionStore';

import { Banner } from './Banner';
import { DiscardedTextBanner } from './DiscardedTextBanner';
import { DocumentMenu } from './DocumentMenu';
import { EditorHeader } from './EditorHeader';
import styles from './EditorLayout.module.css';
import { IconButton } from './IconButton';
import type { MenuItem } from './MenuSheet';
import { Participants } from './Participants';
import { SaveState } from './SaveState';

export interface EditHistory {
  canUndo: boolean;
  canRedo: boolean;
  undo: () => void;
  redo: () => void;
}

interface EditorLayoutProps {
  history: EditHistory;
  headerActions?: ReactNode;
  menuItems?: MenuItem[];
  /** Sits above the keyboard. Hidden in preview mode. */
  footer?: ReactNode;
  /** Fills a flex column and scrolls by itself. */
  children: ReactNode;
}

export function EditorLayout(props: EditorLayoutProps): ReactNode {
  const { history, headerActions, menuItems = [], footer, children } = props;
  const { mode, config } = useEditorSession();
  const isEditable = useIsEditable();
  const notice = useSessionState((state) => selectNotice(state, config.access));
  const redoItem: MenuItem = {
    icon: redoIcon,
    label: commonTexts.redo,
    isDisabled: !history.canRedo,
    onSelect: history.redo,
  };

  return (
    <div className={styles.layout}>
      <EditorHeader subtitle={<SaveState />}>
        <Participants />
        {headerActions}
        {isEditable && (
          <IconButton
            icon={undoIcon}
            label={commonTexts.undo}
            isDisabled={!history.canUndo}
            onClick={history.undo}
          />
        )}
        <DocumentMenu items={isEditable ? [redoItem, ...menuItems] : menuItems} />
      </EditorHeader>
      {notice && <Banner message={notice} />}
      <DiscardedTextBanner />
      <main className={styles.content}>{children}</main>
      {mode !== 'preview' && <footer className={styles.footer}>{footer}</footer>}
    </div>
  );
}

function selectNotice(state: SessionState, initialAccess: Access): string | null {
  const { access, hasExportFailed } = state;
  const { notices } = commonTexts;
  if (access === 'storageFull' || access === 'replacementPending') return notices[access];
  if (access === 'view' && initialAccess === 'edit') return notices.editRevoked;
  return access === 'edit' && hasExportFailed ? notices.exportFailed : null;
}
