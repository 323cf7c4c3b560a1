import * as Y from 'yjs';

import type { Design } from './design';
import type { SharedRecord } from './entries';
import { createUndoManager } from './history';
import { invalidateSnapshot, isOrphanedCell, readSlides, type Slide } from './snapshots';

/** A presentation's Yjs document. docs/presentations.md describes its structure. */
export class Presentation {
  readonly design: Design;
  readonly slideCollection: SharedRecord;
  readonly undoManager: Y.UndoManager;
  private slides: Slide[] | null = null;

  constructor(private readonly document: Y.Doc) {
    this.design = document.getMap('design').toJSON() as Design;
    this.slideCollection = document.getMap('slides');
    this.undoManager = createUndoManager(this.slideCollection, this);
    this.slideCollection.observeDeep((events, transaction) => {
      const changedTypes = [...transaction.changedParentTypes.keys()];
      // Typing changes no snapshot, because a snapshot holds the shared text itself.
      const isTyping = !events.some((event) => event instanceof Y.YMapEvent);
      if (isTyping && !changedTypes.some(isOrphanedCell)) return;
      this.slides = null;
      changedTypes.forEach(invalidateSnapshot);
    });
  }

  readonly getSlides = (): Slide[] => (this.slides ??= readSlides(this.slideCollection));

  readonly subscribe = (listener: () => void): (() => void) => {
    this.document.on('update', listener);
    return () => this.document.off('update', listener);
  };

  /** Runs `edit` as one update and one step of the history. */
  applyEdit<Result>(edit: () => Result): Result {
    this.undoManager.stopCapturing();
    return this.amendEdit(edit);
  }

  /** Runs `edit` as part of the step that was just made. */
  amendEdit<Result>(edit: () => Result): Result {
    return this.document.transact(edit, this);
  }

  /** Sets the fields of a record. An undefined value returns a field to the file's own. */
  updateRecord(record: SharedRecord, values: object): void {
    this.applyEdit(() => {
      for (const [key, value] of Object.entries(values)) {
        if (value === undefined) record.delete(key);
        else record.set(key, value);
      }
    });
  }
}
