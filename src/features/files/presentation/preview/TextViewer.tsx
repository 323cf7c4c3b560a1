import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';

import { Banner, Text } from '@/components';
import { useServices } from '@/infrastructure/device/services';
import { createStyleHook, spacing } from '@/infrastructure/theme';

import { decodeText } from '../../domain/decodeText';
import { useFilesTranslation } from '../useFilesTranslation';
import type { ViewerProps } from './ViewerProps';

const MAX_TEXT_BYTES = 500_000;
/** iOS draws nothing for a very tall text view, so a longer line continues in the next row. */
const ROW_PATTERN = /.{1,2000}/gu;

export function TextViewer({ uri, label, onFailure }: ViewerProps) {
  const styles = useStyles();
  const t = useFilesTranslation();
  const { fileStore } = useServices();
  const [bytes, setBytes] = useState<Uint8Array>();

  useEffect(() => {
    fileStore.readBytes(uri, MAX_TEXT_BYTES + 1).then(setBytes, () => onFailure('damaged'));
  }, [fileStore, uri, onFailure]);

  if (!bytes) return null;
  const isTruncated = bytes.length > MAX_TEXT_BYTES;
  const rows = decodeText(bytes, isTruncated)
    .split(/\r\n?|\n/)
    .flatMap((line) => line.match(ROW_PATTERN) ?? ' ');
  return (
    <FlashList
      aria-label={label}
      data={rows}
      renderItem={({ item }) => <Text selectable>{item}</Text>}
      ListFooterComponent={
        isTruncated ? <Banner isInline tone="neutral" message={t('preview.truncated')} /> : null
      }
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { backgroundColor: colors.surface },
  content: { padding: spacing.lg },
}));
