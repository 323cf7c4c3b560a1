import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { renderScreen } from '../../../dev/testing/renderApp';
import {
  fillField,
  pressButtons,
  pressControl,
  waitForBackgroundWork,
} from '../../../dev/testing/userActions';

const PASSWORD = 'Schultüte';

async function openLink(linkFields, role = null) {
  const api = createFakeApi();
  const folder = api.addNode({ name: 'Wandertag', kind: 'folder' });
  api.addNode({ name: 'Brief.txt', content: 'Liebe Eltern', parentId: folder.id });
  const token = api.publicLinks.addLink(folder.id, linkFields);
  return renderScreen('PublicLink', { token }, { api, role });
}

async function submitPassword(password) {
  await fillField('Password', password);
  await pressControl('Open');
}

it.each([null, 'student'])('downloads from a protected link with role %s', async (role) => {
  const { device } = await openLink({ password: PASSWORD }, role);

  await submitPassword(PASSWORD);
  await pressButtons(/Brief\.txt/, 'Download');
  await waitForBackgroundWork();

  expect(device.sharedFiles).toMatchObject([{ name: 'Brief.txt', content: 'Liebe Eltern' }]);
});

it('offers no download on a view link', async () => {
  await openLink({ permission: 'view' });

  await pressControl(/Brief\.txt/);

  expect(screen.getByText(/View only/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Download/ })).toBeNull();
});

it('offers to download a folder with content', async () => {
  await openLink({});

  expect(await screen.findByRole('button', { name: 'Download all' })).toBeOnTheScreen();
});

it('offers no download of an empty folder', async () => {
  const api = createFakeApi();
  const token = api.publicLinks.addLink(api.addNode({ name: 'Fotos', kind: 'folder' }).id);

  await renderScreen('PublicLink', { token }, { api, role: null });

  await screen.findByText('This folder is empty.');
  expect(screen.queryByRole('button', { name: /Download/ })).toBeNull();
});

it('counts the attempts that remain after a wrong password', async () => {
  await openLink({ password: PASSWORD });

  await submitPassword('wrong');

  expect(await screen.findByText(/You have 4 attempts left/)).toBeOnTheScreen();
});

it('shows the lock after the last attempt', async () => {
  await openLink({ password: PASSWORD, remainingAttempts: 1 });

  await submitPassword('wrong');

  expect(await screen.findByText(/Try again in 10 minutes/)).toBeOnTheScreen();
});

it('says that an unknown link is no longer available', async () => {
  await renderScreen('PublicLink', { token: 'unknown' }, { role: null });

  expect(await screen.findByText('This link is no longer available.')).toBeOnTheScreen();
});
