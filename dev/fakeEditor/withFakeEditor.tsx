import type { ComponentType } from 'react';

import type { WebViewProps } from '@/infrastructure/device/services';

import { buildEditorPage } from './editorPage';

/** Shows a local page instead of each editor address that the fake API returns. */
export function withFakeEditor(WebView: ComponentType<WebViewProps>): ComponentType<WebViewProps> {
  return function FakeEditorWebView({ source, ...props }: WebViewProps) {
    const html = 'html' in source ? source.html : buildEditorPage(new URL(source.uri).searchParams);
    return <WebView {...props} source={{ html }} />;
  };
}
