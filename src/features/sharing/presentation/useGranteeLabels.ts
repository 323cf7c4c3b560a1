import type { Grantee, Share } from '@/infrastructure/api/generated/schema';

import { useSharingTranslation } from './useSharingTranslation';

export function useGranteeLabels() {
  const t = useSharingTranslation();

  function getGranteeName({ name, groupKind }: Grantee): string {
    // Directories call a class "8b" or "Klasse 8b".
    return groupKind === 'class' && /^\d/.test(name) ? t('grantee.className', { name }) : name;
  }

  function getGranteeDetails(grantee: Grantee): string {
    if (!grantee.active) return t('grantee.inactive');
    const details = [
      grantee.type === 'space' && t('grantee.space'),
      grantee.groupKind === 'course' && t('grantee.course'),
      grantee.role && t(`roles.${grantee.role}`),
      grantee.className,
      grantee.memberCount !== null && t('grantee.members', { count: grantee.memberCount }),
      grantee.schoolName,
    ];
    return details.filter(Boolean).join(' · ');
  }

  function getShareName({ grantee, hasPassword }: Share): string {
    if (grantee) return getGranteeName(grantee);
    return t(hasPassword ? 'link.nameWithPassword' : 'link.name');
  }

  return { getGranteeName, getGranteeDetails, getShareName };
}
