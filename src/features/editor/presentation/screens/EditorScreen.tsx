import type { StaticScreenProps } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';

import { useNodeQuery } from '@/features/files/data/nodeQueries';
import { queryKeys } from '@/infrastructure/api/queryKeys';

import { useEditSession } from '../../data/useEditSession';
import { LiveEditor } from '../components/LiveEditor';

export function EditorScreen({ route }: StaticScreenProps<{ nodeId: string }>): ReactElement {
  const { nodeId } = route.params;
  const queryClient = useQueryClient();
  const fileName = useNodeQuery(nodeId).data?.name ?? '';
  const editSession = useEditSession(nodeId, 'live');

  // On close, File detail refetches the node and its versions.
  useEffect(
    () => () => void queryClient.invalidateQueries({ queryKey: queryKeys.node(nodeId) }),
    [queryClient, nodeId],
  );

  return (
    <LiveEditor
      key={editSession.pageId}
      nodeId={nodeId}
      fileName={fileName}
      editSession={editSession}
    />
  );
}
