import { Badge, Row, Text } from '@/components';
import { FileIcon } from '@/features/files/presentation/components/FileIcon';
import type { ScanEvent } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';

import { useAdminTranslation } from '../useAdminTranslation';

const RESULT_BADGES = {
  blocked: { tone: 'error', icon: 'block' },
  error: { tone: 'warning', icon: 'warning' },
  clean: { tone: 'success', icon: 'verified-user' },
} as const;

export function ScanEventRow({ event }: { event: ScanEvent }) {
  const t = useAdminTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Row
      isFileName
      leading={<FileIcon name={event.fileName} size={36} />}
      title={event.fileName}
      subtitle={
        <>
          <Badge {...RESULT_BADGES[event.result]} label={t(`scanReasons.${event.reason}`)} />
          {event.signature ? <Text variant="secondary">{event.signature}</Text> : null}
        </>
      }
    >
      <Text variant="secondary">{`${event.uploaderName} · ${formatDateTime(event.at)}`}</Text>
    </Row>
  );
}
