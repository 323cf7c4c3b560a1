import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type RefObject, useEffect, useRef, useState } from 'react';

import { useSession } from '@/infrastructure/api/session';
import { useServices, type WebViewHandle } from '@/infrastructure/device/services';

import { useUnsentEditQueue } from '../data/UnsentEditProvider';
import type { EditSession } from '../data/useEditSession';
import type { AppMessage, PageMessage } from '../domain/bridgeMessages';
import { useImagePicker } from './useImagePicker';

/** A busy page gets this long to acknowledge Back, so that a double press cannot skip its save. */
const BACK_TIMEOUT_MS = 1000;

type PageState = 'loading' | 'ready' | 'presenting' | 'closed';

interface EditorBridge {
  webViewRef: RefObject<WebViewHandle | null>;
  pageState: PageState;
  isUploadingImage: boolean;
  handleMessage: (message: PageMessage) => Promise<void>;
}

/** The app's side of the conversation with one editor page. */
export function useEditorBridge(
  { pageId, reloadPage, error }: EditSession,
  file: { nodeId: string; fileName: string },
): EditorBridge {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { openUrl, copyText, readClipboardText } = useServices();
  const { recordUserActivity } = useSession();
  const unsentEdits = useUnsentEditQueue();
  const { pickImage, isUploading } = useImagePicker(file.nodeId);
  const webViewRef = useRef<WebViewHandle>(null);
  const unansweredBackTimeRef = useRef<number>(null);
  const [pageState, setPageState] = useState<PageState>('loading');

  function sendToPage(message: AppMessage): void {
    webViewRef.current?.postMessage(JSON.stringify(message));
  }

  /**
   * The page closes its top sheet, or waits for unsent edits and then answers with `close`. If it
   * has not acknowledged the previous Back, the app closes it and sends the stored edits itself.
   */
  function handleBack(): void {
    const firstBackTime = unansweredBackTimeRef.current ?? Date.now();
    unansweredBackTimeRef.current = firstBackTime;
    if (Date.now() - firstBackTime >= BACK_TIMEOUT_MS) setPageState('closed');
    else sendToPage({ type: 'back' });
  }

  const isPageRunning = !error && (pageState === 'ready' || pageState === 'presenting');
  usePreventRemove(isPageRunning, handleBack);
  useEffect(() => {
    // `goBack` removes the top screen, which may be the comments.
    if (pageState === 'closed' && isFocused) navigation.goBack();
  }, [pageState, isFocused, navigation]);
  useEffect(() => () => unsentEdits.requestSending(pageId), [unsentEdits, pageId]);

  async function handleMessage(message: PageMessage): Promise<void> {
    switch (message.type) {
      case 'ready':
        return setPageState('ready');
      case 'presenting':
        return setPageState(message.isPresenting ? 'presenting' : 'ready');
      case 'backReceived':
        unansweredBackTimeRef.current = null;
        return;
      case 'close':
        return setPageState('closed');
      case 'reload':
        return reloadPage();
      case 'userActivity':
        return recordUserActivity();
      case 'openLink':
        return openUrl(message.url);
      case 'readClipboard':
        return sendToPage({ type: 'clipboardRead', text: await readClipboardText() });
      case 'writeClipboard':
        return copyText(message.text);
      case 'openComments':
        return navigation.navigate('EditorComments', { nodeId: file.nodeId });
      case 'pickImage':
        return sendToPage({ type: 'imagePicked', image: await pickImage(message.generationId) });
      case 'discardedText': {
        const { text } = message;
        return unsentEdits.setDiscardedText(
          pageId,
          text ? { fileName: file.fileName, text } : undefined,
        );
      }
      case 'unsentUpdate': {
        const { generationId, update, texts } = message;
        if (update === null) return unsentEdits.removeEdit(pageId);
        return unsentEdits.storeEdit(pageId, {
          formatVersion: 1,
          ...file,
          generationId,
          update,
          texts,
        });
      }
    }
  }

  return { webViewRef, pageState, isUploadingImage: isUploading, handleMessage };
}
