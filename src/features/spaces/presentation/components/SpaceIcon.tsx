import { IconTile, type IconName } from '@/components';
import type { SpaceType } from '@/infrastructure/api/generated/schema';
import { fileTypeTints } from '@/infrastructure/theme';

export const SPACE_TYPES = ['class', 'staff', 'crossSchool'] as const satisfies SpaceType[];

export const SPACE_TILES: Record<SpaceType, { icon: IconName; tint: string }> = {
  class: { icon: 'school', tint: fileTypeTints.folder },
  staff: { icon: 'groups', tint: fileTypeTints.image },
  crossSchool: { icon: 'hub', tint: fileTypeTints.spreadsheet },
};

export function SpaceIcon({ type, size }: { type: SpaceType; size?: number }) {
  return <IconTile {...SPACE_TILES[type]} size={size} />;
}
