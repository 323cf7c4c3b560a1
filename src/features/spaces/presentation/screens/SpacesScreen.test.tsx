import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../../../dev/fakeApi/createFakeApi';
import { buildUserGrantee, CLASS_8B } from '../../../../../dev/fakeApi/handlers/sharing';
import { fillField, pressButtons, pressControl } from '../../../../../dev/testing/userActions';
import { renderScreen } from '../../../../../dev/testing/renderApp';

function createSpace() {
  const api = createFakeApi();
  const space = api.spaces.addSpace({ name: 'Mathe – 8b', type: 'class' });
  api.spaces.setMember(space, buildUserGrantee(api.users.student), 'viewer');
  return { api, space };
}

async function renderSettings({ api, space } = createSpace(), role = 'teacher') {
  await renderScreen('SpaceSettings', { spaceId: space.id }, { api, role });
  return { api, space };
}

describe('the list of spaces', () => {
  it('groups spaces by type', async () => {
    const { api } = createSpace();
    api.spaces.addSpace({ name: 'MINT', type: 'crossSchool' });
    api.spaces.addSpace({ name: 'Physik', type: 'class' });
    await renderScreen('Spaces', undefined, { api });

    const texts = await screen.findAllByText(/^(Classes|Cross-school|Mathe – 8b|MINT|Physik)$/);

    expect(texts.map((text) => text.props.children)).toEqual([
      'Classes',
      'Mathe – 8b',
      'Physik',
      'Cross-school',
      'MINT',
    ]);
  });

  it('does not offer a student to create a space', async () => {
    await renderScreen('Spaces', undefined, { role: 'student' });

    expect(await screen.findByText(/When a teacher adds you/)).toBeOnTheScreen();
    expect(screen.queryByText('New space')).toBeNull();
  });

  it('opens a new space and suggests adding members', async () => {
    await renderScreen('Spaces', undefined, createSpace());
    await pressButtons('New space');

    await fillField('Name', 'Lehrerzimmer');
    await pressControl('Staff', 'radio');
    await pressButtons('Create');

    expect(await screen.findByRole('heading', { name: 'Lehrerzimmer' })).toBeOnTheScreen();
    expect(screen.getByText('Nobody else is in this space yet.')).toBeOnTheScreen();
  });

  it('makes the open space the target of the create sheet', async () => {
    await renderScreen('Spaces', undefined, createSpace());

    await pressButtons('Mathe – 8b', 'New');

    expect(await screen.findByText('New in “Mathe – 8b”')).toBeOnTheScreen();
  });
});

describe('space settings', () => {
  it('offers a viewer only to leave', async () => {
    await renderSettings(createSpace(), 'student');

    expect(await screen.findByText('Leave space')).toBeOnTheScreen();
    expect(screen.queryAllByText(/Rename space|Add members|Delete space|Trash/)).toEqual([]);
  });

  it('renames the space', async () => {
    await renderSettings();
    await pressButtons('Rename space');

    await fillField('Name', 'Mathe 9b');
    await pressButtons('Save');

    expect(await screen.findByText('Mathe 9b')).toBeOnTheScreen();
  });

  it('accepts a quota with a decimal comma', async () => {
    const { space } = await renderSettings();
    await pressButtons('Storage limit');

    await fillField('Storage limit in GB', '2,5');
    await pressButtons('Save');

    await waitFor(() => expect(space.quotaBytes).toBe(2.5e9));
  });

  it("refuses a quota above the manager's limit", async () => {
    await renderSettings();
    await pressButtons('Storage limit');

    await fillField('Storage limit in GB', '11');
    await pressButtons('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Up to 10 GB/);
  });

  it('adds a whole class with the chosen role', async () => {
    const { space } = await renderSettings();
    await pressButtons('Add members');
    await pressControl(/8b$/, 'checkbox');
    await pressButtons('Add 1');

    await pressControl('Editor', 'radio');
    await pressButtons('Add');

    await waitFor(() => expect(space.members.get(CLASS_8B.id)?.role).toBe('editor'));
  });

  it("changes a member's role", async () => {
    const { api, space } = await renderSettings();

    await pressButtons('Emma Schneider');
    await pressControl('Editor', 'radio');

    await waitFor(() => expect(space.members.get(api.users.student.id)?.role).toBe('editor'));
  });

  it('removes a member after confirmation', async () => {
    const { api, space } = await renderSettings();

    await pressButtons('Emma Schneider', 'Remove from space', 'Remove');

    await waitFor(() => expect(space.members.has(api.users.student.id)).toBe(false));
  });

  it('renews a class whose newest members are not covered', async () => {
    const { api, space } = createSpace();
    const member = api.spaces.setMember(space, CLASS_8B, 'viewer');
    member.uncoveredNames = ['Noah Becker'];
    await renderSettings({ api, space });
    await screen.findByText(/Noah Becker/);

    await pressButtons('Renew');

    await waitFor(() => expect(member.uncoveredNames).toEqual([]));
  });

  it('returns to the list after leaving', async () => {
    await renderSettings(createSpace(), 'student');

    await pressButtons('Leave space', 'Leave space');

    expect(await screen.findByText('No spaces yet')).toBeOnTheScreen();
  });

  it('explains why the last manager cannot leave', async () => {
    await renderSettings();

    await pressButtons('Leave space', 'Leave space');

    expect(await screen.findByText(/needs at least one manager/)).toBeOnTheScreen();
  });

  it('does not delete the space for another name', async () => {
    await renderSettings();
    await pressButtons('Delete space');

    await fillField('Type “Mathe – 8b” to confirm', 'Mathe – 8a');

    expect(screen.getByRole('button', { name: 'Delete space' })).toBeDisabled();
  });

  it('deletes the space for its name as a phone keyboard types it', async () => {
    await renderSettings();
    await pressButtons('Delete space');

    await fillField('Type “Mathe – 8b” to confirm', 'Mathe - 8B ');
    await pressButtons('Delete space');

    expect(await screen.findByText('No spaces yet')).toBeOnTheScreen();
  });

  it('shows in the trash who deleted a file', async () => {
    const { api, space } = createSpace();
    api.addNode({
      name: 'a.txt',
      parentId: space.rootNodeId,
      ownerName: 'Emma Schneider',
      deletedAt: new Date().toISOString(),
    });
    await renderSettings({ api, space });

    await pressButtons('Trash');

    expect(await screen.findByText('Deleted by Emma Schneider')).toBeOnTheScreen();
  });
});
