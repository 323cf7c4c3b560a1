import type { ReactNode } from 'react';
import type * as Y from 'yjs';

import type { TextStyle } from '../model/design';
import { EditableText } from '../text/EditableText';
import { StaticText } from '../text/StaticText';
import textStyles from '../text/text.module.css';
import { texts } from '../texts';
import styles from './Notes.module.css';

const NOTES_STYLE: TextStyle = {
  insets: [0, 0, 0, 0],
  anchor: 'top',
  wraps: true,
  direction: 'horizontal',
  columnCount: 1,
  autofit: 'none',
  lineSpacingReduction: 0,
  linkColor: '',
  levels: [],
};

export function Notes({
  text,
  isEditable,
}: {
  text: Y.XmlFragment;
  isEditable: boolean;
}): ReactNode {
  return (
    <section aria-label={texts.notes} className={styles.notes}>
      <h2>{texts.notes}</h2>
      <div className={`${textStyles.text} ${styles.content}`}>
        {isEditable ? (
          <EditableText text={text} textStyle={NOTES_STYLE} label={texts.notes} />
        ) : (
          <StaticText text={text} textStyle={NOTES_STYLE} prompt={texts.noNotes} />
        )}
      </div>
    </section>
  );
}
