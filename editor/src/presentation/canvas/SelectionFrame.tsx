import type { CSSProperties, ReactNode } from 'react';

import type { Frame, ShapeKind } from '../model/design';
import type { Shape } from '../model/snapshots';
import { getFrameStyle } from '../slide/frameStyle';
import { useViewStore } from '../viewStore';
import styles from './canvas.module.css';
import type { Point } from './geometry';
import type { Handle } from './snapping';
import { useVisibleFrame } from './useVisibleFrame';

/** On a shape smaller than this on the screen, side handles would leave no area to drag it by. */
const MIN_SIDE_LENGTH = 44;
const AXIS_VALUES = [-1, 0, 1];
/** PowerPoint ignores the rotation of tables, charts, SmartArt and embedded objects. */
const ROTATABLE_KINDS: ShapeKind[] = ['shape', 'picture', 'group', 'equation'];
const PROPORTIONAL_KINDS: ShapeKind[] = ['picture', 'media', 'equation', 'object'];

interface HandlePlacement {
  handle: Handle;
  /** -1, 0 or 1 on each axis of the frame. */
  direction: Point;
}

interface SelectionFrameProps {
  shape: Shape;
  scale: number;
  onPressHandle: (handle: Handle) => void;
}

export function SelectionFrame({ shape, scale, onPressHandle }: SelectionFrameProps): ReactNode {
  const draft = useViewStore((state) => state.draft);
  const isEditingText = useViewStore((state) => state.textTarget !== null);
  const frame = useVisibleFrame(shape, draft?.frame);
  const { kind } = shape.definition;
  const { x: guideX, y: guideY } = draft?.guides ?? {};
  return (
    <>
      {guideX !== undefined && <div className={styles.verticalGuide} style={{ left: guideX }} />}
      {guideY !== undefined && <div className={styles.horizontalGuide} style={{ top: guideY }} />}
      <div className={kind === 'line' ? undefined : styles.selection} style={getFrameStyle(frame)}>
        {!isEditingText &&
          listHandles(kind, frame, scale).map(({ handle, direction: { x, y } }) => (
            <div
              key={handle.type === 'resize' ? `${x} ${y}` : handle.type}
              className={styles.handle}
              data-handle={handle.type}
              style={{ '--x': x, '--y': y } as CSSProperties}
              onPointerDown={() => onPressHandle(handle)}
            />
          ))}
      </div>
    </>
  );
}

function listHandles(kind: ShapeKind, frame: Frame, scale: number): HandlePlacement[] {
  if (kind === 'line') {
    const [x, y] = [frame.flipX ? -1 : 1, frame.flipY ? -1 : 1];
    return [
      { handle: { type: 'lineStart' }, direction: { x: -x, y: -y } },
      { handle: { type: 'lineEnd' }, direction: { x, y } },
    ];
  }
  const hasSideHandles = Math.min(frame.width, frame.height) * scale > MIN_SIDE_LENGTH;
  const placements = AXIS_VALUES.flatMap((y) => AXIS_VALUES.map((x) => ({ x, y })))
    .filter(({ x, y }) => (hasSideHandles ? x !== 0 || y !== 0 : x !== 0 && y !== 0))
    .map((direction): HandlePlacement => {
      const isCorner = direction.x !== 0 && direction.y !== 0;
      const keepsAspectRatio = isCorner && PROPORTIONAL_KINDS.includes(kind);
      return { handle: { type: 'resize', direction, keepsAspectRatio }, direction };
    });
  if (!ROTATABLE_KINDS.includes(kind)) return placements;
  return [...placements, { handle: { type: 'rotate' }, direction: { x: 0, y: -1 } }];
}
