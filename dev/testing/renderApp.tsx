/// <reference types="jest" />
import type { InitialState } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { saveSession } from '@/features/auth/data/storedSession';
import type { Role } from '@/infrastructure/api/generated/schema';
import { type AppParamList, tabScreens } from '@/navigation/screens';

import { createFakeApi, type FakeApi } from '../fakeApi/createFakeApi';
import { FakeDevice } from './FakeDevice';

interface RenderOptions {
  api?: FakeApi;
  /** A device of an earlier render starts from its own storage, as after a restart. */
  device?: FakeDevice;
  /** Who is signed in on a new device; null for nobody. */
  role?: Role | null;
  isTrustedDevice?: boolean;
  initialState?: InitialState;
}

export interface RenderedApp {
  api: FakeApi;
  device: FakeDevice;
}

/** Renders the whole app in English, by default signed in as the teacher. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const { api = createFakeApi(), role = 'teacher', isTrustedDevice = true } = options;
  const device = options.device ?? new FakeDevice(api.server);
  if (role && !options.device) {
    const { token, user } = api.state.addSession(api.users[role], { isTrustedDevice });
    await saveSession(device.services, { token, user, isTrustedDevice, lastActiveAt: Date.now() });
  }
  render(<App services={device.services} initialState={options.initialState} />);
  await screen.findAllByText(/./, { includeHiddenElements: true });
  await advanceTime(0);
  return { api, device };
}

/** Renders the app with one screen open above the start screen. */
export function renderScreen<Name extends keyof AppParamList>(
  name: Name,
  params: AppParamList[Name],
  options: RenderOptions = {},
): Promise<RenderedApp> {
  const [tabName] =
    Object.entries(tabScreens).find(([, screens]) => Object.keys(screens)[0] === name) ?? [];
  const routes = tabName
    ? [{ name: 'Tabs', params: { screen: tabName, params: { screen: name, params } } }]
    : [{ name: options.role === null ? 'SignIn' : 'Tabs' }, { name, params }];
  return renderApp({ ...options, initialState: { routes } });
}

/** Closes the app and starts it again on the same device, after `pauseMs`. */
export async function restartApp(app: RenderedApp, pauseMs = 0): Promise<void> {
  screen.unmount();
  jest.setSystemTime(Date.now() + pauseMs);
  await renderApp(app);
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
