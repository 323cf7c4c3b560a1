import centerIcon from '@material-design-icons/svg/filled/format_align_center.svg';
import leftIcon from '@material-design-icons/svg/filled/format_align_left.svg';
import rightIcon from '@material-design-icons/svg/filled/format_align_right.svg';
import boldIcon from '@material-design-icons/svg/filled/format_bold.svg';
import italicIcon from '@material-design-icons/svg/filled/format_italic.svg';
import underlineIcon from '@material-design-icons/svg/filled/format_underlined.svg';
import strikeIcon from '@material-design-icons/svg/filled/strikethrough_s.svg';
import bottomIcon from '@material-design-icons/svg/filled/vertical_align_bottom.svg';
import middleIcon from '@material-design-icons/svg/filled/vertical_align_center.svg';
import topIcon from '@material-design-icons/svg/filled/vertical_align_top.svg';
import wrapIcon from '@material-design-icons/svg/filled/wrap_text.svg';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';

import { BottomSheet, SheetSection } from '@/components/BottomSheet';
import { Chip } from '@/components/Chip';
import { ColorPicker } from '@/components/ColorPicker';
import { IconButton } from '@/components/IconButton';
import { Stepper } from '@/components/Stepper';

import {
  formatSelection,
  getActiveStyle,
  toggleStyle,
  type StyleToggle,
} from '../commands/general';
import { DEFAULT_FONT_SIZE } from '../grid/metrics';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import type { PanelProps } from './panelProps';

const FONT_SIZES = [6, 8, 9, 10, 11, 12, 14, 16, 18, 20, 24, 28, 36, 48, 72];
const FONT_NAMES = ['Arial', 'Times New Roman', 'Courier New'];
const HORIZONTAL_ALIGNMENTS = [
  ['left', leftIcon],
  ['center', centerIcon],
  ['right', rightIcon],
] as const;
const VERTICAL_ALIGNMENTS = [
  ['top', topIcon],
  ['center', middleIcon],
  ['bottom', bottomIcon],
] as const;

export function TextPanel({ onClose }: PanelProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  const style = getActiveStyle(spreadsheet);
  const defaultFontName = spreadsheet.workbook.settings.styles[0]?.fontName ?? 'Calibri';
  return (
    <BottomSheet title={texts.panels.text} onClose={onClose}>
      <SheetSection label={texts.font}>
        <Toggle name="isBold" icon={boldIcon} />
        <Toggle name="isItalic" icon={italicIcon} />
        <Toggle name="isUnderlined" icon={underlineIcon} />
        <Toggle name="isStruck" icon={strikeIcon} />
        <Stepper
          label={texts.fontSize}
          value={style.fontSize ?? DEFAULT_FONT_SIZE}
          steps={FONT_SIZES}
          onChange={(fontSize) => formatSelection(spreadsheet, { fontSize })}
        />
      </SheetSection>
      <SheetSection label={texts.alignment}>
        {HORIZONTAL_ALIGNMENTS.map(([horizontal, icon]) => (
          <IconButton
            key={horizontal}
            icon={icon}
            label={texts.horizontal[horizontal]}
            isActive={style.horizontal === horizontal}
            onClick={() =>
              formatSelection(spreadsheet, {
                horizontal: style.horizontal === horizontal ? null : horizontal,
              })
            }
          />
        ))}
        {VERTICAL_ALIGNMENTS.map(([vertical, icon]) => (
          <IconButton
            key={vertical}
            icon={icon}
            label={texts.vertical[vertical]}
            isActive={style.vertical === vertical}
            onClick={() => formatSelection(spreadsheet, { vertical })}
          />
        ))}
        <Toggle name="isWrapped" icon={wrapIcon} />
      </SheetSection>
      <SheetSection label={texts.textColor}>
        <ColorPicker
          value={style.color ?? null}
          resetLabel={texts.automatic}
          onChange={(color) => formatSelection(spreadsheet, { color })}
        />
      </SheetSection>
      <SheetSection label={texts.typeface}>
        {uniq([defaultFontName, ...FONT_NAMES]).map((fontName) => (
          <Chip
            key={fontName}
            label={fontName}
            isSelected={fontName === (style.fontName ?? defaultFontName)}
            onClick={() => formatSelection(spreadsheet, { fontName })}
          />
        ))}
      </SheetSection>
    </BottomSheet>
  );
}

export function FillPanel({ onClose }: PanelProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  return (
    <BottomSheet title={texts.panels.fill} onClose={onClose}>
      <ColorPicker
        value={getActiveStyle(spreadsheet).fill ?? null}
        resetLabel={texts.noFill}
        onChange={(fill) => {
          onClose();
          formatSelection(spreadsheet, { fill });
        }}
      />
    </BottomSheet>
  );
}

function Toggle({ name, icon }: { name: StyleToggle; icon: string }): ReactNode {
  const spreadsheet = useSpreadsheet();
  return (
    <IconButton
      icon={icon}
      label={texts.toggles[name]}
      isActive={Boolean(getActiveStyle(spreadsheet)[name])}
      onClick={() => toggleStyle(spreadsheet, name)}
    />
  );
}
