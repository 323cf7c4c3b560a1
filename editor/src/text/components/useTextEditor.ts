import type { Command } from '@tiptap/core';
import { Selection } from '@tiptap/pm/state';
import { useEditor, type Editor } from '@tiptap/react';
import { useEffect, useState } from 'react';

import { showProgressSnackbar, showSnackbar } from '@/components/Snackbar';
import { commonTexts } from '@/localization/commonTexts';
import { useEditorSession, useIsEditable } from '@/session/sessionContext';

import type { DeletionRequest } from '../editing/lockedContentGuard';
import { createTextExtensions } from '../extensions';
import { readDefinitions } from '../model/definitions';
import { DocumentRenderer } from '../rendering/DocumentRenderer';
import { texts } from '../texts';

const EDITOR_PROPS = {
  attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': texts.document },
  scrollMargin: 32,
};

const selectFirstText: Command = ({ tr }) => {
  tr.setSelection(Selection.findFrom(tr.doc.resolve(0), 1, true) ?? tr.selection);
  return true;
};

export interface TextEditorProps {
  editor: Editor;
  renderer: DocumentRenderer;
}

/** `onDeletionRequest` must not change between renders. */
export function useTextEditor(
  onDeletionRequest: (request: DeletionRequest) => void,
): TextEditorProps {
  const { config, document, awareness, getResourceUrl, uploadImage } = useEditorSession();
  const isEditable = useIsEditable();
  const [renderer] = useState(
    () => new DocumentRenderer(readDefinitions(document), getResourceUrl),
  );
  const [extensions] = useState(() =>
    createTextExtensions({
      generationId: config.generationId,
      awareness,
      renderer,
      onDeletionRequest,
      onPastedContentOmitted: () => showSnackbar(texts.image.notPasted),
      uploadPastedImage: async (file) => {
        const result = await showProgressSnackbar(texts.image.uploading, uploadImage(file));
        if ('image' in result) return result.image;
        showSnackbar(commonTexts.imageRefusals[result.refusal]);
        return null;
      },
    }),
  );
  const editor = useEditor({ extensions, editable: isEditable, editorProps: EDITOR_PROPS });
  useEffect(() => editor.setEditable(isEditable, false), [editor, isEditable]);
  // The initial position 1 lies outside of any paragraph if the document starts with a table.
  useEffect(() => void editor.commands.command(selectFirstText), [editor]);
  return { editor, renderer };
}
