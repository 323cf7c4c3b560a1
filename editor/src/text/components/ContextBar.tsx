import deleteIcon from '@material-design-icons/svg/filled/delete.svg';
import editIcon from '@material-design-icons/svg/filled/edit.svg';
import linkIcon from '@material-design-icons/svg/filled/link.svg';
import unlinkIcon from '@material-design-icons/svg/filled/link_off.svg';
import lockIcon from '@material-design-icons/svg/filled/lock.svg';
import openIcon from '@material-design-icons/svg/filled/open_in_new.svg';
import { NodeSelection, type EditorState } from '@tiptap/pm/state';
import { isInTable } from '@tiptap/pm/tables';
import { useEditorState, type Editor } from '@tiptap/react';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { isSafeUrl } from '@/richText/link';
import { useEditorSession } from '@/session/sessionContext';

import { getSelectedAddress, removeLink } from '../editing/links';
import type { Definitions } from '../model/definitions';
import { isLocked } from '../schema/atoms';
import { getLockedLabel, texts } from '../texts';
import { ContextRow } from './ContextRow';
import { ImageBar } from './ImageBar';
import { TableBar } from './TableBar';

interface ContextBarProps {
  editor: Editor;
  definitions: Definitions;
  onEditLink: () => void;
}

function describeSelection(state: EditorState) {
  const node = state.selection instanceof NodeSelection ? state.selection.node : null;
  return {
    image: node?.type.name === 'image' ? { ...node.attrs } : null,
    lockedLabel: node && isLocked(node) ? getLockedLabel(node.attrs.kind) : null,
    address: getSelectedAddress(state),
    isTable: isInTable(state),
  };
}

/** The actions for the selected image, locked content, link or table. */
export function ContextBar({ editor, definitions, onEditLink }: ContextBarProps): ReactNode {
  const { openLink } = useEditorSession();
  const { image, lockedLabel, address, isTable } = useEditorState({
    editor,
    selector: () => describeSelection(editor.state),
  });

  if (image)
    return <ImageBar editor={editor} image={image} textWidth={definitions.page.textWidth} />;
  if (lockedLabel) {
    return (
      <ContextRow icon={lockIcon} label={lockedLabel} description={texts.locked.explanation}>
        <IconButton
          icon={deleteIcon}
          label={texts.delete}
          onClick={() => editor.commands.deleteSelection()}
        />
      </ContextRow>
    );
  }
  if (address) {
    return (
      <ContextRow icon={linkIcon} label={address.replace(/^(https:\/\/|mailto:)|\/$/g, '')}>
        {isSafeUrl(address) && (
          <IconButton icon={openIcon} label={texts.link.open} onClick={() => openLink(address)} />
        )}
        <IconButton icon={editIcon} label={texts.link.edit} onClick={onEditLink} />
        <IconButton
          icon={unlinkIcon}
          label={texts.link.remove}
          onClick={() => editor.commands.command(removeLink)}
        />
      </ContextRow>
    );
  }
  return isTable && <TableBar editor={editor} />;
}
