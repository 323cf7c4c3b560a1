/** The entry of the PDF viewer page that the app shows in a WebView. */
import type {
  PdfViewerCommand,
  PdfViewerEvent,
} from '../../../src/features/files/domain/pdfViewerMessages';
import { isPasswordError, renderPdf } from './renderPdf';

const { ReactNativeWebView } = window as unknown as {
  ReactNativeWebView: { postMessage: (text: string) => void };
};

const base64Chunks: string[] = [];

function sendEvent(event: PdfViewerEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

async function showDocument(): Promise<void> {
  try {
    const data = base64Chunks
      .splice(0)
      .map((chunk) => atob(chunk))
      .join('');
    await renderPdf(document.body, { data }, (position) =>
      sendEvent({ type: 'page', ...position }),
    );
  } catch (error) {
    sendEvent({ type: 'failed', reason: isPasswordError(error) ? 'password' : 'damaged' });
  }
}

window.addEventListener('message', (event: MessageEvent<string>) => {
  const command = JSON.parse(event.data) as PdfViewerCommand;
  if (command.type === 'append') base64Chunks.push(command.base64);
  else void showDocument();
});

sendEvent({ type: 'ready' });
