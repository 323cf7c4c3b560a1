import { expect, test } from '../support/spreadsheetFixtures';

test("acceptance check 7: two accounts see each other's edits and presence live", async ({
  createWorkbook,
}) => {
  const workbook = await createWorkbook();
  const [teacher, student] = await Promise.all([workbook.open(), workbook.openAsStudent('edit')]);

  await teacher.enterText('A1', 'Length');
  await student.enterText('B2', '42');

  await student.expectCells({ A1: 'Length' });
  await teacher.expectCells({ B2: '42' });
  await expect(student.grid.getByText('Lena')).toBeVisible();
  const outline = teacher.grid.getByText('Emma').locator('..');
  await expect.poll(() => outline.boundingBox()).toEqual(await teacher.getCell('B2').boundingBox());
  await student.editor.waitForSaveState('saved');
  const [savedSheet] = Object.values(await workbook.readSaved(teacher));
  expect(savedSheet).toMatchObject({ values: { A1: 'Length', B2: 42 } });
});

test('each co-editor sees formulas and numbers in their own language', async ({
  createWorkbook,
}) => {
  const workbook = await createWorkbook();
  const [german, english] = await Promise.all([
    workbook.open({ language: 'de' }),
    workbook.openAsStudent('edit'),
  ]);

  await german.enterText('A1', '=SUMME(B2;1,5)');

  await expect(english.input).toHaveValue('=SUM(B2,1.5)');
  await english.expectCells({ A1: '1.5' });
  await german.expectCells({ A1: '1,5' });
});

test('a formula typed offline follows a row that a co-editor inserts meanwhile', async ({
  createWorkbook,
}) => {
  const workbook = await createWorkbook('measurements');
  const [teacher, student] = await Promise.all([
    workbook.open(),
    workbook.openAsStudent('edit', { canDisconnect: true }),
  ]);

  await student.editor.disconnect();
  await student.enterText('B9', '=SUM(A2:A7)');
  await teacher.tapButtons('Insert', 'Row above');
  await student.editor.reconnect();

  await teacher.expectCells({ B10: '21.00' });
  await teacher.editor.waitForSaveState('saved');
  expect((await workbook.readSaved(student)).Messung.contents.B10).toBe('=SUM(A3:A8)');
});

test('input that is still being typed stays in its row when a co-editor sorts', async ({
  createWorkbook,
}) => {
  const workbook = await createWorkbook('measurements');
  const [teacher, student] = await Promise.all([workbook.open(), workbook.openAsStudent('edit')]);
  await student.selectCell('C2');
  await student.input.fill('0.95');

  await teacher.chooseCellAction('Sort');
  await teacher.page.getByRole('button', { name: 'Descending' }).tap();
  await student.expectCells({ A2: '6' });
  await student.tapButtons('Confirm input');

  await teacher.expectCells({ A7: '1', C7: '0.95', C2: '2.20' });
});

test("undo leaves a co-editor's later edit alone", async ({ createWorkbook }) => {
  const workbook = await createWorkbook();
  const [teacher, student] = await Promise.all([workbook.open(), workbook.openAsStudent('edit')]);
  await teacher.enterText('A1', 'Hund');
  await student.enterText('A2', 'Katze');
  await teacher.expectCells({ A2: 'Katze' });

  await teacher.tapButtons('Undo');

  await student.expectCells({ A1: '', A2: 'Katze' });
});

test('a viewer watches edits live and cannot type', async ({ createWorkbook }) => {
  const workbook = await createWorkbook();
  const [teacher, viewer] = await Promise.all([workbook.open(), workbook.openAsStudent('view')]);

  await teacher.enterText('A1', '=6*7');

  await viewer.expectCells({ A1: '42' });
  await expect(viewer.input).not.toBeEditable();
  await expect(viewer.page.getByRole('toolbar')).toBeHidden();
});

test('closing keeps input that was not confirmed', async ({ createWorkbook }) => {
  const workbook = await createWorkbook('measurements');
  const sheet = await workbook.open();

  await sheet.input.fill('Nummer');
  await sheet.tapButtons('Back');

  await sheet.expectCells({ A1: 'Nummer' });
  expect((await workbook.readSaved(sheet)).Messung.values.A1).toBe('Nummer');
});

test('input that was not confirmed is sent when the app goes to the background', async ({
  createWorkbook,
}) => {
  const workbook = await createWorkbook();
  const [teacher, student] = await Promise.all([workbook.open(), workbook.openAsStudent('view')]);

  await teacher.input.fill('Nummer');
  await teacher.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await student.expectCells({ A1: 'Nummer' });
});

test('=FACT(10^12) and =B:Z show errors, and the workbook still saves and reopens', async ({
  createWorkbook,
}) => {
  const workbook = await createWorkbook('measurements');
  const student = await workbook.openAsStudent('edit');

  await student.enterText('A10', '=FACT(10^12)');
  await student.enterText('A11', '=B:Z');
  await student.enterText('A12', '=A7*2');

  expect((await workbook.readSaved(student)).Messung.values.A12).toBe(12);
  await (await workbook.open()).expectCells({ A10: '#NUM!', A11: '#SPILL!', A12: '12' });
});

test('a formula that hangs the engine shows an error while the others calculate', async ({
  createWorkbook,
}) => {
  test.slow();
  const sheet = await (await createWorkbook()).open();

  await sheet.enterText('A1', '=6*7');
  await sheet.enterText('A2', '=MULTINOMIAL(10^12,10^12)');

  await expect(sheet.getCell('A2')).toHaveText('#CALC!', { timeout: 90_000 });
  await sheet.enterText('A2', '=A1+1');
  await sheet.expectCells({ A2: '43' });
});
