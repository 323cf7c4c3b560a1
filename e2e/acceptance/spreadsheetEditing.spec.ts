import { expect, test } from '../support/spreadsheetFixtures';

test('German input is read as numbers, dates and times, cell after cell', async ({
  createWorkbook,
}) => {
  const workbook = await createWorkbook('measurements');
  const sheet = await workbook.open({ language: 'de' });
  await sheet.tapButtons('Auswertung');

  await sheet.tapCell('A1');
  await expect(sheet.input).toBeFocused();
  await sheet.page.keyboard.type('1.234,56\n14.05.2027\n8:30\n12 %\n3,50 €\n');

  await sheet.expectCells({
    A1: '1.234,56',
    A2: '14.05.2027',
    A3: '08:30',
    A4: '12%',
    A5: '3,50 €',
  });
  const { values } = (await workbook.readSaved(sheet)).Auswertung;
  expect(values).toEqual({
    A1: 1234.56,
    A2: '2027-05-14 00:00:00',
    A3: '08:30:00',
    A4: 0.12,
    A5: 3.5,
  });
});

test('a formula is built from a suggestion and a range picked on another sheet', async ({
  createWorkbook,
}) => {
  const sheet = await (await createWorkbook('measurements')).open();
  await sheet.tapButtons('Auswertung');

  await sheet.input.fill('=su');
  await sheet.tapButtons('SUM', 'Messung');
  await sheet.tapCell('A2');
  await sheet.drag(sheet.page.getByLabel('End of the selection'), sheet.getCell('A7'));
  await sheet.tapButtons('Confirm input');

  await expect(sheet.input).toHaveValue('=SUM(Messung!A2:A7)');
  await sheet.expectCells({ A1: '21' });
});

test('an incomplete formula is refused and stays in the formula bar', async ({
  createWorkbook,
}) => {
  const sheet = await (await createWorkbook()).open();

  await sheet.enterText('A1', '=1+');

  await expect(sheet.page.getByRole('alert')).toHaveText(sheet.texts.refusals.invalidFormula);
  await expect(sheet.input).toHaveValue('=1+');
});

test('=1,01*1234 pasted as a value is the number 1246,34', async ({ createWorkbook }) => {
  const sheet = await (await createWorkbook()).open({ language: 'de' });
  await sheet.enterText('A1', '=1,01*1234');
  await sheet.expectCells({ A1: '1246,34' });

  await sheet.chooseCellAction('Kopieren');
  await sheet.selectCell('C3');
  await sheet.chooseCellAction('Nur Werte einfügen');

  await expect(sheet.input).toHaveValue('1246,34');
  await sheet.enterText('C5', '=C3=1246,34');
  await sheet.expectCells({ C5: 'WAHR' });
});

test('a table from another app is pasted as numbers, whose sum the selection shows', async ({
  createWorkbook,
}) => {
  const sheet = await (await createWorkbook()).open({ language: 'de' });
  sheet.editor.clipboardText = 'Heft\t1,50 €\r\nStift\t0,80 €\r\n';

  await sheet.chooseCellAction('Einfügen');

  await expect(sheet.status).toContainText('Summe 2,30 €');
});

test('a series is filled through a selection made with the handle', async ({ createWorkbook }) => {
  const sheet = await (await createWorkbook()).open();
  await sheet.enterText('A1', 'Monday');

  await sheet.selectRange('A1', 'A5');
  await sheet.chooseCellAction('Fill');

  await sheet.expectCells({ A2: 'Tuesday', A5: 'Friday' });
});

test('a hardware keyboard types, moves, copies and undoes', async ({ createWorkbook }) => {
  const sheet = await (await createWorkbook()).open();
  await expect(sheet.grid).toBeFocused();
  const keys = [
    '2',
    'Tab',
    '=',
    'A',
    '1',
    '*',
    '3',
    'Enter',
    'ArrowLeft',
    '5',
    'ArrowRight',
    'ArrowUp',
  ];
  const shortcuts = [
    'ControlOrMeta+c',
    'ArrowDown',
    'ControlOrMeta+v',
    'Shift+ArrowUp',
    'Delete',
    'ControlOrMeta+z',
  ];

  for (const key of [...keys, ...shortcuts]) await sheet.page.keyboard.press(key);

  await sheet.expectCells({ A1: '2', B1: '6', A2: '5', B2: '15' });
});

test('formats and merged cells are shown and saved', async ({ createWorkbook }) => {
  const workbook = await createWorkbook('measurements');
  const sheet = await workbook.open();
  await sheet.enterText('A11', '3.5');
  await sheet.selectRange('A11', 'B11');

  await sheet.chooseCellAction('Merge cells');
  await sheet.tapButtons('Bold', 'Fill colour', 'Light yellow');
  for (const buttons of [
    ['Borders', 'All borders'],
    ['Number format', 'Euro'],
    ['Font and alignment', 'Centre', 'Wrap text'],
  ]) {
    await sheet.tapButtons(...buttons);
    await sheet.closePanel();
  }

  await sheet.expectCells({ A11: '3.50 €' });
  expect((await workbook.readSaved(sheet)).Messung).toMatchObject({
    merges: 'A11:B11',
    formats: {
      A11: { isBold: true, fill: 'FFFFF3BF', border: 'thin', alignment: 'center', isWrapped: true },
    },
  });
});

test('a frozen row stays on screen in a long sheet', async ({ createWorkbook }) => {
  const sheet = await (await createWorkbook('large 300')).open();
  await sheet.tapButtons('More actions', 'Zoom and freeze', 'Increase Frozen rows');
  await sheet.closePanel();

  await sheet.grid.evaluate((grid) => grid.scrollTo(0, 6400));

  await expect(sheet.getCell('A205')).toBeInViewport();
  await expect(sheet.getCell('A1')).toBeInViewport();
  await expect(sheet.getCell('A2')).toHaveCount(0);
});

test('a column is resized by the grip of its header', async ({ createWorkbook }) => {
  const sheet = await (await createWorkbook()).open();
  const getHeader = (name: string) => sheet.page.getByRole('columnheader', { name, exact: true });
  await getHeader('A').tap();

  await sheet.drag(sheet.page.getByRole('separator', { name: 'Column width' }), getHeader('C'));

  await expect
    .poll(async () => (await sheet.getCell('A1').boundingBox())?.width)
    .toBeGreaterThan(200);
});

test('a deleted row leaves the sum, and Undo brings it back', async ({ createWorkbook }) => {
  const sheet = await (await createWorkbook('grades')).open();
  await sheet.selectCell('A3');

  await sheet.chooseCellAction('Delete row');
  await sheet.expectCells({ A3: 'Cem', B5: '33' });
  await sheet.page.getByRole('banner').getByRole('button', { name: 'Undo' }).tap();

  await sheet.expectCells({ A3: 'Ben', B6: '42' });
});

test('sheets are added, renamed, reordered and deleted', async ({ createWorkbook }) => {
  const workbook = await createWorkbook('measurements');
  const sheet = await workbook.open();

  await sheet.tapButtons('Add sheet', 'Sheet3', 'Rename');
  await sheet.page.getByRole('textbox', { name: 'Name' }).fill('Fazit');
  await sheet.tapButtons('Rename', 'Fazit', 'Move left', 'Fazit', 'Move left');
  await sheet.tapButtons('Auswertung', 'Auswertung', 'Delete sheet');

  expect(Object.keys(await workbook.readSaved(sheet))).toEqual(['Fazit', 'Messung']);
});

test('a chart is created from a range and saved as a native chart', async ({ createWorkbook }) => {
  const workbook = await createWorkbook('measurements');
  const sheet = await workbook.open();
  await sheet.selectRange('B1', 'C7');

  await sheet.tapButtons('Insert', 'Chart', 'Scatter');
  await sheet.closePanel();

  await expect(
    sheet.grid.getByRole('img', { name: 'Scatter chart Zeit (s)' }).locator('circle'),
  ).toHaveCount(6);
  expect((await workbook.readSaved(sheet)).Messung.charts).toEqual(['scatterChart']);
});

test('a protected form accepts only its unlocked cell and shows no hidden sheet', async ({
  createWorkbook,
}) => {
  const sheet = await (await createWorkbook('protectedForm')).openAsStudent('edit');

  await expect(sheet.input).not.toBeEditable();
  await sheet.selectCell('B2');
  await sheet.tapButtons('4');

  await sheet.expectCells({ B2: '4' });
  await expect(sheet.getButton('Lösungen')).toBeHidden();
});

test('a formula that cannot be computed shows its stored value and says so', async ({
  createWorkbook,
}) => {
  const sheet = await (await createWorkbook('externalLink')).open();

  await expect(sheet.status).toHaveText(sheet.texts.uncomputed);
  await sheet.expectCells({ A1: '7' });
});
