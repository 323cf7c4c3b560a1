import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { PreviewMessage } from '@/features/files/presentation/preview/PreviewMessage';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { Node } from '@/infrastructure/api/generated/schema';

import { useEditSession } from '../../data/useEditSession';
import { useEditorTranslation } from '../useEditorTranslation';
import { EditorWebView } from './EditorWebView';

/** A read-only rendering that fills its parent, and reloads with each new version. */
export function OfficePreview({ node }: { node: Node }): ReactElement {
  const t = useEditorTranslation();
  if (!useIsOnline()) return <PreviewMessage fileName={node.name} message={t('previewOffline')} />;
  return <PreviewPage key={node.currentVersionId} node={node} />;
}

function PreviewPage({ node }: { node: Node }): ReactElement {
  const t = useEditorTranslation();
  const editSession = useEditSession(node.id, 'preview');
  if (editSession.error)
    return <PreviewMessage fileName={node.name} message={t('previewFailed')} />;
  if (!editSession.url) return <ActivityIndicator style={StyleSheet.absoluteFill} />;
  return <EditorWebView editSession={editSession} accessibilityLabel={t('preview')} />;
}
