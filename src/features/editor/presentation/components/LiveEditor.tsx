import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, ErrorState, Header, Screen, Text } from '@/components';
import { createStyleHook, spacing, useTheme } from '@/infrastructure/theme';

import type { EditSession } from '../../data/useEditSession';
import { useEditorBridge } from '../useEditorBridge';
import { useEditorTranslation } from '../useEditorTranslation';
import { EditorWebView } from './EditorWebView';
import { PresentationMode } from './PresentationMode';

interface LiveEditorProps {
  nodeId: string;
  fileName: string;
  editSession: EditSession;
}

/** One load of the editor page. The page has its own header once it is ready. */
export function LiveEditor({ nodeId, fileName, editSession }: LiveEditorProps): ReactElement {
  const t = useEditorTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { webViewRef, pageState, isUploadingImage, handleMessage } = useEditorBridge(editSession, {
    nodeId,
    fileName,
  });

  if (editSession.error) {
    return (
      <Screen>
        <Header title={fileName} />
        <ErrorState error={editSession.error} onRetry={editSession.reloadPage} />
      </Screen>
    );
  }

  const safeArea = { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right };
  return (
    // The WebView ends above the keyboard, which keeps the page's toolbar visible.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.editor}>
      <View style={[styles.editor, pageState !== 'presenting' && safeArea]}>
        <EditorWebView
          ref={webViewRef}
          editSession={editSession}
          accessibilityLabel={t('editor')}
          onMessage={handleMessage}
        />
        {isUploadingImage && <Banner icon="shield" message={t('image.uploading')} />}
      </View>
      {pageState === 'presenting' && <PresentationMode />}
      {pageState === 'loading' && (
        <View style={styles.loadingOverlay}>
          <Header title={fileName} />
          <View style={styles.progress}>
            <ActivityIndicator size="large" color={colors.primary} />
            <Text color="secondaryText">{t('opening')}</Text>
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  editor: { flex: 1, backgroundColor: colors.surface },
  loadingOverlay: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
}));
