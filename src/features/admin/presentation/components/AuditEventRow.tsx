import { CardRow, Text, type IconName } from '@/components';
import type { AuditAction, AuditEvent, SchoolUpdate } from '@/infrastructure/api/generated/schema';
import { useFormatters, useLanguage } from '@/infrastructure/localization';

import { formatGigabytes } from '../../domain/gigabytes';
import { useAdminTranslation } from '../useAdminTranslation';

const ACTION_ICONS: Record<AuditAction, IconName> = {
  settings_changed: 'tune',
  user_quota_changed: 'data-usage',
  user_signed_out: 'logout',
  user_storage_deleted: 'delete-forever',
  space_quota_changed: 'data-usage',
  space_manager_assigned: 'manage-accounts',
  space_restored: 'restore',
  link_revoked: 'link-off',
  directory_sync_confirmed: 'sync',
  admin_appointed: 'admin-panel-settings',
};

export const AUDIT_ACTIONS = Object.keys(ACTION_ICONS) as AuditAction[];

export function AuditEventRow({ event }: { event: AuditEvent }) {
  const t = useAdminTranslation();
  const language = useLanguage();
  const { formatByteCount, formatDateTime } = useFormatters();
  const { name, managerName, sizeBytes, userCount, settings } = event.details;
  const settingNames = Object.keys(settings ?? {}) as (keyof SchoolUpdate)[];

  function formatSetting(settingName: keyof SchoolUpdate): string {
    const value = settings?.[settingName];
    if (typeof value === 'boolean') return t(value ? 'audit.on' : 'audit.off');
    if (Array.isArray(value)) return value.join(', ') || t('audit.none');
    return settingName.endsWith('Bytes') ? formatGigabytes(Number(value), language) : String(value);
  }

  const details = [
    name,
    managerName,
    sizeBytes !== null && formatByteCount(sizeBytes),
    userCount !== null && t('users.count', { count: userCount }),
    ...settingNames.map(
      (settingName) => `${t(`settings.${settingName}`)}: ${formatSetting(settingName)}`,
    ),
  ];

  return (
    <CardRow
      icon={ACTION_ICONS[event.action]}
      title={t(`auditActions.${event.action}`)}
      subtitle={details.filter(Boolean).join(' · ')}
    >
      <Text variant="secondary">
        {`${event.actorName ?? t('audit.operator')} · ${formatDateTime(event.at)}`}
      </Text>
    </CardRow>
  );
}
