import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Header, QueryContent, Screen } from '@/components';
import { CommentThread } from '@/features/comments/presentation/components/CommentThread';
import { useNodeQuery } from '@/features/files/data/nodeQueries';

import { useEditorTranslation } from '../useEditorTranslation';

/** Lies over the editor, which stays connected. */
export function EditorCommentsScreen({
  route,
}: StaticScreenProps<{ nodeId: string }>): ReactElement {
  const t = useEditorTranslation();
  const nodeQuery = useNodeQuery(route.params.nodeId);
  return (
    <Screen>
      <Header title={t('comments')} subtitle={nodeQuery.data?.name} />
      <QueryContent query={nodeQuery}>{(node) => <CommentThread node={node} />}</QueryContent>
    </Screen>
  );
}
