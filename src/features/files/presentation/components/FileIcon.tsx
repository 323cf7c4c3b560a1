import { IconTile, type IconName } from '@/components';
import { fileTypeTints } from '@/infrastructure/theme';

import { getFileType, type FileType } from '../../domain/fileTypes';

export const FILE_TYPE_TILES: Record<FileType, { icon: IconName; tint: string }> = {
  folder: { icon: 'folder', tint: fileTypeTints.folder },
  text: { icon: 'article', tint: fileTypeTints.text },
  spreadsheet: { icon: 'table-chart', tint: fileTypeTints.spreadsheet },
  presentation: { icon: 'slideshow', tint: fileTypeTints.presentation },
  pdf: { icon: 'picture-as-pdf', tint: fileTypeTints.pdf },
  image: { icon: 'image', tint: fileTypeTints.image },
  audio: { icon: 'headphones', tint: fileTypeTints.image },
  video: { icon: 'movie', tint: fileTypeTints.image },
  archive: { icon: 'folder-zip', tint: fileTypeTints.other },
  other: { icon: 'insert-drive-file', tint: fileTypeTints.other },
};

export function FileIcon({ name, kind, size }: { name: string; kind?: string; size?: number }) {
  return (
    <IconTile
      {...FILE_TYPE_TILES[getFileType({ name, kind })]}
      size={size}
      isRound={kind === 'folder'}
    />
  );
}
