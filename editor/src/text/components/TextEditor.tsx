import countIcon from '@material-design-icons/svg/filled/numbers.svg';
import searchIcon from '@material-design-icons/svg/filled/search.svg';
import { useEditorState } from '@tiptap/react';
import { useState, type ReactNode } from 'react';

import { EditorLayout } from '@/components/EditorLayout';
import { useKeyBindings } from '@/components/useKeyBindings';
import { useIsEditable } from '@/session/sessionContext';

import type { DeletionRequest } from '../editing/lockedContentGuard';
import { texts } from '../texts';
import { DeletionDialog } from './DeletionDialog';
import { DocumentPage } from './DocumentPage';
import { SearchBar } from './SearchBar';
import { StatisticsSheet } from './StatisticsSheet';
import { TextToolbar } from './TextToolbar';
import { useTextEditor } from './useTextEditor';

export function TextEditor(): ReactNode {
  const isEditable = useIsEditable();
  const [deletionRequest, setDeletionRequest] = useState<DeletionRequest | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const [isCounting, setIsCounting] = useState(false);
  const { editor, renderer } = useTextEditor(setDeletionRequest);
  useKeyBindings(() => ({ 'Mod+f': () => setIsSearching(true) }));

  const historyState = useEditorState({
    editor,
    selector: () => ({ canUndo: editor.can().undo(), canRedo: editor.can().redo() }),
  });
  const history = {
    ...historyState,
    undo: () => editor.commands.undo(),
    redo: () => editor.commands.redo(),
  };
  const menuItems = [
    {
      icon: searchIcon,
      label: isEditable ? texts.search.findAndReplace : texts.search.find,
      onSelect: () => setIsSearching(true),
    },
    { icon: countIcon, label: texts.statistics.title, onSelect: () => setIsCounting(true) },
  ];
  const footer = isSearching ? (
    <SearchBar editor={editor} onClose={() => setIsSearching(false)} />
  ) : (
    isEditable && <TextToolbar editor={editor} definitions={renderer.definitions} />
  );

  return (
    <EditorLayout history={history} menuItems={menuItems} footer={footer}>
      <DocumentPage editor={editor} renderer={renderer} />
      {isCounting && <StatisticsSheet editor={editor} onClose={() => setIsCounting(false)} />}
      {isEditable && deletionRequest && (
        <DeletionDialog
          editor={editor}
          request={deletionRequest}
          onClose={() => setDeletionRequest(null)}
        />
      )}
    </EditorLayout>
  );
}
