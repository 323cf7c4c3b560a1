import type { Extensions } from '@tiptap/core';
import { Table, TableCell, TableRow } from '@tiptap/extension-table';
import { clamp } from 'es-toolkit';

import { createJsonAttributes, createStringAttributes } from '@/richText/attributes';
import { serializeDeclarations } from '@/richText/textStyle';

import { getCellFormat } from '../model/blockFormat';
import type { Definitions } from '../model/definitions';
import { getCellDeclarations } from '../rendering/blockStyle';

/** The most columns that Word supports. */
const MAX_PASTED_SPAN = 63;

function createSpanAttribute(name: 'colspan' | 'rowspan') {
  const parseHTML = (element: HTMLElement): number =>
    clamp(Number.parseInt(element.getAttribute(name) ?? '', 10) || 1, 1, MAX_PASTED_SPAN);
  return { default: 1, parseHTML };
}

export function createTableNodes(definitions: Definitions): Extensions {
  return [
    Table.extend({
      addAttributes: () => ({
        ...createJsonAttributes('source', 'widthRatio'),
        ...createStringAttributes('alignment'),
      }),
      renderHTML: ({ HTMLAttributes }) => ['table', HTMLAttributes, ['tbody', 0]],
      // The rendering plugin draws tables, also those inside locked content.
      addNodeView: () => null,
    }),
    TableRow.extend({
      content: 'tableCell*',
      addAttributes: () => createJsonAttributes('source', 'height'),
      renderHTML: ({ node, HTMLAttributes }) => [
        'tr',
        { ...HTMLAttributes, style: `--row-height: ${Number(node.attrs.height)}` },
        0,
      ],
    }),
    TableCell.extend({
      addAttributes: () => ({
        colspan: createSpanAttribute('colspan'),
        rowspan: createSpanAttribute('rowspan'),
        // `formatSource` is the imported cell whose borders and shading a new cell takes.
        ...createJsonAttributes('source', 'colwidth', 'formatIndex', 'formatSource', 'isFiller'),
      }),
      parseHTML: () => [{ tag: 'td, th' }],
      renderHTML: ({ node, HTMLAttributes }) => {
        const style = serializeDeclarations(getCellDeclarations(getCellFormat(definitions, node)));
        return ['td', { ...HTMLAttributes, style }, 0];
      },
    }),
  ];
}
