import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { FakeApiError } from '../../../dev/fakeApi/FakeApiError';
import { renderScreen } from '../../../dev/testing/renderApp';
import {
  fillField,
  findRow,
  pressButtons,
  pressControl,
  waitForBackgroundWork,
} from '../../../dev/testing/userActions';

let api;

beforeEach(() => {
  api = createFakeApi();
  api.admin.addSampleContent();
});

const renderAdminScreen = (name) =>
  renderScreen(name, { schoolId: 'school-1' }, { api, role: 'admin' });
const listWrites = () =>
  api.requests.filter(({ method, path }) => method !== 'get' && path.startsWith('/admin'));

describe('overview', () => {
  it('shows the total storage', async () => {
    await renderAdminScreen('AdminPortal');

    expect(await screen.findByText('5.2 GB')).toBeOnTheScreen();
  });

  it('is closed to teachers', async () => {
    await renderScreen('AdminPortal', undefined);

    expect(await screen.findByText(/^Only school admins/)).toBeOnTheScreen();
  });

  it('switches to another school of the admin', async () => {
    api.users.admin.schools.push({ id: 'school-2', name: 'Schule am Park', role: 'admin' });
    await renderAdminScreen('AdminPortal');

    await pressControl('Switch school');
    await pressControl('Schule am Park', 'radio');

    expect(api.requests.findLast(({ path }) => path.endsWith('/overview')).params.id).toBe(
      'school-2',
    );
  });

  it('confirms a pending directory sync', async () => {
    api.admin.addUser({ displayName: 'Mia Sommer', state: 'pending' });
    await renderAdminScreen('AdminPortal');

    await pressButtons('Confirm sync', 'Deactivate');

    expect(await screen.findByText('Accounts deactivated')).toBeOnTheScreen();
    expect(api.admin.users.at(-1).state).toBe('inactive');
  });
});

describe('settings', () => {
  it('sends only the edited settings', async () => {
    await renderAdminScreen('AdminSettings');
    await pressControl('Links for students', 'switch');
    await fillField('GB per student', '2,5');
    await fillField('Blocked extensions', 'EXE .exe, *.iso');

    await pressControl('Save');

    expect(listWrites()[0].body).toEqual({
      allowStudentPublicLinks: true,
      defaultUserQuotaBytes: 2_500_000_000,
      blockedExtensions: ['exe', 'iso'],
    });
  });

  it.each([
    ['Default duration in days', '31', 'The default duration cannot exceed the maximum.'],
    ['Maximum duration in days', '1.5', 'Enter a whole number from 1 to 3,650.'],
    ['GB per space', 'viel', 'Enter a size in GB, for example 5 or 2.5.'],
    ['Blocked extensions', 'exe *.*', '“*.*” is not a file extension.'],
  ])('names the error in "%s"', async (label, text, expectedMessage) => {
    await renderAdminScreen('AdminSettings');
    await fillField(label, text);

    await pressControl('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the input when saving fails', async () => {
    api.failNext('patch', '/admin/schools/{id}', new FakeApiError(403, 'permission_denied'));
    await renderAdminScreen('AdminSettings');
    await fillField('GB per student', '3');

    await pressControl('Save');

    expect(await screen.findByText('You do not have permission to do this.')).toBeOnTheScreen();
    expect(screen.getByLabelText('GB per student')).toHaveDisplayValue('3');
  });

  it('asks before leaving with unsaved changes', async () => {
    await renderAdminScreen('AdminSettings');
    await fillField('GB per student', '3');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('people', () => {
  it('filters by class', async () => {
    await renderAdminScreen('AdminUsers');

    await pressControl('Class');
    await pressControl('8b', 'radio');
    await waitForBackgroundWork();

    expect(screen.getByText('Noah Fischer')).toBeOnTheScreen();
    expect(screen.queryByText('Lena Kaya')).toBeNull();
  });

  it('shows a changed quota in the list', async () => {
    await renderAdminScreen('AdminUsers');
    await pressButtons('Emma Schneider', 'Change storage');
    await fillField('Storage in GB', '2,5');

    await pressControl('Save');

    expect(await screen.findByText('0 B of 2.5 GB')).toBeOnTheScreen();
  });

  it('changes the quota of everyone who matches the filter', async () => {
    await renderAdminScreen('AdminUsers');
    await pressControl('Role');
    await pressControl('Student', 'radio');
    await waitForBackgroundWork();
    await pressButtons('Select several', 'Select all', 'Change storage');
    await fillField('Storage in GB', '5');

    await pressControl('Save');

    expect(await screen.findAllByText(/ of 5 GB$/)).toHaveLength(3);
  });

  it('signs a person out after confirmation', async () => {
    await renderAdminScreen('AdminUsers');

    await pressButtons('Emma Schneider', 'Sign out everywhere', 'Sign out everywhere');

    expect(listWrites()).toMatchObject([
      { path: '/admin/users/{id}/sessions', params: { id: api.users.student.id } },
    ]);
  });

  it('does not offer to delete the files of an active person', async () => {
    await renderAdminScreen('AdminUsers');

    await pressControl('Noah Fischer');

    expect(screen.queryByText('Delete files')).toBeNull();
  });

  it.each([
    ['Delete permanently', 1],
    ['Cancel', 0],
  ])('answering the deletion with "%s" sends %d requests', async (answer, expectedCount) => {
    await renderAdminScreen('AdminUsers');

    await pressButtons('Paul Richter', 'Delete files', answer);

    expect(listWrites()).toHaveLength(expectedCount);
  });
});

describe('spaces', () => {
  it('assigns a teacher to a space without a manager', async () => {
    await renderAdminScreen('AdminSpaces');

    await pressButtons('Theater-AG', 'Assign a manager', 'Lena Kaya', 'Assign');

    expect(await (await findRow('Theater-AG')).findByText('Lena Kaya')).toBeOnTheScreen();
  });

  it('changes a quota', async () => {
    await renderAdminScreen('AdminSpaces');
    await pressButtons('Mathematik 8b', 'Change storage');
    await fillField('Storage in GB', '20');

    await pressControl('Save');

    expect(await screen.findByText('2.4 GB of 20 GB')).toBeOnTheScreen();
  });

  it('restores a deleted space', async () => {
    api.admin.addSpace({ name: 'Chor', deletedAt: '2020-01-04T10:00:00Z' });
    await renderAdminScreen('AdminSpaces');

    await pressButtons('Deleted: 4 Jan 2020', 'Restore');
    await waitForBackgroundWork();

    expect(screen.queryByText(/^Deleted:/)).toBeNull();
  });
});

it('revokes a public link', async () => {
  await renderAdminScreen('AdminLinks');

  await pressButtons('Revoke the link to Elternbrief Wandertag.docx', 'Revoke');

  expect(await screen.findByText('No active links')).toBeOnTheScreen();
});

describe('audit', () => {
  it('filters blocked files by reason', async () => {
    api.admin.addScanEvent({ fileName: 'Spiel.zip', reason: 'virus' });
    await renderAdminScreen('AdminAudit');

    await pressControl('Reason');
    await pressControl('Virus found', 'radio');
    await waitForBackgroundWork();

    expect(screen.getByText('Spiel.zip')).toBeOnTheScreen();
    expect(screen.queryByText('setup.exe')).toBeNull();
  });

  it('shows the new values of changed settings', async () => {
    const settings = { allowPublicLinks: false, defaultUserQuotaBytes: 2_500_000_000 };
    api.admin.addAuditEvent('settings_changed', { settings });
    await renderAdminScreen('AdminAudit');

    await pressControl('Admin actions', 'tab');

    expect(
      await screen.findByText('Allow public links: off · GB per student: 2.5'),
    ).toBeOnTheScreen();
  });

  it('lists admin actions with their details', async () => {
    await renderAdminScreen('AdminAudit');

    await pressControl('Admin actions', 'tab');

    expect(await screen.findByText('Noah Fischer · 2 GB')).toBeOnTheScreen();
  });
});
