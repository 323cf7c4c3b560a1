import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { unwrapResponse, useApi } from '@/infrastructure/api/client';
import { useServices } from '@/infrastructure/device/services';
import { useLanguage } from '@/infrastructure/localization';
import { useTheme } from '@/infrastructure/theme';

export interface EditSession {
  /** Identifies one load of the editor page. */
  pageId: string;
  /** Valid for one load. Undefined until the server has answered. */
  url: string | undefined;
  error: Error | null;
  reportLoadError: () => void;
  reloadPage: () => void;
}

export function useEditSession(nodeId: string, mode: 'live' | 'preview'): EditSession {
  const api = useApi();
  const { createUuid } = useServices();
  const language = useLanguage();
  const { scheme: theme } = useTheme();
  const [pageId, setPageId] = useState(createUuid);
  const [failedPageId, setFailedPageId] = useState<string>();

  const { data, error } = useQuery({
    // Language and theme are not in the key, because their change must not reload an open editor.
    queryKey: ['editSession', nodeId, mode, pageId],
    queryFn: () =>
      unwrapResponse(
        api.POST('/nodes/{id}/edit-session', {
          params: { path: { id: nodeId }, query: { mode, language, theme } },
        }),
      ),
    staleTime: 'static',
    gcTime: 0,
    networkMode: 'always',
    retry: false,
  });

  return {
    pageId,
    url: data?.url,
    error: failedPageId === pageId ? new Error(`pageId=${pageId} failed to load`) : error,
    reportLoadError: () => setFailedPageId(pageId),
    reloadPage: () => setPageId(createUuid()),
  };
}
