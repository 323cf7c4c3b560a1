import type { Frame } from '../model/design';
import type { Shape } from '../model/snapshots';
import { useViewStore } from '../viewStore';

/** Returns `frame`, extended to the rendered height if `shape` is a table. */
export function useVisibleFrame(shape: Shape, frame: Frame = shape.frame): Frame {
  const tableHeight = useViewStore((state) => shape.table && state.tableHeights[shape.id]);
  return tableHeight ? { ...frame, height: tableHeight } : frame;
}
