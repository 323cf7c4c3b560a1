import type { AppMessage, PageMessage } from '@app/features/editor/domain/bridgeMessages';

declare global {
  interface Window {
    /** Missing on a public link page, which runs in an ordinary browser. */
    ReactNativeWebView?: { postMessage: (text: string) => void };
  }
}

export function sendToApp(message: PageMessage): void {
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}

/** Returns a function that removes `listener`. */
export function subscribeToApp(listener: (message: AppMessage) => void): () => void {
  const handleMessage = (event: MessageEvent<unknown>): void => {
    if (typeof event.data === 'string' && event.data.startsWith('{')) {
      listener(JSON.parse(event.data) as AppMessage);
    }
  };
  // Android's WebView dispatches on `document` and iOS on `window`. Capturing receives both.
  window.addEventListener('message', handleMessage, { capture: true });
  return () => window.removeEventListener('message', handleMessage, { capture: true });
}
