import { Extension, type Extensions } from '@tiptap/core';
import { Document } from '@tiptap/extension-document';
import { Gapcursor } from '@tiptap/extensions/gap-cursor';
import { Placeholder } from '@tiptap/extensions/placeholder';
import { Selection } from '@tiptap/extensions/selection';
import type { Awareness } from 'y-protocols/awareness';

import { createCollaborationExtensions } from '@/richText/collaboration';
import { createRichTextExtensions } from '@/richText/extensions';
import { createValueMark } from '@/richText/marks';
import type { InsertedImage } from '@/session/EditorSession';

import { createClipboard } from './editing/clipboard';
import { insertPageBreak } from './editing/insertion';
import { AutomaticLinks } from './editing/links';
import { createLockedContentGuard, type DeletionRequest } from './editing/lockedContentGuard';
import { createParagraphEditing, getListAttributes } from './editing/paragraphs';
import { createPromptReplacement } from './editing/prompts';
import { Search } from './editing/search';
import { TableEditing } from './editing/tables';
import { getInheritedFormat } from './model/blockFormat';
import type { DocumentRenderer } from './rendering/DocumentRenderer';
import { atoms } from './schema/atoms';
import { createParagraph } from './schema/paragraph';
import { createTableNodes } from './schema/tables';
import { texts } from './texts';

interface TextExtensionOptions {
  generationId: string;
  awareness: Awareness;
  renderer: DocumentRenderer;
  onDeletionRequest: (request: DeletionRequest) => void;
  onPastedContentOmitted: () => void;
  uploadPastedImage: (file: File) => Promise<InsertedImage | null>;
}

const TrackedInsertion = createValueMark('trackedInsertion').extend({
  inclusive: false,
  keepOnSplit: false,
});

export function createTextExtensions(options: TextExtensionOptions): Extensions {
  const { awareness, renderer } = options;
  const { definitions } = renderer;
  // Of two extensions with the same shortcut, the later one is asked first.
  return [
    Document,
    createParagraph(definitions),
    createParagraphEditing(definitions),
    ...createTableNodes(definitions),
    ...createRichTextExtensions({
      getInheritedFormat: (paragraph, parent) => getInheritedFormat(definitions, paragraph, parent),
      getListAttributes: (listType, tr) => getListAttributes(definitions, listType, tr),
    }),
    ...atoms,
    TrackedInsertion,
    ...createCollaborationExtensions({ fragment: awareness.doc.getXmlFragment('body'), awareness }),
    Gapcursor,
    Placeholder.configure({ placeholder: texts.placeholder }),
    Selection,
    Search,
    TableEditing,
    AutomaticLinks,
    createPromptReplacement(definitions.prompts),
    createClipboard({
      generationId: options.generationId,
      page: definitions.page,
      uploadImage: options.uploadPastedImage,
      onContentOmitted: options.onPastedContentOmitted,
    }),
    createLockedContentGuard(options.onDeletionRequest),
    Extension.create({
      name: 'textDocument',
      addKeyboardShortcuts: () => ({
        'Mod-Enter': ({ editor }) => editor.commands.command(insertPageBreak),
      }),
      addProseMirrorPlugins: () => [renderer.createPlugin()],
    }),
  ];
}
