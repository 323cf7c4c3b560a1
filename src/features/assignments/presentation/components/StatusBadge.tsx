import { Badge, type BadgeProps } from '@/components';
import type { SubmissionStatus } from '@/infrastructure/api/generated/schema';

import { useAssignmentsTranslation } from '../useAssignmentsTranslation';

const STATUS_BADGES: Record<SubmissionStatus, Omit<BadgeProps, 'label'>> = {
  open: { tone: 'primary', icon: 'schedule' },
  missing: { tone: 'error', icon: 'error' },
  submitted: { tone: 'success', icon: 'check-circle' },
  late: { tone: 'warning', icon: 'alarm' },
  returned: { tone: 'success', icon: 'done-all' },
};

export function StatusBadge({ status }: { status: SubmissionStatus }) {
  const t = useAssignmentsTranslation();
  return <Badge {...STATUS_BADGES[status]} label={t(`statuses.${status}`)} />;
}
