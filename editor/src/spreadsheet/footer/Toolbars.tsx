import addIcon from '@material-design-icons/svg/filled/add.svg';
import borderIcon from '@material-design-icons/svg/filled/border_all.svg';
import cellsIcon from '@material-design-icons/svg/filled/content_paste.svg';
import deleteIcon from '@material-design-icons/svg/filled/delete.svg';
import editIcon from '@material-design-icons/svg/filled/edit.svg';
import boldIcon from '@material-design-icons/svg/filled/format_bold.svg';
import fillIcon from '@material-design-icons/svg/filled/format_color_fill.svg';
import textIcon from '@material-design-icons/svg/filled/format_size.svg';
import sumIcon from '@material-design-icons/svg/filled/functions.svg';
import numberIcon from '@material-design-icons/svg/filled/percent.svg';
import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Toolbar } from '@/components/Toolbar';
import { commonTexts } from '@/localization/commonTexts';

import { insertIntoDraft } from '../commands/draft';
import { getActiveStyle, offerUndo, openPanel, startSum, toggleStyle } from '../commands/general';
import { deleteDrawing } from '../edits/charts';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import styles from './Footer.module.css';

const PANEL_BUTTONS = [
  ['text', textIcon],
  ['fill', fillIcon],
  ['border', borderIcon],
  ['number', numberIcon],
  ['cells', cellsIcon],
  ['insert', addIcon],
] as const;

export function ActiveToolbar(): ReactNode {
  const {
    state: { isInputFocused, usesHardwareKeys, selectedDrawingId },
    sheet,
  } = useSpreadsheet();
  if (selectedDrawingId && sheet.drawings.has(selectedDrawingId))
    return <DrawingToolbar drawingId={selectedDrawingId} />;
  return isInputFocused && !usesHardwareKeys ? <FormulaKeys /> : <FormatToolbar />;
}

function FormatToolbar(): ReactNode {
  const spreadsheet = useSpreadsheet();
  return (
    <Toolbar label={texts.toolbar}>
      <IconButton icon={sumIcon} label={texts.sum} onClick={() => startSum(spreadsheet)} />
      <span className={styles.wideOnly}>
        <IconButton
          icon={boldIcon}
          label={texts.toggles.isBold}
          isActive={Boolean(getActiveStyle(spreadsheet).isBold)}
          onClick={() => toggleStyle(spreadsheet, 'isBold')}
        />
      </span>
      {PANEL_BUTTONS.map(([panel, icon]) => (
        <IconButton
          key={panel}
          icon={icon}
          label={texts.panels[panel]}
          onClick={() => openPanel(spreadsheet, panel)}
        />
      ))}
    </Toolbar>
  );
}

/** The characters of formulas, which phone keyboards hide on their second and third pages. */
function FormulaKeys(): ReactNode {
  const spreadsheet = useSpreadsheet();
  const separator = spreadsheet.notation.language === 'de' ? ';' : ',';
  return (
    <Toolbar label={texts.formulaKeys}>
      {['=', '+', '-', '*', '/', '(', ')', ':', separator, '$', '^', '"', '<', '>', '&', '%'].map(
        (key) => (
          <button
            key={key}
            type="button"
            className={styles.key}
            onMouseDown={(event) => event.preventDefault()}
            onClick={() => insertIntoDraft(spreadsheet, key)}
          >
            {key}
          </button>
        ),
      )}
    </Toolbar>
  );
}

function DrawingToolbar({ drawingId }: { drawingId: string }): ReactNode {
  const spreadsheet = useSpreadsheet();
  const removeDrawing = (): void => {
    if (!spreadsheet.edit((sheet) => deleteDrawing(sheet, drawingId))) return;
    spreadsheet.update({ selectedDrawingId: undefined });
    offerUndo(spreadsheet, texts.deleted);
  };
  return (
    <div
      role="toolbar"
      aria-label={texts.toolbar}
      className={`${styles.chips} ${styles.drawingActions}`}
    >
      {spreadsheet.sheet.drawings.get(drawingId)?.chart?.source && (
        <Chip
          icon={editIcon}
          label={texts.editChart}
          onClick={() => openPanel(spreadsheet, 'chart')}
        />
      )}
      <Chip icon={deleteIcon} label={commonTexts.delete} onClick={removeDrawing} />
    </div>
  );
}
