import { randomUUID } from 'node:crypto';
import { type ReactElement, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type {
  AppServices,
  AuthorizationResult,
  DatePickerProps,
  PickedFile,
  WebViewProps,
} from '@/infrastructure/device/services';

import { FakeNetwork } from '../fakeApi/FakeNetwork';
import { FAKE_API_URL, type FakeServer } from '../fakeApi/FakeServer';
import { grantTestCode } from '../grantTestCode';
import { createMemoryFiles, createMemoryStore, getMemoryUri } from './memoryStores';

interface FileToPick {
  name: string;
  content?: string | Uint8Array;
  mimeType?: string;
  /** The size that the picker reports; by default that of `content`. */
  sizeBytes?: number;
}

/**
 * A device for tests. Its storage outlives a render, so rendering again restarts the app.
 * Its WebView and DatePicker are views that take `fireEvent(view, 'message' | 'change', value)`.
 */
export class FakeDevice {
  readonly files = new Map<string, Uint8Array>();
  readonly storedValues = new Map<string, string>();
  readonly secureValues = new Map<string, string>();
  readonly sharedFiles: { uri: string; name: string; mimeType: string; content: string }[] = [];
  readonly openedUrls: string[] = [];
  /** The messages that the app has posted to any WebView. */
  readonly webViewMessages: string[] = [];
  readonly network: FakeNetwork;
  readonly services: AppServices;
  clipboardText = '';
  orientation = 'default';
  authorizationResult: AuthorizationResult = grantTestCode('test-teacher');
  private pickedFiles: PickedFile[] = [];

  constructor(server: FakeServer) {
    this.network = new FakeNetwork(server);
    const memoryFiles = createMemoryFiles(this.files);
    const transfers = this.network.createTransfers(memoryFiles, async (path, bytes) => {
      this.files.set(path, bytes);
    });
    this.services = {
      apiUrl: FAKE_API_URL,
      fetch: this.network.fetch,
      createSocket: this.network.createSocket,
      subscribeToNetwork: this.network.subscribeToNetwork,
      secureStore: createMemoryStore(this.secureValues),
      keyValueStore: createMemoryStore(this.storedValues),
      fileStore: { ...memoryFiles, ...transfers },
      device: { name: 'Test phone', isTablet: false },
      createUuid: randomUUID,
      requestAuthorization: async () => this.authorizationResult,
      pickDocuments: async () => this.pickedFiles.splice(0),
      shareFile: async (uri, mimeType) => {
        const content = Buffer.from(await memoryFiles.readBytes(uri, Infinity)).toString();
        this.sharedFiles.push({ uri, name: uri.replace(/.*\//, ''), mimeType, content });
      },
      openUrl: async (url) => {
        this.openedUrls.push(url);
      },
      copyText: async (text) => {
        this.clipboardText = text;
      },
      readClipboardText: async () => this.clipboardText,
      haptics: { play: () => {} },
      setOrientation: async (orientation) => {
        this.orientation = orientation;
      },
      loadPdfViewerHtml: async () => '<html></html>',
      WebView: (props) => (
        <FakeWebView {...props} onPostMessage={(text) => this.webViewMessages.push(text)} />
      ),
      DatePicker: FakeDatePicker,
    };
  }

  setConnected(isConnected: boolean): void {
    this.network.setCondition(isConnected ? 'online' : 'offline');
  }

  /** Sets what the user chooses the next time the document picker opens. */
  pickFiles(...files: FileToPick[]): void {
    this.pickedFiles = files.map(({ name, content = name, mimeType, sizeBytes }) => {
      const path = `temporary/${randomUUID()}`;
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      this.files.set(path, bytes);
      return {
        uri: getMemoryUri(path),
        name,
        mimeType: mimeType ?? 'application/octet-stream',
        sizeBytes: sizeBytes ?? bytes.length,
      };
    });
  }
}

function FakeWebView({
  ref,
  onPostMessage,
  ...props
}: WebViewProps & { onPostMessage: (text: string) => void }): ReactElement {
  useImperativeHandle(ref, () => ({ postMessage: onPostMessage }));
  return <View testID="web-view" {...props} />;
}

function FakeDatePicker(props: DatePickerProps): ReactElement {
  return <View testID="date-picker" {...props} />;
}
