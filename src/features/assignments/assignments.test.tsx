import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { FakeApiError } from '../../../dev/fakeApi/FakeApiError';
import { advanceTime, renderApp, renderScreen } from '../../../dev/testing/renderApp';
import {
  fillField,
  pressButtons,
  pressControl,
  renameNode,
  setNetwork,
  waitForBackgroundWork,
} from '../../../dev/testing/userActions';

let api;
let assignment;

beforeEach(() => {
  api = createFakeApi();
  assignment = api.assignments.addAssignment({ title: 'Blatt 7', templateName: 'Blatt.txt' });
});

const renderAssignment = (role) =>
  renderScreen('Assignment', { assignmentId: assignment.id }, { api, role });
const submitWork = (student?) =>
  api.assignments.submitWork(api.assignments.openSubmission(assignment, student));
const findRequest = (method, path) =>
  api.requests.find((request) => request.method === method && request.path === path);

async function addPhoto(device) {
  device.pickFiles({ name: 'Foto.jpg', content: 'photo' });
  await pressButtons('Add', 'Upload file');
}

async function closeEditorWithUnsentEdit(fileName) {
  await pressButtons(fileName, 'Edit');
  const editor = await screen.findByLabelText('Editor');
  const message = { type: 'unsentUpdate', generationId: 'generation-1', update: 'AAA=' };
  fireEvent(editor, 'message', JSON.stringify(message));
  api.failNext('post', '/nodes/{id}/document-updates', new FakeApiError(500, 'internal_error'));
  await pressButtons('Back', 'Back');
}

/** Starts on a device that has an unsent edit of `nodeId` stored, and has never listed that node. */
async function renderWithUnsentEdit(nodeId, error) {
  const { device } = await renderApp({ api, role: 'student' });
  screen.unmount();
  const edit = { formatVersion: 1, nodeId, fileName: 'a.docx', generationId: 'g', update: 'AAA=' };
  device.storedValues.set(`unsent/${api.users.student.id}/edits/page-1`, JSON.stringify(edit));
  api.failNext('post', '/nodes/{id}/document-updates', error);
  await renderScreen('Assignment', { assignmentId: assignment.id }, { api, device });
}

describe('student', () => {
  it('opens the own copy of the template from the top of Spaces', async () => {
    await renderScreen('Spaces', undefined, { api, role: 'student' });

    await pressControl('Blatt 7');

    expect(await screen.findByText('Blatt.txt')).toBeOnTheScreen();
  });

  it('shows a receipt after handing in', async () => {
    await renderAssignment('student');

    await pressControl('Hand in');

    expect(await screen.findByText(/^Handed in on /)).toBeOnTheScreen();
  });

  it('asks before handing in without files', async () => {
    assignment.templateName = null;
    await renderAssignment('student');
    await screen.findByText('No files yet – upload or create one.');

    await pressControl('Hand in');

    expect(await screen.findByText('Hand in without files?')).toBeOnTheScreen();
  });

  it('hands in only after a queued upload has arrived', async () => {
    const { device } = await renderAssignment('student');
    api.failNext('post', '/uploads', new FakeApiError(500, 'internal_error'));
    await addPhoto(device);

    await pressControl('Hand in');

    expect(screen.getByText('Hands in as soon as 1 change is sent.')).toBeOnTheScreen();
    await advanceTime(60_000);
    expect(await screen.findByText('2 files')).toBeOnTheScreen();
  });

  it('hands in only after the unsent edits of a closed editor have arrived', async () => {
    const { rootNodeId: parentId } = api.assignments.openSubmission(assignment);
    api.addNode({
      parentId,
      name: 'Aufsatz.docx',
      kind: 'officeDoc',
      documentType: 'text',
      content: 'Text',
    });
    await renderAssignment('student');
    await closeEditorWithUnsentEdit('Aufsatz.docx');

    await pressControl('Hand in');

    expect(findRequest('post', '/submissions/{id}/submit')).toBeUndefined();
    await screen.findByText(/^Handed in on /);
    expect(api.editor.receivedUpdates).toHaveLength(1);
  });

  it('hands in only after a queued rename has arrived', async () => {
    await renderAssignment('student');
    api.failNext('patch', '/nodes/{id}', new FakeApiError(500, 'internal_error'));
    await renameNode('Blatt.txt', 'Lösung.txt');

    await pressControl('Hand in');

    await screen.findByText(/^Handed in on /);
    const [submission] = api.assignments.submissions.values();
    expect(submission.files).toMatchObject([{ relativePath: 'Lösung.txt' }]);
  });

  it('waits for an unsent edit of a file whose path is not cached', async () => {
    const { rootNodeId } = api.assignments.openSubmission(assignment);
    const folder = api.addNode({ parentId: rootNodeId, name: 'Teil 1', kind: 'folder' });
    const subfolder = api.addNode({ parentId: folder.id, name: 'Texte', kind: 'folder' });
    const file = api.addNode({ parentId: subfolder.id, name: 'a.docx' });
    await renderWithUnsentEdit(file.id, new FakeApiError(409, 'conflict'));

    await pressControl('Hand in');
    await waitForBackgroundWork();

    expect(screen.getByText('Hands in as soon as 1 change is sent.')).toBeOnTheScreen();
  });

  it('does not wait for an unsent edit of an uncached file elsewhere', async () => {
    const parentId = api.users.student.rootNodeId;
    const folder = api.addNode({ parentId, name: 'Privat', kind: 'folder' });
    const file = api.addNode({ parentId: folder.id, name: 'a.docx' });
    await renderWithUnsentEdit(file.id, new FakeApiError(409, 'conflict'));

    await pressControl('Hand in');

    expect(await screen.findByText(/^Handed in on /)).toBeOnTheScreen();
  });

  it('does not wait for an unsent edit of a file that is no longer readable', async () => {
    await renderWithUnsentEdit('deleted-node', new FakeApiError(404, 'not_found'));

    await pressControl('Hand in');

    expect(await screen.findByText(/^Handed in on /)).toBeOnTheScreen();
  });

  it('completes a waiting hand-in while the comments are open', async () => {
    const { device } = await renderAssignment('student');
    api.failNext('post', '/uploads', new FakeApiError(500, 'internal_error'));
    await addPhoto(device);
    await pressControl('Hand in');

    await pressControl('Comments', 'tab');

    expect(await screen.findByText('Your work is handed in')).toBeOnTheScreen();
  });

  it('adds a file while offline', async () => {
    const { device } = await renderAssignment('student');
    await screen.findByText('Blatt.txt');
    await setNetwork(device, 'offline');

    await addPhoto(device);

    expect(await screen.findByText('Foto.jpg')).toBeOnTheScreen();
  });

  it('disables handing in while offline', async () => {
    const { device } = await renderAssignment('student');
    await screen.findByText('Blatt.txt');

    await setNetwork(device, 'offline');

    expect(screen.getByRole('button', { name: 'Hand in' })).toBeDisabled();
  });

  it('shows why handing in was refused', async () => {
    api.failNext('post', '/submissions/{id}/submit', new FakeApiError(409, 'assignment_closed'));
    await renderAssignment('student');

    await pressControl('Hand in');

    expect(await screen.findByText('This assignment is closed.')).toBeOnTheScreen();
  });

  it('can hand in again after withdrawing', async () => {
    submitWork();
    await renderAssignment('student');

    await pressButtons('Withdraw submission', 'Withdraw');

    expect(await screen.findByRole('button', { name: 'Hand in' })).toBeEnabled();
  });

  it('cannot withdraw from a closed assignment', async () => {
    assignment.closedAt = submitWork().submittedAt;

    await renderAssignment('student');

    expect(await screen.findByText(/^This assignment is closed/)).toBeOnTheScreen();
    expect(screen.queryByText('Withdraw submission')).toBeNull();
  });
});

describe('assignment form', () => {
  const renderForm = () => renderScreen('CreateAssignment', { spaceId: 'space-1' }, { api });

  it('creates an assignment with a template', async () => {
    const template = api.addNode({ name: 'Vorlage.docx' });
    await renderForm();
    await fillField('Title', ' Blatt 8 ');

    await pressButtons('Choose a template', 'Vorlage.docx', 'Assign');

    expect(await screen.findByText('Assignment created')).toBeOnTheScreen();
    expect(findRequest('post', '/spaces/{id}/assignments').body).toMatchObject({
      title: 'Blatt 8',
      templateNodeId: template.id,
    });
  });

  it('closes without a question after saving', async () => {
    await renderForm();
    await fillField('Title', 'Blatt 8');

    await pressControl('Assign');

    expect(await screen.findByRole('heading', { name: 'Files' })).toBeOnTheScreen();
  });

  it('requires a title', async () => {
    await renderForm();

    await pressControl('Assign');

    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
  });

  it('refuses a due date in the past', async () => {
    await renderForm();
    await pressControl('Due date');
    fireEvent(screen.getByTestId('date-picker'), 'change', new Date(2020, 0, 1));

    await pressControl('Assign');

    expect(await screen.findAllByText('Choose a time in the future.')).not.toHaveLength(0);
  });

  it('edits an overdue assignment without touching its template', async () => {
    assignment.dueAt = '2020-01-01T10:00:00.000Z';
    await renderScreen('EditAssignment', { assignmentId: assignment.id }, { api });
    await fillField('Title', 'Blatt 7a');

    await pressControl('Save');

    expect(findRequest('patch', '/assignments/{id}').body).toEqual({
      title: 'Blatt 7a',
      instructions: '',
      dueAt: assignment.dueAt,
    });
  });
});

describe('teacher', () => {
  it('sees the progress', async () => {
    submitWork(api.assignments.addStudent('Noah Fischer'));

    await renderAssignment('teacher');

    expect(await screen.findByText('1 of 2 handed in')).toBeOnTheScreen();
  });

  it('steps to the next handed-in submission', async () => {
    submitWork();
    api.assignments.addStudent('Mia Sommer');
    submitWork(api.assignments.addStudent('Noah Fischer'));
    await renderAssignment('teacher');

    await pressButtons('Emma Schneider', 'Next submission');

    expect(await screen.findByRole('heading', { name: 'Noah Fischer' })).toBeOnTheScreen();
  });

  it('returns a submission', async () => {
    submitWork();
    await renderAssignment('teacher');

    await pressButtons('Emma Schneider', 'Return');

    expect(await screen.findByText(/^Returned: /)).toBeOnTheScreen();
  });

  it('hands the zip file to another app', async () => {
    submitWork();
    const { device } = await renderAssignment('teacher');

    await pressControl('Download all submissions');
    await waitForBackgroundWork();

    expect(device.sharedFiles).toMatchObject([{ name: 'Blatt 7.zip' }]);
  });

  it('closes the assignment after confirmation', async () => {
    await renderAssignment('teacher');

    await pressButtons('Assignment actions', 'Close assignment', 'Close assignment');

    expect(await screen.findByText('Closed')).toBeOnTheScreen();
  });

  it('deletes the assignment after confirmation', async () => {
    await renderAssignment('teacher');

    await pressButtons('Assignment actions', 'Delete assignment', 'Delete permanently');

    expect(api.assignments.assignments.size).toBe(0);
  });
});
