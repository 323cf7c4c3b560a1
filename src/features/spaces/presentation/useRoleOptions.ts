import type { Option } from '@/components';
import type { Grantee, SpaceRole } from '@/infrastructure/api/generated/schema';

import { useSpacesTranslation } from './useSpacesTranslation';

const GROUP_ROLES = [
  { value: 'viewer', icon: 'visibility' },
  { value: 'editor', icon: 'edit' },
] as const;

const USER_ROLES = [...GROUP_ROLES, { value: 'manager', icon: 'manage-accounts' }] as const;

/** Returns the roles that all of `grantees` can hold. A class cannot manage a space. */
export function useRoleOptions(grantees: readonly Grantee[]): Option<SpaceRole>[] {
  const t = useSpacesTranslation();
  const roles = grantees.every((grantee) => grantee.type === 'user') ? USER_ROLES : GROUP_ROLES;
  return roles.map((role) => ({
    ...role,
    label: t(`roles.${role.value}.label`),
    description: t(`roles.${role.value}.hint`),
  }));
}
