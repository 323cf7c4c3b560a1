import { XmlText, type Doc } from 'yjs';

/**
 * The texts that this client has edited since it was last up to date. Yjs discards what is typed
 * into a paragraph that a co-editor has deleted, or joined to another, in the meantime.
 */
export class EditedTexts {
  private readonly texts = new Set<XmlText>();

  constructor(document: Doc) {
    document.on('afterTransaction', ({ local, changed }) => {
      for (const type of local ? changed.keys() : []) {
        if (type instanceof XmlText) this.texts.add(type);
      }
    });
  }

  /** Returns the content of the edited texts that `applyChanges` deletes. */
  collectDeletedContent(applyChanges: () => void): string[] {
    const entries = [...this.texts].map((text) => ({ text, content: readPlainText(text) }));
    applyChanges();
    return entries.flatMap(({ text, content }) => (text._item?.deleted && content ? content : []));
  }

  clear(): void {
    this.texts.clear();
  }
}

function readPlainText(text: XmlText): string {
  const runs: { insert: unknown }[] = text.toDelta();
  return runs.map(({ insert }) => insert).join('');
}
