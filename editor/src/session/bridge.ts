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
  window.addEventListener('message', handleMessage);
  return () => window.removeEventListener('message', handleMessage);
}

/** Sends `message` and resolves to the app's next message of `replyType`. */
export function requestFromApp<Type extends AppMessage['type']>(
  message: PageMessage,
  replyType: Type,
): Promise<Extract<AppMessage, { type: Type }>> {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToApp((reply) => {
      if (reply.type !== replyType) return;
      unsubscribe();
      resolve(reply as Extract<AppMessage, { type: Type }>);
    });
    sendToApp(message);
  });
}
