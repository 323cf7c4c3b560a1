import { Badge } from '@/components';
import type { SharePermission } from '@/infrastructure/api/generated/schema';

import { useSharingTranslation } from '../useSharingTranslation';

export const PERMISSION_ICONS = {
  view: 'visibility',
  comment: 'chat-bubble',
  edit: 'edit',
  download: 'download',
} as const;

export function PermissionBadge({ permission }: { permission: SharePermission }) {
  const t = useSharingTranslation();
  return (
    <Badge
      tone="primary"
      icon={PERMISSION_ICONS[permission]}
      label={t(`permissions.${permission}`)}
    />
  );
}
