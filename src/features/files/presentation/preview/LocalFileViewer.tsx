import { useState } from 'react';

import { getPreviewType } from '../../domain/fileTypes';
import { useFilesTranslation } from '../useFilesTranslation';
import { ImageViewer } from './ImageViewer';
import { PdfViewer } from './PdfViewer';
import { PreviewMessage } from './PreviewMessage';
import { TextViewer } from './TextViewer';
import type { ViewerFailure } from './ViewerProps';

const VIEWERS = { image: ImageViewer, pdf: PdfViewer, text: TextViewer };

export function LocalFileViewer({ uri, fileName }: { uri: string; fileName: string }) {
  const t = useFilesTranslation();
  const [failure, setFailure] = useState<ViewerFailure>();
  const previewType = getPreviewType(fileName);

  if (failure || !previewType)
    return (
      <PreviewMessage fileName={fileName} message={t(`preview.${failure ?? 'unsupported'}`)} />
    );
  const Viewer = VIEWERS[previewType];
  return <Viewer uri={uri} label={t('preview.label', { name: fileName })} onFailure={setFailure} />;
}
