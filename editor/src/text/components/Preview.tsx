import { useLayoutEffect, useRef, type ReactNode } from 'react';

import type { TextEditorProps } from './useTextEditor';

/** Shows locked blocks, such as those of a header or a footnote. */
export function Preview({
  editor,
  renderer,
  content,
}: TextEditorProps & { content: unknown }): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    containerRef.current?.replaceChildren(renderer.renderPreview(editor.schema, content));
  }, [editor, renderer, content]);
  return <div ref={containerRef} className="text-document" />;
}
