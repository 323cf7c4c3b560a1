import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { WebViewProps } from '@/infrastructure/device/services';

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };</script>`;

export function BrowserWebView({
  ref,
  source,
  accessibilityLabel,
  scrollEnabled = true,
  onMessage,
}: WebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (text) => frameRef.current?.contentWindow?.postMessage(text, '*'),
  }));

  const handleMessage = useEffectEvent((event: MessageEvent) => {
    if (event.source === frameRef.current?.contentWindow) onMessage?.(event.data);
  });
  useEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      allow="clipboard-read; clipboard-write"
      scrolling={scrollEnabled ? 'auto' : 'no'}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
      {...buildFrameSource(source)}
    />
  );
}

function buildFrameSource(source: WebViewProps['source']): { src: string } | { srcDoc: string } {
  if ('html' in source) {
    return { srcDoc: source.html.replace(/^(\s*<!doctype html>)?/i, `$1${BRIDGE_SCRIPT}`) };
  }
  // An iframe sends no custom header; the dev server turns this parameter back into one.
  const url = new URL(source.uri);
  const authorization = source.headers?.Authorization;
  if (authorization) url.searchParams.set('devAuthorization', authorization);
  return { src: url.href };
}
