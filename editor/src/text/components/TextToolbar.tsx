import addIcon from '@material-design-icons/svg/filled/add.svg';
import imageIcon from '@material-design-icons/svg/filled/image.svg';
import pageBreakIcon from '@material-design-icons/svg/filled/insert_page_break.svg';
import linkIcon from '@material-design-icons/svg/filled/link.svg';
import tableIcon from '@material-design-icons/svg/filled/table_chart.svg';
import type { Editor } from '@tiptap/core';
import { useState, type ReactNode } from 'react';

import { Toolbar } from '@/components/Toolbar';
import { useKeyBindings } from '@/components/useKeyBindings';
import { AlignmentButton } from '@/richText/controls/AlignmentButton';
import { ListButton } from '@/richText/controls/ListButton';
import { MarkButton } from '@/richText/controls/MarkButton';
import { MenuButton } from '@/richText/controls/SheetButton';
import { TextColorButton } from '@/richText/controls/TextColorButton';
import { TextFormatButton } from '@/richText/controls/TextFormatButton';
import { useEditorSession } from '@/session/sessionContext';

import { insertImage, insertPageBreak } from '../editing/insertion';
import type { Definitions } from '../model/definitions';
import { texts } from '../texts';
import styles from './bars.module.css';
import { ContextBar } from './ContextBar';
import { LinkDialog } from './LinkDialog';
import { NewTableDialog } from './NewTableDialog';
import { StylePicker } from './StylePicker';

export function TextToolbar(props: { editor: Editor; definitions: Definitions }): ReactNode {
  const { editor, definitions } = props;
  const { pickImage } = useEditorSession();
  const [dialog, setDialog] = useState<'link' | 'table' | null>(null);
  useKeyBindings(() => ({ 'Mod+k': () => setDialog('link') }));

  const insertPickedImage = async (): Promise<void> => {
    const image = await pickImage();
    if (image && editor.isEditable) editor.commands.command(insertImage(image, definitions.page));
  };
  const insertItems = [
    { icon: imageIcon, label: texts.image.title, onSelect: insertPickedImage },
    { icon: tableIcon, label: texts.table.title, onSelect: () => setDialog('table') },
    { icon: linkIcon, label: texts.link.title, onSelect: () => setDialog('link') },
    {
      icon: pageBreakIcon,
      label: texts.pageBreak,
      onSelect: () => editor.commands.command(insertPageBreak),
    },
  ];

  return (
    <>
      <ContextBar {...props} onEditLink={() => setDialog('link')} />
      <Toolbar label={texts.toolbar}>
        <TextFormatButton editor={editor}>
          <StylePicker {...props} />
        </TextFormatButton>
        <MarkButton editor={editor} mark="bold" />
        <MarkButton editor={editor} mark="italic" />
        <span className={styles.tabletOnly}>
          <MarkButton editor={editor} mark="underline" />
          <MarkButton editor={editor} mark="strike" />
        </span>
        <TextColorButton editor={editor} />
        <ListButton editor={editor} />
        <AlignmentButton editor={editor} />
        <MenuButton icon={addIcon} label={texts.insert} items={insertItems} />
      </Toolbar>
      {dialog === 'link' && <LinkDialog editor={editor} onClose={() => setDialog(null)} />}
      {dialog === 'table' && <NewTableDialog editor={editor} onClose={() => setDialog(null)} />}
    </>
  );
}
