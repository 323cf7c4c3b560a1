import * as Y from 'yjs';

/** The empty Y.XmlText lets two people who start typing at once share one text. */
export function createEmptyText(paragraphAttributes: object = {}): Y.XmlFragment {
  const paragraph = new Y.XmlElement('paragraph');
  for (const [name, value] of Object.entries(paragraphAttributes)) {
    paragraph.setAttribute(name, value);
  }
  paragraph.insert(0, [new Y.XmlText()]);
  const text = new Y.XmlFragment();
  text.insert(0, [paragraph]);
  return text;
}

export function getFirstParagraphAttributes(text: Y.XmlFragment): object {
  const paragraph = text.get(0);
  return paragraph instanceof Y.XmlElement ? paragraph.getAttributes() : {};
}

export function isTextEmpty(text: Y.XmlFragment): boolean {
  const isContent = (node: unknown) =>
    node instanceof Y.XmlElement ? node.nodeName !== 'paragraph' : String(node) !== '';
  return [...text.createTreeWalker(isContent)].length === 0;
}
