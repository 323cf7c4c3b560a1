import type { Editor } from '@tiptap/core';
import type { CSSProperties, ReactNode, Ref } from 'react';
import type * as Y from 'yjs';

import type { TextStyle } from '../model/design';
import { texts } from '../texts';
import { useViewStore, type TextTarget } from '../viewStore';
import { EditableText } from './EditableText';
import { StaticText } from './StaticText';
import styles from './text.module.css';

interface TextBodyProps {
  text: Y.XmlFragment;
  textStyle: TextStyle;
  fontScale?: number;
  prompt?: string;
  /** Makes the text editable and gives it the focus. */
  textTarget?: TextTarget | null;
  contentRef?: Ref<HTMLDivElement>;
}

/** The text of a shape or table cell. */
export function TextBody(props: TextBodyProps): ReactNode {
  const { text, textStyle, fontScale = 1, prompt, textTarget, contentRef } = props;
  const style = {
    '--point': `${fontScale}pt`,
    '--link-color': textStyle.linkColor,
    padding: textStyle.insets.map((inset) => `${inset}px`).join(' '),
    columnCount: textStyle.columnCount > 1 ? textStyle.columnCount : undefined,
  } as CSSProperties;

  return (
    <div ref={contentRef} className={styles.text} data-wraps={textStyle.wraps} style={style}>
      {textTarget ? (
        <EditableText
          text={text}
          textStyle={textStyle}
          label={texts.slideText}
          onMount={(editor) => activateEditor(editor, textTarget)}
        />
      ) : (
        <StaticText text={text} textStyle={textStyle} prompt={prompt} />
      )}
    </div>
  );
}

function activateEditor(editor: Editor, { caretPoint }: TextTarget): void {
  const tapped = caretPoint && editor.view.posAtCoords({ left: caretPoint.x, top: caretPoint.y });
  editor.commands.setTextSelection(tapped?.pos ?? editor.state.doc.content.size);
  editor.view.focus();
  useViewStore.setState({ textEditor: editor });
  editor.on('destroy', () => useViewStore.setState({ textEditor: null }));
}
