import { CardRow, IconTile, Text } from '@/components';
import type { Submission } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';
import { useTheme } from '@/infrastructure/theme';

import { useAssignmentsTranslation } from '../useAssignmentsTranslation';
import { StatusBadge } from './StatusBadge';

/** The server's record of the latest hand-in. Renders nothing for a draft. */
export function Receipt({ submission }: { submission: Submission }) {
  const t = useAssignmentsTranslation();
  const { colors } = useTheme();
  const { formatDate, formatDateTime, formatTime } = useFormatters();
  const { submittedAt, returnedAt, status, files } = submission;
  if (!submittedAt) return null;

  return (
    <CardRow
      leading={
        <IconTile icon="task-alt" tint={status === 'late' ? colors.warning : colors.success} />
      }
      title={t('receipt.submittedAt', {
        date: formatDate(submittedAt),
        time: formatTime(submittedAt),
      })}
      subtitle={
        <>
          <Text variant="secondary">{t('receipt.fileCount', { count: files.length })}</Text>
          {status === 'late' && <StatusBadge status={status} />}
        </>
      }
    >
      {returnedAt ? (
        <Text variant="secondary">
          {t('receipt.returnedAt', { time: formatDateTime(returnedAt) })}
        </Text>
      ) : null}
    </CardRow>
  );
}
