import { type ReactElement, useEffect } from 'react';

import { Button, ProgressBar, Sheet, Text } from '@/components';
import { FileIcon } from '@/features/files/presentation/components/FileIcon';
import { useCommonTranslation, useFormatters } from '@/infrastructure/localization';

import { useOfflineTranslation } from '../useOfflineTranslation';
import { useActiveDownloadStore } from '../useOpenIn';

/** Shows the progress of `useOpenIn`. The app mounts it once. */
export function DownloadSheet(): ReactElement | null {
  const t = useOfflineTranslation();
  const tCommon = useCommonTranslation();
  const { formatByteCount } = useFormatters();
  const download = useActiveDownloadStore();

  // The end of a session unmounts the sheet, and must end the user's download too.
  useEffect(() => () => useActiveDownloadStore.getState()?.cancel(), []);

  if (!download) return null;
  const { name, sizeBytes, receivedBytes, cancel } = download;
  const received = formatByteCount(receivedBytes);
  return (
    <Sheet
      title={name}
      subtitle={t('downloading')}
      leading={<FileIcon name={name} />}
      onClose={cancel}
    >
      {sizeBytes ? <ProgressBar label={name} fraction={receivedBytes / sizeBytes} /> : null}
      <Text variant="secondary">
        {sizeBytes ? t('progress', { received, total: formatByteCount(sizeBytes) }) : received}
      </Text>
      <Button variant="secondary" label={tCommon('cancel')} onPress={cancel} />
    </Sheet>
  );
}
