import { Editor } from '@tiptap/core';
import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import type * as Y from 'yjs';

import { createCollaborationExtensions } from '@/richText/collaboration';
import { useEditorSession } from '@/session/sessionContext';

import type { TextStyle } from '../model/design';
import { usePresentation } from '../presentationContext';
import { createSlideTextExtensions } from './extensions';

interface EditableTextProps {
  text: Y.XmlFragment;
  textStyle: TextStyle;
  label: string;
  onMount?: (editor: Editor) => void;
}

export function EditableText({ text, textStyle, label, onMount }: EditableTextProps): ReactNode {
  const { awareness } = useEditorSession();
  const { undoManager } = usePresentation();
  const containerRef = useRef<HTMLDivElement>(null);

  // Only another `text` replaces the editor, since that would interrupt the keyboard.
  const createEditor = useEffectEvent((fragment: Y.XmlFragment) => {
    const editor = new Editor({
      element: containerRef.current,
      injectCSS: false,
      extensions: [
        ...createSlideTextExtensions(textStyle),
        ...createCollaborationExtensions({ fragment, awareness, undoManager }),
      ],
      editorProps: {
        attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label },
      },
    });
    undoManager.stopCapturing();
    onMount?.(editor);
    return editor;
  });
  useLayoutEffect(() => {
    const editor = createEditor(text);
    return () => editor.destroy();
  }, [text]);

  return <div ref={containerRef} />;
}
