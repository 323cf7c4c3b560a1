import type { Grantee } from '@/infrastructure/api/generated/schema';

export function includesGrantee(selection: readonly Grantee[], grantee: Grantee): boolean {
  return selection.some(({ id }) => id === grantee.id);
}

export function toggleGrantee(selection: readonly Grantee[], grantee: Grantee): Grantee[] {
  return includesGrantee(selection, grantee)
    ? selection.filter(({ id }) => id !== grantee.id)
    : [...selection, grantee];
}
