import { DOMSerializer, Fragment, type Node } from '@tiptap/pm/model';
import { yXmlFragmentToProseMirrorRootNode } from '@tiptap/y-tiptap';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type * as Y from 'yjs';

import type { TextStyle } from '../model/design';
import { isTextEmpty } from '../model/sharedText';
import { slideTextSchema } from './extensions';
import { computeParagraphAttributes } from './paragraphLayout';

const serializer = DOMSerializer.fromSchema(slideTextSchema);

interface StaticTextProps {
  text: Y.XmlFragment;
  textStyle: TextStyle;
  /** Shown while `text` is empty. */
  prompt?: string;
}

/** Renders shared text as the editor does, at a fraction of an editor's cost. */
export function StaticText({ text, textStyle, prompt }: StaticTextProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const renderText = () => {
      const document = yXmlFragmentToProseMirrorRootNode(text, slideTextSchema);
      const isEmpty = isTextEmpty(text);
      const showsPrompt = prompt !== undefined && isEmpty;
      const content = showsPrompt ? createPromptDocument(document, prompt) : document;
      containerRef.current?.replaceChildren(...renderParagraphs(content, textStyle));
      containerRef.current?.toggleAttribute('data-prompt', showsPrompt);
      containerRef.current?.toggleAttribute('data-empty', isEmpty);
    };
    renderText();
    text.observeDeep(renderText);
    return () => text.unobserveDeep(renderText);
  }, [text, textStyle, prompt]);
  return <div ref={containerRef} />;
}

function createPromptDocument(document: Node, prompt: string): Node {
  const attributes = document.firstChild?.attrs;
  const paragraph = slideTextSchema.node('paragraph', attributes, slideTextSchema.text(prompt));
  return document.copy(Fragment.from(paragraph));
}

function renderParagraphs(content: Node, textStyle: TextStyle): HTMLElement[] {
  return computeParagraphAttributes(content, textStyle).map((attributes, index) => {
    const paragraph = content.child(index);
    const element = document.createElement('p');
    for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
    element.dataset.source = paragraph.attrs.source;
    if (paragraph.childCount === 0) element.removeAttribute('data-marker');
    // The final <br> gives an empty last line its height, and adds no line after text.
    element.append(serializer.serializeFragment(paragraph.content), document.createElement('br'));
    return element;
  });
}
