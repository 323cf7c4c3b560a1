import { de as commonDe } from '../../editor/src/localization/locales/de';
import { en as commonEn } from '../../editor/src/localization/locales/en';
import { de as formatDe } from '../../editor/src/richText/locales/de';
import { en as formatEn } from '../../editor/src/richText/locales/en';
import { de } from '../../editor/src/text/locales/de';
import { en } from '../../editor/src/text/locales/en';
import { captureScreenshot } from '../support/screenshots';
import { expect, test } from '../support/TextEditor';

const TEXTS = {
  de: { common: commonDe, format: formatDe, texts: de },
  en: { common: commonEn, format: formatEn, texts: en },
};

test('a new document', async ({ createTextDocument, language }) => {
  const { common, format, texts } = TEXTS[language];
  const document = await createTextDocument();
  const editor = await document.open();
  const { page } = editor;
  await captureScreenshot(page, 'text-empty');

  await editor.body.tap();
  await editor.tapButtons(format.textFormat, texts.styleNames['heading 1'], common.close);
  await editor.typeText('Wandertag der 8b\nLiebe Eltern,\nam 14. Mai wandern wir zur Burgruine.\n');
  await editor.tapButtons(format.textFormat, texts.styleNames['heading 2'], common.close);
  await editor.typeText('Bitte mitbringen\n- feste Schuhe\nRegenjacke\nBrotzeit und Getränk');
  await editor.tapButtons(texts.insert, texts.table.title);
  await captureScreenshot(page, 'text-new-table');
  await editor.tapButtons(texts.insert);
  for (const text of ['Uhrzeit', 'Programm', '08:00', 'Abfahrt', '10:30']) {
    await editor.typeText(text);
    await page.keyboard.press('Tab');
  }
  await editor.typeText('Führung');
  await captureScreenshot(page, 'text-table');
  await editor.tapButtons(texts.table.edit);
  await captureScreenshot(page, 'text-table-menu');
  await editor.tapButtons(common.close);

  const student = await document.openAsStudent('edit', 'tobias.brandt');
  await student.selectText('Regenjacke');
  await editor.selectText('14. Mai');
  await editor.tapButtons(format.bold);
  await expect(editor.body.locator('[data-caret-name]')).toBeAttached();
  await captureScreenshot(page, 'text-co-editing');

  const buttonsByState = {
    format: [format.textFormat],
    colors: [format.colors],
    list: [format.list],
    alignment: [format.alignment],
    insert: [texts.insert],
    menu: [common.more],
    'word-count': [common.more, texts.statistics.title],
    'link-error': [texts.insert, texts.link.title, texts.apply],
  };
  for (const [state, buttons] of Object.entries(buttonsByState)) {
    await editor.tapButtons(...buttons);
    await captureScreenshot(page, `text-${state}`);
    await page.keyboard.press('Escape');
  }
});

test('a Word file', async ({ createTextDocument, openDevice, language }) => {
  const { common, texts } = TEXTS[language];
  const document = await createTextDocument('worksheet');
  const editor = await document.open();
  const { page, body } = editor;
  await captureScreenshot(page, 'text-word-file');

  await body.getByRole('img', { name: texts.image.title }).tap();
  await captureScreenshot(page, 'text-image');
  await body.getByRole('link').tap();
  await captureScreenshot(page, 'text-link');
  await editor.tapButtons(texts.locked.kinds.footnote);
  await captureScreenshot(page, 'text-footnote');
  await editor.tapButtons(common.close);
  await body.getByRole('figure').tap();
  await captureScreenshot(page, 'text-locked');
  await editor.tapButtons(texts.delete);
  await captureScreenshot(page, 'text-locked-deletion');
  await editor.tapButtons(common.cancel, common.more, texts.search.findAndReplace);
  await page.keyboard.type('Länge');
  await captureScreenshot(page, 'text-search');
  await page.keyboard.type('nmaß');
  await captureScreenshot(page, 'text-search-empty');

  await captureScreenshot((await document.openAsStudent('view')).page, 'text-read-only');
  const preview = await document.open({ mode: 'preview' });
  await preview.page.setViewportSize({ width: 358, height: 270 });
  await captureScreenshot(preview.page, 'text-preview');

  const link = { granteeType: 'link', permission: 'view' };
  const { url } = await document.owner.request('POST', `/nodes/${document.nodeId}/shares`, link);
  const visitor = await openDevice();
  await visitor.goto(url);
  await expect(visitor.frameLocator('iframe').getByText('Das Fadenpendel')).toBeVisible();
  await captureScreenshot(visitor, 'text-public');
});
