import '../rendering/document.css';
import '../rendering/objects.css';
import '../rendering/figures.css';

import type { Node } from '@tiptap/pm/model';
import { kebabCase } from 'es-toolkit';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type MouseEvent,
  type ReactNode,
} from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { formatPoints, serializeDeclarations } from '@/richText/textStyle';
import { useEditorSession } from '@/session/sessionContext';

import { focusDocumentEnd } from '../editing/insertion';
import type { Definitions } from '../model/definitions';
import { getInheritedDeclarations } from '../rendering/blockStyle';
import { NOTE_KINDS } from '../rendering/lockedView';
import { getLockedLabel, texts } from '../texts';
import styles from './DocumentPage.module.css';
import { NoteList } from './NoteList';
import { Preview } from './Preview';
import type { TextEditorProps } from './useTextEditor';

function getPageStyle({ page, defaultFormat }: Definitions): string {
  const lengths = Object.entries(page).map(([name, points]) => [
    `--page-${kebabCase(name)}`,
    `${Number(points)}`,
  ]);
  return serializeDeclarations({
    ...getInheritedDeclarations(defaultFormat),
    ...Object.fromEntries(lengths),
    '--default-font-size': formatPoints(defaultFormat.fontSize),
  });
}

/** The scrolling document: reflowed on a phone, and a sheet of paper on a tablet. */
export function DocumentPage(props: TextEditorProps): ReactNode {
  const { editor, renderer } = props;
  const { definitions } = renderer;
  const { mode, openLink } = useEditorSession();
  const viewportRef = useRef<HTMLDivElement>(null);
  const pageRef = useRef<HTMLElement>(null);
  const bodyRef = useRef<HTMLDivElement>(null);
  const [note, setNote] = useState<Node | null>(null);

  useLayoutEffect(
    () => pageRef.current?.setAttribute('style', getPageStyle(definitions)),
    [definitions],
  );

  // Tiptap's EditorContent registers a plugin, which would convert the whole document again.
  useLayoutEffect(() => bodyRef.current?.replaceChildren(editor.view.dom), [editor]);

  // The keyboard and the bars above it shrink the viewport, which can hide the caret.
  useEffect(() => {
    const observer = new ResizeObserver(() => editor.isFocused && editor.commands.scrollIntoView());
    if (viewportRef.current) observer.observe(viewportRef.current);
    return () => observer.disconnect();
  }, [editor]);

  const handleClick = (event: MouseEvent): void => {
    const target = event.target as Element;
    const link = target.closest('a');
    if (link) {
      event.preventDefault();
      // In editable text, a tap places the caret, and the bar above the toolbar opens the link.
      if (!link.isContentEditable) openLink(link.href);
    } else if (target.matches('[data-locked="note"]') && editor.view.dom.contains(target)) {
      const node = editor.state.doc.nodeAt(editor.view.posAtDOM(target, 0));
      if (NOTE_KINDS.includes(node?.attrs.kind)) setNote(node);
    }
  };

  return (
    <div ref={viewportRef} className={styles.viewport} data-mode={mode} onClick={handleClick}>
      <article ref={pageRef} className={styles.page}>
        {definitions.header && (
          <section aria-label={texts.header} className={styles.header}>
            <Preview {...props} content={definitions.header} />
          </section>
        )}
        <div ref={bodyRef} className="text-document" />
        <div
          className={styles.remainder}
          data-testid="document-end"
          onClick={() => editor.isEditable && editor.commands.command(focusDocumentEnd)}
        />
        <NoteList {...props} />
        {definitions.footer && (
          <section aria-label={texts.footer} className={styles.footer}>
            <Preview {...props} content={definitions.footer} />
          </section>
        )}
      </article>
      {note && (
        <BottomSheet title={getLockedLabel(note.attrs.kind)} onClose={() => setNote(null)}>
          <div className={styles.noteContent}>
            {note.attrs.label && <strong>{String(note.attrs.label)}</strong>}
            <Preview {...props} content={note.attrs.preview} />
            <small>{texts.locked.explanation}</small>
          </div>
        </BottomSheet>
      )}
    </div>
  );
}
