import allIcon from '@material-design-icons/svg/filled/border_all.svg';
import bottomIcon from '@material-design-icons/svg/filled/border_bottom.svg';
import noneIcon from '@material-design-icons/svg/filled/border_clear.svg';
import innerIcon from '@material-design-icons/svg/filled/border_inner.svg';
import leftIcon from '@material-design-icons/svg/filled/border_left.svg';
import outerIcon from '@material-design-icons/svg/filled/border_outer.svg';
import rightIcon from '@material-design-icons/svg/filled/border_right.svg';
import topIcon from '@material-design-icons/svg/filled/border_top.svg';
import { useState, type ReactNode } from 'react';

import { BottomSheet, SheetSection } from '@/components/BottomSheet';
import { Chip } from '@/components/Chip';
import { ColorPicker } from '@/components/ColorPicker';
import { IconButton } from '@/components/IconButton';

import { applyBorder, type BorderPreset } from '../edits/styles';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import type { PanelProps } from './panelProps';
import styles from './Panels.module.css';

const PRESETS: [BorderPreset, string][] = [
  ['all', allIcon],
  ['outer', outerIcon],
  ['inner', innerIcon],
  ['none', noneIcon],
  ['top', topIcon],
  ['bottom', bottomIcon],
  ['left', leftIcon],
  ['right', rightIcon],
];
const LINE_STYLES = ['thin', 'medium', 'dashed', 'double'] as const;

interface BorderChoice {
  preset?: BorderPreset;
  style: string;
  color: string;
}

export function BorderPanel({ onClose }: PanelProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  const [choice, setChoice] = useState<BorderChoice>({ style: 'thin', color: '#000000' });
  const changeChoice = (changes: Partial<BorderChoice>): void => {
    const { preset, ...line } = { ...choice, ...changes };
    setChoice({ preset, ...line });
    if (preset) spreadsheet.edit((sheet, area) => applyBorder(sheet, area, preset, line));
  };
  return (
    <BottomSheet title={texts.panels.border} onClose={onClose}>
      <SheetSection label={texts.borderSides}>
        <div className={styles.iconRow}>
          {PRESETS.map(([preset, icon]) => (
            <IconButton
              key={preset}
              icon={icon}
              label={texts.borders[preset]}
              isActive={preset === choice.preset}
              onClick={() => changeChoice({ preset })}
            />
          ))}
        </div>
      </SheetSection>
      <SheetSection label={texts.lineStyle}>
        {LINE_STYLES.map((style) => (
          <Chip
            key={style}
            label={texts.lineStyles[style]}
            isSelected={style === choice.style}
            onClick={() => changeChoice({ style })}
          />
        ))}
      </SheetSection>
      <SheetSection label={texts.lineColor}>
        <ColorPicker value={choice.color} onChange={(color) => color && changeChoice({ color })} />
      </SheetSection>
    </BottomSheet>
  );
}
