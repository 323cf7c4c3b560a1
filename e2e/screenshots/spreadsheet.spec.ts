import { de } from '../../editor/src/localization/locales/de';
import { en } from '../../editor/src/localization/locales/en';
import { captureScreenshot } from '../support/screenshots';
import { expect, test } from '../support/spreadsheetFixtures';

test('spreadsheet: grid and formula bar', async ({ createWorkbook, language }) => {
  const workbook = await createWorkbook('measurements');
  const [sheet, student] = await Promise.all([workbook.open(), workbook.openAsStudent('edit')]);
  const { page, texts } = sheet;
  await student.selectCell('B4');
  await sheet.selectCell('D9');
  await expect(sheet.getCell('D9')).toHaveText(/9.80/);
  await captureScreenshot(page, 'spreadsheet-co-editing');

  await sheet.selectRange('C2', 'C7');
  await captureScreenshot(page, 'spreadsheet-selection');
  await sheet.tapButtons(texts.sum);
  await captureScreenshot(page, 'spreadsheet-reference');
  await sheet.input.fill(language === 'de' ? '=MI' : '=AV');
  await captureScreenshot(page, 'spreadsheet-suggestions');
  await sheet.tapButtons(texts.discardInput);
  await page.getByRole('columnheader', { name: 'B' }).tap();
  await captureScreenshot(page, 'spreadsheet-column');
  await sheet.enterText('B8', '=A2/0');
  await expect(sheet.status).toHaveText(texts.errors['#DIV/0!']);
  await captureScreenshot(page, 'spreadsheet-error');
  await sheet.enterText('C9', '=A2+');
  await captureScreenshot(page, 'spreadsheet-refusal');
});

test('spreadsheet: panels', async ({ createWorkbook, language }) => {
  const sheet = await (await createWorkbook('measurements')).open();
  const { panels, rename } = sheet.texts;
  const buttonsByPanel = {
    text: [panels.text],
    fill: [panels.fill],
    border: [panels.border],
    number: [panels.number],
    cells: [panels.cells],
    insert: [panels.insert],
    sort: [panels.cells, panels.sort],
    size: [panels.cells, panels.size],
    view: [{ de, en }[language].more, panels.view],
    functions: [panels.functions],
    sheet: ['Messung'],
    rename: ['Messung', rename],
  };
  await sheet.selectCell('C3');
  for (const [panel, buttons] of Object.entries(buttonsByPanel)) {
    await sheet.tapButtons(...buttons);
    await captureScreenshot(sheet.page, `spreadsheet-panel-${panel}`);
    await sheet.closePanel();
  }
});

test('spreadsheet: charts', async ({ createWorkbook }) => {
  const sheet = await (await createWorkbook('measurements')).open();
  const { page, texts } = sheet;
  await sheet.selectRange('A1', 'C7');
  await sheet.tapButtons(texts.panels.insert, texts.panels.chart);
  for (const type of ['bar', 'line', 'pie', 'scatter'] as const) {
    await sheet.tapButtons(texts.chartTypes[type]);
    await captureScreenshot(page, `spreadsheet-chart-${type}`);
  }
  await sheet.tapButtons(texts.trendline);
  await sheet.closePanel();
  await captureScreenshot(page, 'spreadsheet-chart-selected');
});

test('spreadsheet: imported files and modes', async ({ createWorkbook }) => {
  await captureScreenshot((await (await createWorkbook()).open()).page, 'spreadsheet-empty');

  const grades = await createWorkbook('grades');
  const viewer = await grades.openAsStudent('view');
  await viewer.selectCell('A3');
  await viewer.expectCells({ B6: '42' });
  await captureScreenshot(viewer.page, 'spreadsheet-read-only');
  const preview = await grades.open({ mode: 'preview' });
  await preview.page.setViewportSize({ width: 358, height: 270 });
  await preview.expectCells({ B6: '42' });
  await captureScreenshot(preview.page, 'spreadsheet-preview');

  const form = await (await createWorkbook('protectedForm')).open();
  await captureScreenshot(form.page, 'spreadsheet-protected');
  await form.selectCell('B2');
  await captureScreenshot(form.page, 'spreadsheet-choices');

  const linked = await (await createWorkbook('externalLink')).open();
  await expect(linked.status).toHaveText(linked.texts.uncomputed);
  await captureScreenshot(linked.page, 'spreadsheet-uncomputed');
});

test('spreadsheet: public link', async ({ createWorkbook, openDevice }) => {
  const { teacher, nodeId } = await createWorkbook('grades');
  const share = { granteeType: 'link', permission: 'view' };
  const page = await openDevice();
  await page.goto((await teacher.request('POST', `/nodes/${nodeId}/shares`, share)).url);
  const frame = page.frameLocator('iframe');
  await expect(frame.getByRole('grid')).toHaveAttribute('aria-busy', 'false');
  await expect(frame.locator('#cell-B6')).toHaveText('42');
  await captureScreenshot(page, 'spreadsheet-public');
});
