import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../services';

export function NativeWebView({
  ref,
  source,
  allowedOrigin,
  accessibilityLabel,
  scrollEnabled = true,
  onMessage,
  onLoadError,
  onProcessTerminated,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(ref, () => ({
    // WebView.postMessage dispatches on `window` on iOS but on `document` on Android.
    postMessage: (text) =>
      webViewRef.current?.injectJavaScript(
        `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data: text })}));`,
      ),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={source}
      accessibilityLabel={accessibilityLabel}
      // The library hands any address outside originWhitelist to the system, so the list admits
      // all of them and the callback refuses.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) =>
        url === 'about:blank' || url.startsWith(`${allowedOrigin}/`)
      }
      onOpenWindow={ignoreNewWindow}
      onMessage={(event) => onMessage?.(event.nativeEvent.data)}
      onError={onLoadError}
      onHttpError={onLoadError}
      onContentProcessDidTerminate={onProcessTerminated}
      onRenderProcessGone={onProcessTerminated}
      scrollEnabled={scrollEnabled}
      nestedScrollEnabled={scrollEnabled}
      // Android's font scale would enlarge text without the slides and cells around it.
      textZoom={100}
      bounces={false}
      overScrollMode="never"
      allowsLinkPreview={false}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      style={styles.webView}
    />
  );
}

/** Without a handler, Android opens `target="_blank"` links outside the origin check. */
function ignoreNewWindow(): void {}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
