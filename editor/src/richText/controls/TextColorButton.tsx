import colorIcon from '@material-design-icons/svg/filled/format_color_text.svg';
import type { Editor } from '@tiptap/core';
import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { ColorPicker } from '@/components/ColorPicker';

import { isHexColor } from '../colors';
import { texts } from '../texts';
import styles from './controls.module.css';
import { SheetButton } from './SheetButton';
import { useSelectionFormat } from './useSelectionFormat';

const COLOR_MARKS = ['color', 'highlight'] as const;

export function TextColorButton({ editor }: { editor: Editor }): ReactNode {
  const format = useSelectionFormat(editor);
  const [mark, setMark] = useState<(typeof COLOR_MARKS)[number]>('color');
  const value = format[mark];
  return (
    <SheetButton
      icon={colorIcon}
      label={texts.colors}
      indicatorColor={isHexColor(format.color) ? format.color : 'currentColor'}
    >
      <div className={styles.chipRow}>
        {COLOR_MARKS.map((name) => (
          <Chip
            key={name}
            label={texts[name]}
            isSelected={name === mark}
            onClick={() => setMark(name)}
          />
        ))}
      </div>
      <ColorPicker
        value={isHexColor(value) ? value : null}
        resetLabel={texts.resetColor[mark]}
        onChange={(color) => editor.commands.setTextFormat(mark, color)}
      />
    </SheetButton>
  );
}
