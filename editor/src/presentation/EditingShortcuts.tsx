import { mapValues } from 'es-toolkit';

import { useKeyBindings, type KeyBindings } from '@/components/useKeyBindings';

import { addPoints, type Point } from './canvas/geometry';
import { setShapeFrame } from './model/shapes';
import type { Shape, Slide } from './model/snapshots';
import { computeGrid } from './model/tables';
import { usePresentation } from './presentationContext';
import { useHistory } from './useHistory';
import { useShapeActions } from './useShapeActions';
import { leaveSelection, useViewStore } from './viewStore';

const NUDGE_DISTANCE = 8;
const NUDGE_OFFSETS: Record<string, Point> = {
  ArrowLeft: { x: -NUDGE_DISTANCE, y: 0 },
  ArrowRight: { x: NUDGE_DISTANCE, y: 0 },
  ArrowUp: { x: 0, y: -NUDGE_DISTANCE },
  ArrowDown: { x: 0, y: NUDGE_DISTANCE },
};

/** The hardware keyboard's editing commands. Mounted only while the user may edit. */
export function EditingShortcuts({ slide, shape }: { slide: Slide; shape?: Shape }): null {
  const presentation = usePresentation();
  const { undo, redo } = useHistory();
  const actions = useShapeActions(slide);

  const getShapeBindings = (shape: Shape): KeyBindings => ({
    ...mapValues(NUDGE_OFFSETS, (offset) => () => {
      setShapeFrame(presentation, shape, { ...shape.frame, ...addPoints(shape.frame, offset) });
    }),
    Delete: () => actions.deleteShape(shape),
    Backspace: () => actions.deleteShape(shape),
    'Mod+d': () => actions.duplicateShape(shape),
    'Mod+c': () => actions.copyShape(shape),
    'Mod+x': () => actions.cutShape(shape),
  });

  const getCellBindings = (): KeyBindings => {
    const cellId = useViewStore.getState().textTarget?.cellId;
    if (!shape?.table || !cellId) return {};
    const cellIds = computeGrid(shape.table).flatMap((row) => row.map(({ id }) => id));
    const openNeighbour = (step: number) =>
      actions.openShape(shape, { cellId: cellIds[cellIds.indexOf(cellId) + step] ?? cellId });
    return { Tab: () => openNeighbour(1), 'Shift+Tab': () => openNeighbour(-1) };
  };

  useKeyBindings((target) => {
    if (target.closest('dialog')) return {};
    const common = { Escape: leaveSelection, 'Mod+z': undo, 'Mod+Shift+z': redo, 'Mod+y': redo };
    if (target.closest('[contenteditable]')) return { ...common, ...getCellBindings() };
    return {
      ...common,
      ...(shape && getShapeBindings(shape)),
      'Mod+v': actions.pasteShape,
      Enter: shape && !target.closest('button') ? () => actions.openShape(shape) : undefined,
    };
  });
  return null;
}
