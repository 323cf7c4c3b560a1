import { findChildren } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { useEditorState } from '@tiptap/react';
import type { ReactNode } from 'react';

import { formatNumber } from '@/richText/numberFormats';

import { isLocked } from '../schema/atoms';
import { texts } from '../texts';
import styles from './DocumentPage.module.css';
import { Preview } from './Preview';
import type { TextEditorProps } from './useTextEditor';

// The style sheet numbers the references in the same formats.
const NUMBER_FORMATS = { footnote: 'decimal', endnote: 'lowerRoman' };

function listNotes(document: Node): { label: string; preview: unknown }[] {
  const references = findChildren(document, isLocked).map(({ node }) => node);
  return Object.entries(NUMBER_FORMATS).flatMap(([kind, numberFormat]) =>
    references
      .filter(({ attrs }) => attrs.kind === kind)
      .map(({ attrs }, index) => ({
        label: formatNumber(index + 1, numberFormat),
        preview: attrs.preview,
      })),
  );
}

/** The footnotes and endnotes that the document refers to, below its last paragraph. */
export function NoteList(props: TextEditorProps): ReactNode {
  const { editor } = props;
  const notes = useEditorState({ editor, selector: () => listNotes(editor.state.doc) });
  if (notes.length === 0) return null;
  return (
    <ol aria-label={texts.notes} className={styles.notes}>
      {notes.map(({ label, preview }) => (
        <li key={label}>
          <sup>{label}</sup>
          <Preview {...props} content={preview} />
        </li>
      ))}
    </ol>
  );
}
