import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { io } from 'socket.io-client';

import type { AppServices, DocumentPickerOptions, PickedFile } from '../services';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeFileStore } from './nativeFileStore';
import { NativeWebView } from './NativeWebView';
import { playHapticFeedback } from './playHapticFeedback';
import { requestAuthorization } from './requestAuthorization';

// A backup must not carry the session to another device.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const ORIENTATION_LOCKS = {
  landscape: OrientationLock.LANDSCAPE,
  default: OrientationLock.DEFAULT,
};

export function createNativeServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    fetch: (request, init) => fetch(request, init),
    createSocket: (token) =>
      io(apiUrl, { auth: { token }, transports: ['websocket'], forceNew: true }),
    subscribeToNetwork,
    secureStore: {
      getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
      removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
    },
    keyValueStore: AsyncStorage,
    fileStore: nativeFileStore,
    device: {
      // The name that the owner gave the device is personal data, so the model stands for it.
      name: Device.modelName ?? Device.osName ?? '',
      isTablet: Device.deviceType === Device.DeviceType.TABLET,
    },
    createUuid: randomUUID,
    requestAuthorization,
    pickDocuments,
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    openUrl: async (url) => {
      await openURL(url);
    },
    copyText: async (text) => {
      await Clipboard.setStringAsync(text);
    },
    readClipboardText: () => Clipboard.getStringAsync(),
    haptics: { play: playHapticFeedback },
    setOrientation: (orientation) => lockAsync(ORIENTATION_LOCKS[orientation]),
    loadPdfViewerHtml: async () => new File(await getPdfViewerUri()).text(),
    WebView: NativeWebView,
    DatePicker: NativeDatePicker,
  };
}

export async function getPdfViewerUri(): Promise<string> {
  const asset = Asset.fromModule(require('../../../../assets/generated/pdfViewer.html'));
  await asset.downloadAsync();
  return asset.localUri ?? asset.uri;
}

function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  // isInternetReachable is not used: school networks often block the host that Android probes.
  const reportState = (state: NetworkState) => listener(state.isConnected !== false);
  void getNetworkStateAsync().then(reportState);
  const subscription = addNetworkStateListener(reportState);
  return () => subscription.remove();
}

async function pickDocuments({
  multiple,
  mimeTypes,
}: DocumentPickerOptions): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, type: mimeTypes });
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType ?? 'application/octet-stream',
    // An Android document provider may report no size or a stale one; the copy's size is exact.
    sizeBytes: new File(asset.uri).size,
  }));
}
