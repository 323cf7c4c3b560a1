import { showSnackbar } from '@/components/Snackbar';

import { copyCells, moveCells, pasteCells } from '../edits/clipboard';
import { pasteText } from '../edits/input';
import { refuseIf } from '../edits/restrictions';
import { getTopLeft, limitWholeLines } from '../model/areas';
import { formatDelimitedText } from '../notation/delimitedText';
import { formatValue } from '../notation/numberFormats';
import type { Spreadsheet } from '../Spreadsheet';
import { texts } from '../texts';
import { selectArea } from './selection';

/** Returns the text for the system clipboard. Cut cells stay until they are pasted. */
export function copySelection(spreadsheet: Spreadsheet, isCut: boolean): string | undefined {
  const { sheet, selection, calculator, notation } = spreadsheet;
  const area = limitWholeLines(selection.area, sheet.extent);
  const isCopied = spreadsheet.reportRefusal(() => {
    const block = copyCells(sheet, area, calculator.getValue);
    const fields = block.rows.map((cells) =>
      cells.map(({ value, position }) =>
        formatValue(value, sheet.getStyle(position).numberFormat, notation).trim(),
      ),
    );
    const cutSource = isCut ? { sheetId: sheet.id, storedArea: sheet.encodeArea(area) } : undefined;
    spreadsheet.copiedCells = { text: formatDelimitedText(fields), block, cutSource };
  });
  return isCopied ? spreadsheet.copiedCells?.text : undefined;
}

export function pasteIntoSelection(
  spreadsheet: Spreadsheet,
  text: string,
  isValuesOnly: boolean,
): void {
  const { copiedCells, workbook, notation } = spreadsheet;
  const copied = copiedCells?.text === text.replaceAll('\r\n', '\n') ? copiedCells : undefined;
  const cutSheet = workbook.findSheet(copied?.cutSource?.sheetId);
  const cutArea = copied?.cutSource && cutSheet?.resolveArea(copied.cutSource.storedArea);
  spreadsheet.edit((sheet, area) => {
    if (!copied) {
      refuseIf(text === '', 'nothingToPaste');
      selectArea(spreadsheet, pasteText(sheet, getTopLeft(area), text, notation));
    } else if (cutSheet && cutArea && !isValuesOnly) {
      selectArea(
        spreadsheet,
        moveCells({ sheet: cutSheet, area: cutArea }, sheet, getTopLeft(area)),
      );
      copied.cutSource = undefined;
    } else {
      selectArea(spreadsheet, pasteCells(sheet, area, copied.block, isValuesOnly));
    }
  });
}

export function copyToClipboard(spreadsheet: Spreadsheet, isCut: boolean): void {
  const text = copySelection(spreadsheet, isCut);
  if (text === undefined) return;
  spreadsheet.session.writeClipboard(text);
  showSnackbar(isCut ? texts.cutHint : texts.copied);
}

export async function pasteFromClipboard(
  spreadsheet: Spreadsheet,
  isValuesOnly: boolean,
): Promise<void> {
  pasteIntoSelection(spreadsheet, await spreadsheet.session.readClipboard(), isValuesOnly);
}
