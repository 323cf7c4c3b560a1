import { de } from '@/features/spaces/presentation/locales/de';
import { en } from '@/features/spaces/presentation/locales/en';
import { de as commonDe } from '@/infrastructure/localization/locales/de';
import { en as commonEn } from '@/infrastructure/localization/locales/en';

import { openTab, pressButtons } from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

const TEXTS = { de: { ...de, close: commonDe.close }, en: { ...en, close: commonEn.close } };

test('spaces', async ({ createAccount, openApp, language }) => {
  const texts = TEXTS[language];
  const teacher = await createAccount('teacher');
  const colleague = await createAccount('teacher', 'tobias.brandt');
  await createAccount('student');
  const page = await openApp(teacher);
  await openTab(page, texts.title);
  await expect(page.getByText(texts.emptyTitle)).toBeVisible();
  await captureScreenshot(page, 'spaces-empty');

  const space = await teacher.request('POST', '/spaces', { name: 'Mathematik 8b', type: 'class' });
  const grantees: { id: string; type: string }[] = await teacher.listItems('/grantees');
  const group = grantees.find(({ type }) => type === 'class');
  await teacher.request('PUT', `/spaces/${space.id}/groups/${group?.id}`, { role: 'viewer' });
  await teacher.request('PUT', `/spaces/${space.id}/members/${colleague.user.id}`, {
    role: 'editor',
  });
  await teacher.createFolder('Geometrie', space.rootNodeId);
  await teacher.uploadFile('Wochenplan.txt', 'Montag: Seite 42', space.rootNodeId);
  await teacher.request('POST', '/spaces', { name: 'MINT-Netzwerk', type: 'crossSchool' });
  await teacher.request('POST', '/spaces', { name: 'Lehrerzimmer', type: 'staff' });
  await expect(page.getByText('Lehrerzimmer')).toBeVisible();
  await captureScreenshot(page, 'spaces-list');

  await pressButtons(page, texts.newSpace);
  await captureScreenshot(page, 'spaces-create');
  await pressButtons(page, texts.close, 'Mathematik 8b');
  await expect(page.getByText('Geometrie')).toBeVisible();
  await captureScreenshot(page, 'spaces-files');
  await pressButtons(page, texts.settings.title);
  await expect(page.getByText('Tobias Brandt')).toBeVisible();
  await captureScreenshot(page, 'spaces-settings');
  await pressButtons(page, 'Tobias Brandt');
  await captureScreenshot(page, 'spaces-member');
  await pressButtons(page, texts.close, texts.members.add);
  await captureScreenshot(page, 'spaces-add-members');
  await pressButtons(page, texts.close, texts.quota.title);
  await captureScreenshot(page, 'spaces-quota');
  await pressButtons(page, texts.close, texts.delete.action);
  await captureScreenshot(page, 'spaces-delete');
});
