import { de } from '@/features/search/presentation/locales/de';
import { en } from '@/features/search/presentation/locales/en';
import { de as commonDe } from '@/infrastructure/localization/locales/de';
import { en as commonEn } from '@/infrastructure/localization/locales/en';

import { openTab, pressButtons } from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { createPdf } from '../support/sampleFiles';
import { createClassSpace } from '../support/schoolActions';
import { captureScreenshot } from '../support/screenshots';
import { failRequests } from './failRequests';

test('search', async ({ createAccount, openApp, language, page: blankPage }) => {
  const texts = { de, en }[language];
  const commonTexts = { de: commonDe, en: commonEn }[language];
  const teacher = await createAccount('teacher');
  const page = await openApp(teacher);
  const searchBox = page.getByRole('searchbox');
  await openTab(page, texts.title);
  await expect(page.getByText(texts.intro.title)).toBeVisible();
  await captureScreenshot(page, 'search-empty');

  const space = await createClassSpace(teacher, 'Mathematik 8b');
  const folder = await teacher.createFolder('Geometrie', space.rootNodeId);
  const exercise =
    'Zeichne zuerst das Dreieck ABC und prüfe mit Pythagoras, ob es rechtwinklig ist.';
  await teacher.uploadFile('Übungsblatt 7.txt', exercise, folder.id);
  await teacher.uploadFile('Satz des Pythagoras.pdf', await createPdf(blankPage, 'Pythagoras'));
  const slides = await teacher.createDocument('presentation', 'Beweise', space.rootNodeId);
  await teacher.request('PATCH', `/nodes/${slides.id}`, { tags: ['Pythagoras', 'Referat'] });
  await expect.poll(() => teacher.listItems('/search?q=Dreieck')).toHaveLength(1);
  await expect.poll(() => teacher.listItems('/search?q=Seite')).toHaveLength(1);
  await searchBox.fill('pythagoras');
  await searchBox.press('Enter');
  await expect(page.getByText('rechtwinklig')).toBeVisible();
  await captureScreenshot(page, 'search-results');

  await pressButtons(page, texts.filters.type);
  await captureScreenshot(page, 'search-filter');
  await page.getByRole('radio', { name: texts.types.image }).click();
  await expect(page.getByText(texts.noResults.filteredMessage)).toBeVisible();
  await captureScreenshot(page, 'search-no-results');

  await pressButtons(page, texts.noResults.clearFilters);
  await searchBox.clear();
  await expect(page.getByText(texts.recentFiles)).toBeVisible();
  await captureScreenshot(page, 'search-recent');

  await failRequests(page, /\/search\?/);
  await searchBox.fill('Beweis');
  await expect(page.getByText(commonTexts.states.errorTitle)).toBeVisible();
  await captureScreenshot(page, 'search-error');

  await page.route(/\/search\?/, () => {});
  await searchBox.fill('Dreieck');
  await captureScreenshot(page, 'search-loading');
  await page.context().setOffline(true);
  await searchBox.fill('satz');
  await expect(page.getByText(texts.offline.banner)).toBeVisible();
  await captureScreenshot(page, 'search-offline');
});
