import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { NetworkCondition } from '../fakeApi/FakeNetwork';
import type { FakeDevice } from './FakeDevice';
import { advanceTime } from './renderApp';

/** Long enough for the replay and the background tasks that an action starts. */
const SETTLE_DURATION_MS = 2000;

type Role = Parameters<typeof screen.findByRole>[0];

/** Presses a control, and lets the app finish what needs no timer. */
export async function pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await advanceTime(0);
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl(name);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function findRow(name: string): Promise<ReturnType<typeof within>> {
  return within(await screen.findByRole('button', { name }));
}

export async function createFolder(name: string): Promise<void> {
  await pressButtons('New', 'New folder');
  await fillField('Name', name);
  await pressControl('Create');
}

export async function uploadFiles(
  device: FakeDevice,
  ...files: Parameters<FakeDevice['pickFiles']>
): Promise<void> {
  device.pickFiles(...files);
  await pressButtons('New', 'Upload file');
}

export async function chooseNodeAction(nodeName: string, action: string): Promise<void> {
  await pressButtons(`Actions for ${nodeName}`, action);
}

export async function renameNode(nodeName: string, newName: string): Promise<void> {
  await chooseNodeAction(nodeName, 'Rename');
  await fillField('Name', newName);
  await pressControl('Save');
}

export async function setNetwork(device: FakeDevice, condition: NetworkCondition): Promise<void> {
  act(() => device.network.setCondition(condition));
  await waitForBackgroundWork();
}

export function waitForBackgroundWork(): Promise<void> {
  return advanceTime(SETTLE_DURATION_MS);
}
