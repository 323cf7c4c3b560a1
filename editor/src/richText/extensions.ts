// Carlito has the metrics of Calibri. A browser loads only the files that a document needs.
import '@fontsource/carlito/400.css';
import '@fontsource/carlito/400-italic.css';
import '@fontsource/carlito/700.css';
import '@fontsource/carlito/700-italic.css';

import type { Extensions } from '@tiptap/core';
import { HardBreak } from '@tiptap/extension-hard-break';
import { Text } from '@tiptap/extension-text';

import { Formatting, type FormattingOptions } from './formatting';
import { Link } from './link';
import { RunSource, textFormatMarks } from './marks';
import { FormattingShortcuts } from './shortcuts';

/** Inline content, marks, commands and shortcuts. The caller adds a document and a paragraph. */
export function createRichTextExtensions(options: Partial<FormattingOptions> = {}): Extensions {
  return [
    Text,
    HardBreak,
    Link,
    RunSource,
    ...textFormatMarks,
    Formatting.configure(options),
    FormattingShortcuts,
  ];
}
