import * as Y from 'yjs';

import { showSnackbar } from '@/components/Snackbar';
import { useEditorSession } from '@/session/sessionContext';

import type { Frame } from './model/design';
import type { SharedRecord } from './model/entries';
import {
  addPicture,
  deleteShape,
  duplicateShape,
  insertShape,
  isContentLocked,
} from './model/shapes';
import type { Shape, Slide } from './model/snapshots';
import { computeGrid, ensureCell } from './model/tables';
import { usePresentation } from './presentationContext';
import { texts } from './texts';
import { offerUndo } from './useHistory';
import { selectShape, useViewStore, type TextTarget } from './viewStore';

/** A shared record can be read, and so cloned again, only while it belongs to a document. */
const clipboard = new Y.Doc().getMap<SharedRecord>();

export interface ShapeActions {
  /** Edits the shape's text, fills a picture placeholder, or says why the content is locked. */
  openShape: (shape: Shape, textTarget?: TextTarget) => void;
  insertPicture: (placeholder?: Shape) => Promise<void>;
  duplicateShape: (shape: Shape) => void;
  deleteShape: (shape: Shape) => void;
  copyShape: (shape: Shape) => void;
  cutShape: (shape: Shape) => void;
  pasteShape: () => void;
}

export function hasCopiedShape(): boolean {
  return clipboard.has('shape');
}

/** The edits of shapes, together with their effect on the selection. */
export function useShapeActions(slide: Slide): ShapeActions {
  const presentation = usePresentation();
  const session = useEditorSession();

  const insertPicture = async (placeholder?: Shape) => {
    const image = await session.pickImage();
    // The slide and the user's rights can change while the picker is open.
    const currentSlide = presentation.getSlides().find(({ id }) => id === slide.id);
    if (!image || !currentSlide || session.store.getState().access !== 'edit') return;
    selectShape(addPicture(presentation, currentSlide, image, placeholder));
  };
  const copyShape = (shape: Shape) => clipboard.set('shape', shape.record.clone());

  return {
    insertPicture,
    copyShape,
    openShape: (shape, textTarget = {}) => {
      if (shape.definition.placeholderType === 'pic' && shape.text) {
        selectShape(shape.id);
        void insertPicture(shape);
      } else if (shape.table) {
        const cellId = textTarget.cellId ?? computeGrid(shape.table)[0]?.[0]?.id;
        if (cellId) ensureCell(presentation, shape.table, cellId);
        selectShape(shape.id, { ...textTarget, cellId });
      } else if (shape.text) {
        selectShape(shape.id, textTarget);
      } else if (isContentLocked(shape)) {
        showSnackbar(shape.definition.kind === 'media' ? texts.lockedMedia : texts.lockedContent);
      }
      // A tap beside the lines of the open text has taken the focus from it.
      useViewStore.getState().textEditor?.view.focus();
    },
    duplicateShape: (shape) => selectShape(duplicateShape(presentation, slide, shape)),
    deleteShape: (shape) => {
      deleteShape(presentation, slide, shape);
      offerUndo(presentation, texts.objectDeleted);
    },
    cutShape: (shape) => {
      copyShape(shape);
      deleteShape(presentation, slide, shape);
    },
    pasteShape: () => {
      const record = clipboard.get('shape');
      if (!record) return;
      selectShape(insertShape(presentation, slide, record.clone(), record.get('frame') as Frame));
    },
  };
}
