import type { Attrs, Node } from '@tiptap/pm/model';
import { isNil, omitBy, pick } from 'es-toolkit';

import { findStyle, type BlockFormat, type Border, type Definitions } from './definitions';
import { findList } from './lists';

const INDENT_NAMES = ['indentLeft', 'indentRight', 'indentFirstLine'] as const;

// The server's template for new tables has the same values.
const NEW_CELL_BORDER: Border = { style: 'single', width: 0.5, color: '#A6A6A6' };
const NEW_CELL_FORMAT: BlockFormat = {
  borderTop: NEW_CELL_BORDER,
  borderRight: NEW_CELL_BORDER,
  borderBottom: NEW_CELL_BORDER,
  borderLeft: NEW_CELL_BORDER,
  paddingTop: 5,
};

/** Combines a paragraph's style, list level and attributes. */
export function resolveParagraphFormat(definitions: Definitions, attributes: Attrs): BlockFormat {
  const styleFormat = findStyle(definitions, attributes.styleId)?.format;
  const ownFormat: BlockFormat = {
    ...attributes.layout,
    ...attributes.indent,
    ...omitBy(pick(attributes, ['textAlign', 'listId', 'listType', 'listLevel']), isNil),
  };
  const format = { ...styleFormat, ...ownFormat };
  const level = findList(definitions, format)?.levels[format.listLevel ?? 0];
  if (!level) return format;
  const listIndent = pick(level.format, INDENT_NAMES);
  return {
    // A style's indent overrides that of the style's list, but not that of the paragraph's list.
    ...(ownFormat.listId ? { ...styleFormat, ...listIndent } : { ...listIndent, ...styleFormat }),
    ...ownFormat,
    listType: level.numberFormat === 'bullet' ? 'bullet' : 'number',
  };
}

export function getCellFormat(definitions: Definitions, cell: Node): BlockFormat {
  if (cell.attrs.isFiller) return {};
  return definitions.cellFormats[cell.attrs.formatIndex] ?? NEW_CELL_FORMAT;
}

/** Returns the format of text without marks in `paragraph`. */
export function getInheritedFormat(
  definitions: Definitions,
  paragraph: Node,
  parent: Node,
): BlockFormat {
  return {
    ...definitions.defaultFormat,
    ...(parent.type.name === 'tableCell' && getCellFormat(definitions, parent)),
    ...resolveParagraphFormat(definitions, paragraph.attrs),
  };
}
