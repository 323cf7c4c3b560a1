import { type ComponentType, createContext, type Ref } from 'react';

import type { LiveSocket } from '../live/LiveSocket';
import { useRequiredContext } from '../react/useRequiredContext';
import type { FileStore } from '../storage/FileStore';
import type { KeyValueStore, SecureStore } from '../storage/KeyValueStore';

export interface PickedFile {
  /** A temporary copy in the cache directory. */
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface DocumentPickerOptions {
  multiple: boolean;
  mimeTypes?: string[];
}

export interface AuthorizationRequest {
  authorizationEndpoint: string;
  clientId: string;
  scopes: string[];
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  nonce: string;
  redirectUri: string;
}

export type AuthorizationResult =
  | { type: 'granted'; grant: AuthorizationGrant }
  | { type: 'denied'; errorCode: string }
  | { type: 'cancelled' };

export type HapticFeedback = 'selection' | 'success' | 'error';

export interface WebViewHandle {
  postMessage: (text: string) => void;
}

/** The view fills its parent. */
export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  source: { uri: string; headers?: Record<string, string> } | { html: string };
  /** The only origin that the page may navigate to. Omit it for an `html` source. */
  allowedOrigin?: string;
  accessibilityLabel: string;
  scrollEnabled?: boolean;
  onMessage?: (text: string) => void;
  onLoadError?: () => void;
  onProcessTerminated?: () => void;
}

/** Mount it to ask for a value: Android opens a dialog, and iOS draws the picker in place. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  /** The user has chosen a day or closed the dialog, so the caller unmounts the picker. */
  onClose: () => void;
}

/** Everything that the app needs from the device and the network. The entry point supplies it. */
export interface AppServices {
  apiUrl: string;
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
  createSocket: (token: string) => LiveSocket;
  /** Reports the current network state and each change. Returns the unsubscribe function. */
  subscribeToNetwork: (listener: (isConnected: boolean) => void) => () => void;
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  device: { name: string; isTablet: boolean };
  createUuid: () => string;
  requestAuthorization: (request: AuthorizationRequest) => Promise<AuthorizationResult>;
  /** Resolves to an empty array if the user cancels. */
  pickDocuments: (options: DocumentPickerOptions) => Promise<PickedFile[]>;
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  readClipboardText: () => Promise<string>;
  haptics: { play: (feedback: HapticFeedback) => void };
  setOrientation: (orientation: 'landscape' | 'default') => Promise<void>;
  /** Reads the self-contained page that renders PDFs in a WebView. */
  loadPdfViewerHtml: () => Promise<string>;
  WebView: ComponentType<WebViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
