import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { useServices, type WebViewHandle } from '@/infrastructure/device/services';
import { createStyleHook, radii, spacing, useTheme } from '@/infrastructure/theme';

import type { PdfViewerCommand, PdfViewerEvent } from '../../domain/pdfViewerMessages';
import { useFilesTranslation } from '../useFilesTranslation';
import type { ViewerProps } from './ViewerProps';

/** A multiple of 4, so that each chunk is valid Base64 by itself. */
const CHUNK_LENGTH = 1_000_000;
const MAX_RESTART_COUNT = 3;

/** Shows the bundled PDF.js page. The page can read neither files nor the network. */
export function PdfViewer({ uri, label, onFailure }: ViewerProps) {
  const styles = useStyles();
  const t = useFilesTranslation();
  const { colors } = useTheme();
  const { WebView, fileStore, loadPdfViewerHtml } = useServices();
  const webViewRef = useRef<WebViewHandle>(null);
  const [html, setHtml] = useState<string>();
  const [restartCount, setRestartCount] = useState(0);
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number }>();

  useEffect(() => {
    loadPdfViewerHtml().then(setHtml, () => onFailure('damaged'));
  }, [loadPdfViewerHtml, onFailure]);

  function sendCommand(command: PdfViewerCommand) {
    webViewRef.current?.postMessage(JSON.stringify(command));
  }

  async function sendDocument() {
    const base64 = await fileStore.readBase64(uri);
    for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
      sendCommand({ type: 'append', base64: base64.slice(offset, offset + CHUNK_LENGTH) });
    }
    sendCommand({ type: 'show' });
  }

  function handleMessage(text: string) {
    const event = JSON.parse(text) as PdfViewerEvent;
    if (event.type === 'ready') sendDocument().catch(() => onFailure('damaged'));
    else if (event.type === 'page') setPosition(event);
    else onFailure(event.reason);
  }

  /** The system also ends the process of a working viewer, as when the app is in the background. */
  function handleTermination() {
    if (!position || restartCount >= MAX_RESTART_COUNT) return onFailure('damaged');
    setPosition(undefined);
    setRestartCount(restartCount + 1);
  }

  return (
    <View style={styles.viewer}>
      {html !== undefined && (
        <WebView
          key={restartCount}
          ref={webViewRef}
          source={{ html }}
          accessibilityLabel={label}
          onMessage={handleMessage}
          onProcessTerminated={handleTermination}
        />
      )}
      {position ? (
        <Text variant="badge" style={styles.position}>
          {t('preview.pagePosition', position)}
        </Text>
      ) : (
        <ActivityIndicator
          aria-label={t('preview.downloading')}
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.input },
  position: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
