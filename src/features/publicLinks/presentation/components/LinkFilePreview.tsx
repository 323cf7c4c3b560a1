import { useState } from 'react';

import { EmptyState, ErrorState, ScrollContent } from '@/components';
import { useServices } from '@/infrastructure/device/services';
import { useLanguage } from '@/infrastructure/localization';
import { useTheme } from '@/infrastructure/theme';

import { buildLinkHeaders } from '../../data/publicLinkQueries';
import { usePublicLinksTranslation } from '../usePublicLinksTranslation';
import type { LinkNodeProps } from './LinkNodeView';

/** Shows the preview of the link's web page, so a view-only file is never stored on the device. */
export function LinkFilePreview({ access, node }: LinkNodeProps) {
  const t = usePublicLinksTranslation();
  const { apiUrl, WebView } = useServices();
  const query = new URLSearchParams({ language: useLanguage(), theme: useTheme().scheme });
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <ScrollContent>
        <ErrorState error={null} onRetry={() => setHasFailed(false)} />
      </ScrollContent>
    );
  }
  if (node.previewType === null) {
    const message = t(access.permission === 'download' ? 'noPreview.download' : 'noPreview.view');
    return (
      <ScrollContent>
        <EmptyState icon="visibility-off" title={t('noPreview.title')} message={message} />
      </ScrollContent>
    );
  }
  return (
    <WebView
      source={{
        uri: `${apiUrl}/s/${access.token}/${node.id}/preview?${query}`,
        headers: buildLinkHeaders(access),
      }}
      allowedOrigin={new URL(apiUrl).origin}
      accessibilityLabel={t('preview', { name: node.name })}
      onLoadError={() => setHasFailed(true)}
      onProcessTerminated={() => setHasFailed(true)}
    />
  );
}
