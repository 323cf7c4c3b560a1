import { fireEvent, screen } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';

import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { FakeApiError } from '../../../dev/fakeApi/FakeApiError';
import { VIEWER_CAPABILITIES } from '../../../dev/fakeApi/FakeState';
import { buildUserGrantee, CLASS_8B } from '../../../dev/fakeApi/handlers/sharing';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  chooseNodeAction,
  fillField,
  pressButtons,
  pressControl,
  setNetwork,
} from '../../../dev/testing/userActions';

let api;
let folder;

beforeEach(() => {
  api = createFakeApi();
  folder = api.addNode({ name: 'Material', kind: 'folder' });
});

async function openShareSheet(tab = 'People') {
  const app = await renderApp({ api });
  await chooseNodeAction('Material', 'Share');
  await pressControl(tab, 'tab');
  return app;
}

async function openSharedList(role) {
  await renderApp({ api, role });
  await pressControl('Shared', 'tab');
}

const listShares = () => [...api.sharing.shares.values()];
const getLastBody = (method) => api.requests.findLast((request) => request.method === method).body;

describe('sharing with people', () => {
  it('shares with a suggested class in two more taps', async () => {
    await openShareSheet();

    await pressButtons('Class 8b', 'Share now');

    expect(await screen.findByText('27 members')).toBeOnTheScreen();
    expect(listShares()).toMatchObject([
      { granteeId: CLASS_8B.id, permission: 'view', expiryDate: null },
    ]);
  });

  it('shares with a person from the search, with the chosen options', async () => {
    await openShareSheet();

    await pressControl('People, classes or spaces');
    await fillField('Search for a name or class', 'emma');
    await pressControl(/Student · 8b/, 'checkbox');
    await pressButtons('Add 1', /Permission/);
    await pressControl(/Also change and add content/, 'radio');
    await pressControl(/Limit the time/, 'switch');
    await pressControl('Share now');

    expect(listShares()).toMatchObject([
      {
        granteeId: api.users.student.id,
        permission: 'edit',
        expiryDate: api.sharing.linkPolicy.defaultExpiryDate,
      },
    ]);
  });

  it('says so when the search finds nobody', async () => {
    await openShareSheet();

    await pressControl('People, classes or spaces');
    await fillField('Search for a name or class', 'xyz');

    expect(await screen.findByText(/^Nobody found/)).toBeOnTheScreen();
  });

  it('shows a refusal and keeps the selection', async () => {
    await openShareSheet();
    api.failNext('post', '/nodes/{id}/shares', new FakeApiError(403, 'permission_denied'));

    await pressButtons('Class 8b', 'Share now');

    expect(await screen.findByText(/have permission/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove Class 8b' })).toBeOnTheScreen();
  });

  it('asks before it discards a selection', async () => {
    await openShareSheet();

    await pressButtons('Class 8b', 'Close');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('disables sharing with the reason when the connection drops', async () => {
    const { device } = await openShareSheet();
    await pressControl('Class 8b');

    await setNetwork(device, 'offline');

    expect(screen.getByText('Sharing needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share now' })).toBeDisabled();
  });
});

describe('active shares', () => {
  it('changes a permission', async () => {
    api.sharing.addShare(folder.id, CLASS_8B);
    await openShareSheet('Public link');

    await pressButtons(/27 members/, /Permission/);
    await pressControl(/Also read and write comments/, 'radio');
    await pressControl('Save');

    expect(await screen.findByText('Comment')).toBeOnTheScreen();
    expect(listShares()).toMatchObject([{ permission: 'comment' }]);
  });

  it('revokes a share after a confirmation', async () => {
    api.sharing.addShare(folder.id, CLASS_8B);
    await openShareSheet();

    await pressButtons('Stop sharing with Class 8b', 'Stop sharing');

    expect(await screen.findByText('This has no share of its own yet.')).toBeOnTheScreen();
  });

  it('names who is not covered and renews with one tap', async () => {
    api.sharing.addShare(folder.id, CLASS_8B, { uncoveredNames: ['Nele Neu'] });
    await openShareSheet();
    await screen.findByText('Nele Neu joined later and has no access.');

    await pressControl('Renew');

    expect(listShares()).toMatchObject([{ uncoveredNames: [] }]);
  });

  it('sends neither the password nor the date of a link if they are unchanged', async () => {
    api.sharing.addShare(folder.id, null, { hasPassword: true });
    await openShareSheet();

    await pressButtons(/^Until/, 'Save');

    expect(getLastBody('patch')).toEqual({ permission: 'view' });
  });
});

describe('public links', () => {
  it('creates a link with the default expiry and copies it', async () => {
    const { device } = await openShareSheet('Public link');

    await pressControl('Create and copy link');

    expect(await screen.findByText('Link copied')).toBeOnTheScreen();
    expect(listShares()).toMatchObject([
      { url: device.clipboardText, expiryDate: api.sharing.linkPolicy.defaultExpiryDate },
    ]);
  });

  it('sends the chosen day and the password', async () => {
    await openShareSheet('Public link');

    await pressControl(/Valid until/);
    fireEvent(
      screen.getByTestId('date-picker'),
      'change',
      parseISO(api.sharing.linkPolicy.maxExpiryDate),
    );
    await pressControl(/Password/, 'switch');
    await fillField('Password for the link', 'Schultüte ');
    await pressControl('Create and copy link');

    expect(getLastBody('post')).toMatchObject({
      expiryDate: api.sharing.linkPolicy.maxExpiryDate,
      password: 'Schultüte',
    });
  });

  it('refuses a password of under 8 characters', async () => {
    await openShareSheet('Public link');

    await pressControl(/Password/, 'switch');
    await fillField('Password for the link', '1234567');
    await pressControl('Create and copy link');

    expect(screen.getByText('The password needs at least 8 characters.')).toBeOnTheScreen();
    expect(listShares()).toEqual([]);
  });

  it('says that viewing cannot prevent copying', async () => {
    await openShareSheet('Public link');

    await pressControl(/Permission/);
    await pressControl(/Preview only/, 'radio');

    expect(screen.getByText(/^Viewing cannot prevent copying/)).toBeOnTheScreen();
  });

  it('gives the reason instead of the form when the school forbids links', async () => {
    api.sharing.linkPolicy.availability = 'disabled';

    await openShareSheet('Public link');

    expect(screen.getByText('Your school does not allow public links.')).toBeOnTheScreen();
    expect(screen.queryByText('Create and copy link')).toBeNull();
  });
});

describe('the Shared list', () => {
  it('shows who shared a node, and with which permission', async () => {
    folder.capabilities = VIEWER_CAPABILITIES;
    api.sharing.addShare(folder.id, buildUserGrantee(api.users.student));

    await openSharedList('student');

    expect(await screen.findByText('From Lena Kaya')).toBeOnTheScreen();
    expect(screen.getByText('View')).toBeOnTheScreen();
  });

  it('shows with whom the user shares', async () => {
    api.sharing.addShare(folder.id, CLASS_8B);
    await openSharedList('teacher');

    await pressControl('Shared by me');

    expect(await screen.findByText('With Class 8b')).toBeOnTheScreen();
  });
});
