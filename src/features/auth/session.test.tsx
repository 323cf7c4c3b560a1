import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { grantTestCode } from '../../../dev/grantTestCode';
import { FakeDevice } from '../../../dev/testing/FakeDevice';
import { advanceTime, renderApp, renderScreen, restartApp } from '../../../dev/testing/renderApp';
import {
  chooseNodeAction,
  createFolder,
  pressControl,
  setNetwork,
  uploadFiles,
  waitForBackgroundWork,
} from '../../../dev/testing/userActions';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const SIGN_IN = 'Sign in with school account';

async function signIn(device, code) {
  device.authorizationResult = grantTestCode(code);
  await pressControl(SIGN_IN);
}

async function signOut() {
  await pressControl('Account', 'tab');
  await pressControl('Sign out');
}

/** Moves the clock without running timers, as while the device sleeps. */
function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

function touchScreen() {
  fireEvent(screen.getByRole('heading', { name: 'Files' }), 'startShouldSetResponderCapture');
}

const isSignedOut = () => screen.queryByRole('button', { name: SIGN_IN }) !== null;
const listNames = (api, user) => api.state.listChildren(user.rootNodeId).map((node) => node.name);

describe('sign-in', () => {
  it('opens My Files', async () => {
    const { device } = await renderApp({ role: null });

    await signIn(device, 'test-student');

    expect(await screen.findByText('No files yet – upload or create one.')).toBeOnTheScreen();
  });

  it('reports wrong credentials', async () => {
    const { device } = await renderApp({ role: null });
    device.authorizationResult = { type: 'denied', errorCode: 'access_denied' };

    await pressControl(SIGN_IN);

    expect(await screen.findByText(/user name or password is wrong/)).toBeOnTheScreen();
  });

  it('reports a disabled account', async () => {
    const { device } = await renderApp({ role: null });

    await signIn(device, 'test-disabled');

    expect(await screen.findByText(/Your account is disabled/)).toBeOnTheScreen();
  });

  it.each(['offline', 'captivePortal'])('needs a connection (%s)', async (condition) => {
    const { device } = await renderApp({ role: null });
    await setNetwork(device, condition);

    await pressControl(SIGN_IN);

    expect(await screen.findByText('Sign-in needs a connection')).toBeOnTheScreen();
  });

  it.each([
    { isTablet: false, checked: true },
    { isTablet: true, checked: false },
  ])('presets the own-device switch: %j', async ({ isTablet, checked }) => {
    const api = createFakeApi();
    const device = new FakeDevice(api.server);
    device.services.device.isTablet = isTablet;

    await renderApp({ api, device });

    expect(
      await screen.findByRole('switch', { name: 'This is my own device', checked }),
    ).toBeOnTheScreen();
  });

  it('tells the server that the device is shared', async () => {
    const { api, device } = await renderApp({ role: null });

    await pressControl('This is my own device', 'switch');
    await signIn(device, 'test-student');

    expect([...api.state.sessions.values()]).toMatchObject([{ isTrustedDevice: false }]);
  });
});

describe('idle timeout', () => {
  it.each([
    { isTrustedDevice: false, pauseMs: 29 * MINUTE_MS, expected: false },
    { isTrustedDevice: false, pauseMs: 30 * MINUTE_MS, expected: true },
    { isTrustedDevice: false, pauseMs: -DAY_MS, expected: true },
    { isTrustedDevice: true, pauseMs: 29 * DAY_MS, expected: false },
    { isTrustedDevice: true, pauseMs: 30 * DAY_MS, expected: true },
  ])('applies at an offline cold start: %j', async ({ isTrustedDevice, pauseMs, expected }) => {
    const app = await renderApp({ isTrustedDevice });
    await setNetwork(app.device, 'offline');

    await restartApp(app, pauseMs);

    expect(isSignedOut()).toBe(expected);
  });

  it('removes the token, cached lists and downloads', async () => {
    const api = createFakeApi();
    api.addNode({ name: 'Noten.zip', content: 'private' });
    const { device } = await renderApp({ api, isTrustedDevice: false });
    await chooseNodeAction('Noten.zip', 'Make available offline');
    await waitForBackgroundWork();
    expect(device.files.size).toBe(1);

    skipTime(30 * MINUTE_MS);
    await advanceTime(MINUTE_MS);

    expect([...device.files, ...device.storedValues, ...device.secureValues]).toEqual([]);
  });

  it('starts again with each touch', async () => {
    await renderApp({ isTrustedDevice: false });

    skipTime(20 * MINUTE_MS);
    touchScreen();
    skipTime(20 * MINUTE_MS);
    await advanceTime(MINUTE_MS);

    expect(isSignedOut()).toBe(false);
  });

  it('is not undone by the first touch after the device has slept', async () => {
    await renderApp({ isTrustedDevice: false });

    skipTime(30 * MINUTE_MS);
    touchScreen();

    expect(await screen.findByText(/signed out after a while/)).toBeOnTheScreen();
  });
});

describe("a student's session ends with an upload queued", () => {
  async function expireSessionWithQueuedUpload() {
    const api = createFakeApi();
    api.addNode({ name: 'Tagebuch.txt', parentId: api.users.student.rootNodeId });
    const app = await renderApp({ api, role: 'student', isTrustedDevice: false });
    await setNetwork(app.device, 'offline');
    await uploadFiles(app.device, { name: 'Hausaufgabe.pdf' });
    await restartApp(app, 30 * MINUTE_MS);
    await setNetwork(app.device, 'online');
    return app;
  }

  it('shows and sends nothing of it for the next user', async () => {
    const { api, device } = await expireSessionWithQueuedUpload();

    await signIn(device, 'test-teacher');
    await waitForBackgroundWork();

    expect(screen.getByText('No files yet – upload or create one.')).toBeOnTheScreen();
    expect(api.requests.filter(({ path }) => path === '/uploads')).toEqual([]);
  });

  it("sends it at that student's next sign-in", async () => {
    const { api, device } = await expireSessionWithQueuedUpload();
    await signIn(device, 'test-teacher');
    await signOut();

    await signIn(device, 'test-student');
    await waitForBackgroundWork();

    expect(listNames(api, api.users.student)).toEqual(['Tagebuch.txt', 'Hausaufgabe.pdf']);
  });
});

describe('sign-out', () => {
  it('ends the session on the server, after an offline sign-out too', async () => {
    const { api, device } = await renderApp();
    await setNetwork(device, 'offline');

    await signOut();
    await setNetwork(device, 'online');

    expect(api.state.sessions.size).toBe(0);
  });

  it('warns about queued operations and unsent edits', async () => {
    const { api, device } = await renderApp();
    await setNetwork(device, 'offline');
    await createFolder('Projekt');
    device.storedValues.set(`unsent/${api.users.teacher.id}/edits/document`, '{}');

    await signOut();

    expect(screen.getByText('2 changes have not been sent yet')).toBeOnTheScreen();
  });

  it('happens when another device revokes the session', async () => {
    const { api } = await renderApp();

    api.state.sessions.clear();
    act(() => api.server.publishEvent({ topic: 'user', id: api.users.teacher.id }));

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  });
});

describe('Account', () => {
  it('shows the storage by files, versions and trash', async () => {
    const api = createFakeApi();
    api.server.handle('get', '/me/storage', () => ({
      quotaBytes: 10e9,
      usedBytes: 3.2e9,
      fileBytes: 2.2e9,
      versionBytes: 0.7e9,
      trashBytes: 0.3e9,
    }));

    await renderScreen('Account', undefined, { api });

    for (const text of ['3.2 GB of 10 GB', 'Files 2.2 GB', 'Versions 700 MB', 'Trash 300 MB']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    ['admin', 1],
    ['teacher', 0],
  ])(
    'shows a user with the role %s %i entries for the admin portal',
    async (role, expectedCount) => {
      await renderScreen('Account', undefined, { role });
      await screen.findByText('Storage');

      expect(screen.queryAllByText('Admin portal')).toHaveLength(expectedCount);
    },
  );

  it('turns mail off', async () => {
    const { api } = await renderScreen('Account', undefined);

    await pressControl('Email for new shares', 'switch');

    expect(api.users.teacher.mailNotificationsEnabled).toBe(false);
  });

  it('stores the chosen language on the device and in the account', async () => {
    const { api, device } = await renderScreen('Appearance', undefined);

    await pressControl('Deutsch', 'radio');

    expect(screen.getByRole('heading', { name: 'Sprache und Darstellung' })).toBeOnTheScreen();
    expect(JSON.parse(device.storedValues.get('appearance')).language).toBe('de');
    expect(api.users.teacher.language).toBe('de');
  });

  it('signs another device out', async () => {
    const api = createFakeApi();
    const otherSession = api.state.addSession(api.users.teacher, { deviceName: 'iPad' });
    await renderScreen('Devices', undefined, { api });

    await pressControl('Sign out iPad');
    await pressControl('Sign out');

    expect(api.state.sessions.has(otherSession.id)).toBe(false);
  });
});
