import { getExtension } from './nodeNames';

export type FileType =
  | 'folder'
  | 'text'
  | 'spreadsheet'
  | 'presentation'
  | 'pdf'
  | 'image'
  | 'audio'
  | 'video'
  | 'archive'
  | 'other';

export type PreviewType = 'image' | 'pdf' | 'text';

const IMAGE_EXTENSIONS = [
  'avif',
  'bmp',
  'gif',
  'heic',
  'heif',
  'jpeg',
  'jpg',
  'png',
  'svg',
  'webp',
];

const EXTENSIONS_BY_FILE_TYPE: [FileType, string[]][] = [
  ['text', ['doc', 'docm', 'docx', 'dotx', 'md', 'odt', 'pages', 'rtf', 'txt']],
  ['spreadsheet', ['csv', 'numbers', 'ods', 'tsv', 'xls', 'xlsm', 'xlsx']],
  ['presentation', ['key', 'odp', 'pps', 'ppsx', 'ppt', 'pptm', 'pptx']],
  ['pdf', ['pdf']],
  ['image', [...IMAGE_EXTENSIONS, 'tif', 'tiff']],
  ['audio', ['aac', 'flac', 'm4a', 'mp3', 'ogg', 'opus', 'wav']],
  ['video', ['avi', 'm4v', 'mkv', 'mov', 'mp4', 'webm']],
  ['archive', ['7z', 'gz', 'rar', 'tar', 'zip']],
];

const EXTENSIONS_BY_PREVIEW_TYPE: [PreviewType, string[]][] = [
  ['image', IMAGE_EXTENSIONS],
  ['pdf', ['pdf']],
  ['text', ['csv', 'ics', 'ini', 'json', 'log', 'md', 'tex', 'tsv', 'txt', 'xml', 'yaml', 'yml']],
  ['text', ['c', 'cpp', 'cs', 'css', 'h', 'htm', 'html', 'ino', 'java', 'js', 'php', 'py', 'sql']],
];

function findByExtension<Type>(table: [Type, string[]][], fileName: string): Type | undefined {
  const extension = getExtension(fileName);
  return table.find(([, extensions]) => extensions.includes(extension))?.[0];
}

export function getFileType({ name, kind }: { name: string; kind?: string }): FileType {
  return kind === 'folder' ? 'folder' : (findByExtension(EXTENSIONS_BY_FILE_TYPE, name) ?? 'other');
}

/** Returns the viewer that shows a downloaded copy of the file, if there is one. */
export function getPreviewType(fileName: string): PreviewType | undefined {
  return findByExtension(EXTENSIONS_BY_PREVIEW_TYPE, fileName);
}

const EDITABLE_EXTENSIONS: Partial<Record<FileType, string>> = {
  text: 'docx',
  spreadsheet: 'xlsx',
  presentation: 'pptx',
};

/** For an office format that the editors do not open, returns the extension to convert it to. */
export function getEditableExtension(fileName: string): string | undefined {
  const editableExtension = EDITABLE_EXTENSIONS[getFileType({ name: fileName })];
  const needsConversion = editableExtension !== getExtension(fileName) && !getPreviewType(fileName);
  return needsConversion ? editableExtension : undefined;
}
