import type { EditedText } from '@app/features/editor/domain/bridgeMessages';
import { once, uniq } from 'es-toolkit';
import * as Y from 'yjs';

import { SERVER_ORIGIN } from './protocol';

type TextItem = Y.Item & { content: Y.ContentString; parent: Y.XmlText };

/**
 * Yjs discards what is typed into a paragraph that a co-editor deletes, or joins to another,
 * without having received that text. This class finds such paragraphs for their author.
 */
export class EditedTexts {
  /** The server had all own items below this clock when the document was last up to date. */
  private confirmedClock = 0;

  constructor(private readonly document: Y.Doc) {}

  confirmEdits(): void {
    this.confirmedClock = Y.getState(this.document.store, this.document.clientID);
  }

  /** Returns the texts that this client has typed into since `confirmEdits`. */
  listUnconfirmedTexts(): EditedText[] {
    const ownStructs = this.document.store.clients.get(this.document.clientID) ?? [];
    const lastConfirmedIndex = ownStructs.findLastIndex(
      ({ id, length }) => id.clock + length <= this.confirmedClock,
    );
    const items = ownStructs.slice(lastConfirmedIndex + 1).filter(isTextItem);
    const texts = uniq(items.filter(({ deleted }) => !deleted).map(({ parent }) => parent));
    return texts.flatMap((text) =>
      text._item ? { id: text._item.id, content: readText(text, ({ deleted }) => !deleted) } : [],
    );
  }

  /** Applies one co-editor's update, and returns the content of the texts that it discards. */
  applyBroadcast(update: Uint8Array): string[] {
    // A deletion lists every character that its author had received.
    const getDeleteSet = once(() => Y.decodeUpdate(update).ds);
    return this.applyUpdate(update, ({ lastId }) => !Y.isDeleted(getDeleteSet(), lastId));
  }

  /** Like `applyBroadcast` for the server's merged state, which does not show who had seen what. */
  applyMissedUpdates(update: Uint8Array): string[] {
    return this.applyUpdate(update, ({ lastId }) => lastId.clock >= this.confirmedClock);
  }

  private applyUpdate(update: Uint8Array, isUnseen: (item: TextItem) => boolean): string[] {
    const { document } = this;
    let discardedContents: string[] = [];
    // Deleted items keep their content until the end of their transaction.
    document.once('beforeObserverCalls', (transaction) => {
      const { deleteSet } = transaction;
      const discardedTexts = new Set<Y.XmlText>();
      Y.iterateDeletedStructs(transaction, deleteSet, (struct) => {
        if (struct.id.client !== document.clientID || !isTextItem(struct)) return;
        if (struct.parent._item?.deleted && isUnseen(struct)) discardedTexts.add(struct.parent);
      });
      discardedContents = [...discardedTexts].map((text) =>
        readText(text, ({ id }) => Y.isDeleted(deleteSet, id)),
      );
    });
    Y.applyUpdate(document, update, SERVER_ORIGIN);
    return discardedContents;
  }
}

function isTextItem(struct: Y.AbstractStruct): struct is TextItem {
  return (
    struct instanceof Y.Item &&
    struct.content instanceof Y.ContentString &&
    struct.parent instanceof Y.XmlText
  );
}

function readText(text: Y.XmlText, isIncluded: (item: TextItem) => boolean): string {
  const items: Y.Item[] = Y.getTypeChildren(text);
  return items
    .filter(isTextItem)
    .filter(isIncluded)
    .map(({ content }) => content.str)
    .join('');
}
