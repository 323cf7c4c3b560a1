import { useEditorState, type Editor } from '@tiptap/react';

import type { Format } from '../format';
import { getSelectionFormat } from '../selection';

export function useSelectionFormat(editor: Editor): Format {
  return useEditorState({ editor, selector: () => getSelectionFormat(editor) });
}
