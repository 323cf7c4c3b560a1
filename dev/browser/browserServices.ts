import { getDocumentAsync } from 'expo-document-picker';
import { TextInput } from 'react-native';

import { getPdfViewerUri } from '@/infrastructure/device/native/nativeServices';
import type {
  AppServices,
  DocumentPickerOptions,
  PickedFile,
} from '@/infrastructure/device/services';

import { grantTestCode } from '../grantTestCode';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileStore, getFileName } from './browserFileStore';
import { BrowserWebView } from './BrowserWebView';

/** Replaces the device features that a browser lacks. */
export function createBrowserServices(nativeServices: AppServices): AppServices {
  // The bottom sheet's text input calls this, and react-native-web does not have it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // With `?login=test-student` in the address, the sign-in button skips the directory's page.
  const testCode = new URLSearchParams(window.location.search).get('login');

  return {
    ...nativeServices,
    secureStore: {
      getItem: async (key) => localStorage.getItem(`secure/${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure/${key}`, value),
      removeItem: async (key) => localStorage.removeItem(`secure/${key}`),
    },
    fileStore: browserFileStore,
    device: { ...nativeServices.device, name: 'Browser' },
    requestAuthorization: testCode
      ? async () => grantTestCode(testCode)
      : nativeServices.requestAuthorization,
    pickDocuments,
    shareFile: saveFile,
    haptics: { play: () => {} },
    setOrientation: async () => {},
    loadPdfViewerHtml: async () => (await fetch(await getPdfViewerUri())).text(),
    WebView: BrowserWebView,
    DatePicker: BrowserDatePicker,
  };
}

async function pickDocuments({
  multiple,
  mimeTypes,
}: DocumentPickerOptions): Promise<PickedFile[]> {
  const { output } = await getDocumentAsync({ multiple, type: mimeTypes, base64: false });
  return Array.from(output ?? [], (file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  }));
}

async function saveFile(uri: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: getFileName(uri) }).click();
}
