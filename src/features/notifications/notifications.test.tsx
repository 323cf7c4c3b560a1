import { act, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { renderApp, renderScreen } from '../../../dev/testing/renderApp';
import {
  pressButtons,
  pressControl,
  waitForBackgroundWork,
} from '../../../dev/testing/userActions';

let api;
let file;

beforeEach(() => {
  api = createFakeApi();
  file = api.addNode({ name: 'Plan.txt', content: 'Montag' });
});

it('counts a new notification on the bell without a refresh', async () => {
  await renderApp({ api });
  await waitForBackgroundWork();

  api.notifications.addNotification(file.id);
  act(() => api.server.publishEvent({ topic: 'notifications', id: api.users.teacher.id }));

  expect(await screen.findByRole('button', { name: 'Notifications, 1 new' })).toBeOnTheScreen();
});

it('says what will appear while there is no notification', async () => {
  await renderScreen('Notifications', undefined, { api });

  expect(await screen.findByText(/^New shares, spaces, comments/)).toBeOnTheScreen();
});

it('opens the comments of a file that was commented on', async () => {
  api.notifications.addNotification(file.id, { kind: 'commentAdded' });
  await renderScreen('Notifications', undefined, { api });

  await pressControl(/Maria Weber commented/);

  expect(await screen.findByRole('tab', { name: /^Comments/ })).toBeSelected();
});

it('marks only the opened notification as read', async () => {
  api.notifications.addNotification(file.id, { kind: 'commentAdded' });
  api.notifications.addNotification(file.id);
  await renderApp({ api });

  await pressButtons('Notifications, 2 new', /Maria Weber shared/, 'Back', 'Back');

  expect(await screen.findByRole('button', { name: 'Notifications, 1 new' })).toBeOnTheScreen();
});

it('marks all notifications as read', async () => {
  api.notifications.addNotification(file.id);
  await renderApp({ api });

  await pressButtons('Notifications, 1 new', 'Mark all as read', 'Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});
