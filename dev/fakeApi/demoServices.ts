import { File, Paths } from 'expo-file-system';
import { Alert, Platform } from 'react-native';

import type { AppServices } from '@/infrastructure/device/services';

import { chooseBrowserOption } from '../browser/chooseBrowserOption';
import { withFakeEditor } from '../fakeEditor/withFakeEditor';
import { grantTestCode } from '../grantTestCode';
import { createFakeApi } from './createFakeApi';
import { FakeNetwork } from './FakeNetwork';
import { addSampleContent } from './sampleContent';

const SCAN_DURATION_MS = 3000;
const ACCOUNT_PROMPT = 'Test account';

/** Connects the app to an in-memory API with sample content. A reload starts it afresh. */
export function createDemoServices(deviceServices: AppServices): AppServices {
  const api = createFakeApi();
  api.scanner.durationMs = SCAN_DURATION_MS;
  addSampleContent(api);
  // For the debugger's console, as in `fakeApi.failNext('post', '/nodes', 'lostResponse')`.
  Object.assign(globalThis, { fakeApi: api });

  const { fileStore, createUuid } = deviceServices;
  const network = new FakeNetwork(api.server);
  deviceServices.subscribeToNetwork((isConnected) =>
    network.setCondition(isConnected ? 'online' : 'offline'),
  );
  const transfers = network.createTransfers(fileStore, (path, bytes) =>
    fileStore.moveFile(writeTemporaryFile(createUuid(), bytes), path),
  );
  const testCodes = Object.values(api.users).map((user) => user.directoryId);

  return {
    ...deviceServices,
    fetch: network.fetch,
    createSocket: network.createSocket,
    subscribeToNetwork: network.subscribeToNetwork,
    fileStore: { ...fileStore, ...transfers },
    WebView: withFakeEditor(deviceServices.WebView),
    requestAuthorization: async () => {
      const code = await chooseOption(ACCOUNT_PROMPT, testCodes);
      return code ? grantTestCode(code) : { type: 'cancelled' };
    },
  };
}

/** Returns the file's URI. */
function writeTemporaryFile(name: string, bytes: Uint8Array): string {
  if (Platform.OS === 'web') return URL.createObjectURL(new Blob([bytes.slice()]));
  const file = new File(Paths.cache, name);
  file.write(bytes);
  return file.uri;
}

function chooseOption(title: string, options: string[]): Promise<string> {
  if (Platform.OS === 'web') return chooseBrowserOption(title, options);
  return new Promise((resolve) => {
    const buttons = options.map((option) => ({ text: option, onPress: () => resolve(option) }));
    Alert.alert(title, undefined, buttons);
  });
}
