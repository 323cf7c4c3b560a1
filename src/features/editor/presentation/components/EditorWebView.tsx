import type { ReactElement } from 'react';

import { useSession } from '@/infrastructure/api/session';
import { useServices, type WebViewProps } from '@/infrastructure/device/services';

import type { EditSession } from '../../data/useEditSession';
import { type PageMessage, pageMessageSchema } from '../../domain/bridgeMessages';

interface EditorWebViewProps extends Pick<WebViewProps, 'ref' | 'accessibilityLabel'> {
  editSession: EditSession;
  onMessage?: (message: PageMessage) => void;
}

export function EditorWebView({
  editSession: { url, reportLoadError, reloadPage },
  onMessage,
  ...webViewProps
}: EditorWebViewProps): ReactElement | null {
  const { WebView } = useServices();
  const { token } = useSession();
  if (!url) return null;
  return (
    <WebView
      {...webViewProps}
      key={url}
      source={{ uri: url, headers: { Authorization: `Bearer ${token}` } }}
      allowedOrigin={new URL(url).origin}
      // The page scrolls its own content. On iOS, the outer scroll view would move the header.
      scrollEnabled={false}
      onMessage={(text) => {
        const message = pageMessageSchema.safeParse(JSON.parse(text));
        if (message.success) onMessage?.(message.data);
      }}
      onLoadError={reportLoadError}
      onProcessTerminated={reloadPage}
    />
  );
}
