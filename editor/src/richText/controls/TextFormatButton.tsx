import clearIcon from '@material-design-icons/svg/filled/format_clear.svg';
import sizeIcon from '@material-design-icons/svg/filled/text_fields.svg';
import subscriptIcon from '@material-design-icons/svg/filled/subscript.svg';
import superscriptIcon from '@material-design-icons/svg/filled/superscript.svg';
import type { Editor } from '@tiptap/core';
import type { ReactNode } from 'react';

import { SheetSection } from '@/components/BottomSheet';
import { IconButton } from '@/components/IconButton';
import { Stepper } from '@/components/Stepper';

import { texts } from '../texts';
import styles from './controls.module.css';
import { MarkButton } from './MarkButton';
import { SheetButton } from './SheetButton';
import { useSelectionFormat } from './useSelectionFormat';

const FONT_SIZES = [
  6, 8, 9, 10, 11, 12, 14, 16, 18, 20, 24, 28, 32, 36, 40, 44, 48, 54, 60, 72, 96,
];
const FALLBACK_FONT_SIZE = 12;
const TOGGLE_NAMES = ['bold', 'italic', 'underline', 'strike'] as const;
const SCRIPTS = [
  { value: 'superscript', icon: superscriptIcon },
  { value: 'subscript', icon: subscriptIcon },
] as const;

/** `children` are further sections at the top of the sheet. */
export function TextFormatButton(props: { editor: Editor; children?: ReactNode }): ReactNode {
  const { editor, children } = props;
  const { fontSize, verticalAlign } = useSelectionFormat(editor);
  return (
    <SheetButton icon={sizeIcon} label={texts.textFormat}>
      {children}
      <SheetSection label={texts.emphasis}>
        <div className={styles.spreadRow}>
          {TOGGLE_NAMES.map((name) => (
            <MarkButton key={name} editor={editor} mark={name} />
          ))}
          {SCRIPTS.map(({ value, icon }) => (
            <IconButton
              key={value}
              icon={icon}
              label={texts[value]}
              isActive={verticalAlign === value}
              onClick={() => editor.commands.toggleVerticalAlign(value)}
            />
          ))}
        </div>
      </SheetSection>
      <SheetSection label={texts.fontSize}>
        <div className={styles.spreadRow}>
          <Stepper
            label={texts.fontSize}
            value={fontSize ?? FALLBACK_FONT_SIZE}
            steps={FONT_SIZES}
            onChange={(size) => editor.commands.setTextFormat('fontSize', size)}
          />
          <IconButton
            icon={clearIcon}
            label={texts.clearFormat}
            onClick={() => editor.commands.clearTextFormat()}
          />
        </div>
      </SheetSection>
    </SheetButton>
  );
}
