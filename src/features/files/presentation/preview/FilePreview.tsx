import { Button, ProgressBar } from '@/components';
import { useLocalFile } from '@/features/offline/data/useLocalFile';
import type { Node } from '@/infrastructure/api/generated/schema';
import { useCommonTranslation, useErrorMessage } from '@/infrastructure/localization';

import { useFilesTranslation } from '../useFilesTranslation';
import { LocalFileViewer } from './LocalFileViewer';
import { PreviewMessage } from './PreviewMessage';

interface FilePreviewProps {
  node: Node;
  /** False in the preview card, where a press opens the full-screen preview. */
  isInteractive: boolean;
}

export function FilePreview({ node, isInteractive }: FilePreviewProps) {
  const t = useFilesTranslation();
  const tCommon = useCommonTranslation();
  const getErrorMessage = useErrorMessage();
  const file = useLocalFile(node);

  switch (file.status) {
    case 'ready':
      return <LocalFileViewer key={file.uri} uri={file.uri} fileName={node.name} />;
    case 'offline':
      return <PreviewMessage fileName={node.name} message={t('preview.offline')} />;
    case 'downloading':
      return (
        <PreviewMessage fileName={node.name} message={t('preview.downloading')}>
          <ProgressBar fraction={file.progress} label={t('preview.downloading')} />
          {isInteractive && (
            <Button variant="text" label={tCommon('cancel')} onPress={file.cancel} />
          )}
        </PreviewMessage>
      );
    case 'cancelled':
    case 'failed':
      return (
        <PreviewMessage
          fileName={node.name}
          message={file.status === 'failed' ? getErrorMessage(file.error) : t('preview.cancelled')}
        >
          {isInteractive && <Button variant="text" label={tCommon('retry')} onPress={file.retry} />}
        </PreviewMessage>
      );
  }
}
