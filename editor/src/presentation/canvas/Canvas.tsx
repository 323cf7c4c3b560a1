import {
  useRef,
  type CSSProperties,
  type MouseEvent,
  type PointerEvent,
  type ReactNode,
} from 'react';

import { useIsEditable } from '@/session/sessionContext';

import { isTextEmpty } from '../model/sharedText';
import type { Shape, Slide } from '../model/snapshots';
import { usePresentation } from '../presentationContext';
import { SlideView } from '../slide/SlideView';
import { useLinkHandler } from '../slide/useLinkHandler';
import { texts } from '../texts';
import { useElementSize } from '../useElementSize';
import { useShapeActions } from '../useShapeActions';
import { selectShape, selectSlide, selectSlideAt, useViewStore } from '../viewStore';
import styles from './canvas.module.css';
import { createShapeGesture, createViewportGesture } from './canvasGestures';
import { CoEditorFrames } from './CoEditorFrames';
import { getCenter, type Point } from './geometry';
import { findHits } from './hitTesting';
import { SelectionFrame } from './SelectionFrame';
import type { Handle } from './snapping';
import { createSwipeGesture, useGestures, type Gesture } from './useGestures';
import { useViewport } from './useViewport';
import { getFittingScale } from './viewport';

interface CanvasProps {
  slide: Slide;
  slideIndex: number;
  selectedShape?: Shape;
}

export function Canvas({ slide, slideIndex, selectedShape }: CanvasProps): ReactNode {
  const presentation = usePresentation();
  const isEditable = useIsEditable();
  const { openShape } = useShapeActions(slide);
  const followLink = useLinkHandler(slide, selectSlide);
  const canvasRef = useRef<HTMLElement>(null);
  const stageRef = useRef<HTMLDivElement>(null);
  const pressedHandle = useRef<Handle | null>(null);
  const canvasSize = useElementSize(canvasRef);
  const [viewport, setViewport] = useViewport(stageRef, canvasSize);
  const findShape = (shapeId?: string) => slide.shapes.find(({ id }) => id === shapeId);

  // A finger drags only the selected shape, so that it can swipe and pan over all others.
  const findDraggedShape = (position: Point, isMouse: boolean): Shape | undefined => {
    if (!isEditable || useViewStore.getState().textTarget) return undefined;
    const hits = findHits(position);
    if (hits.some(({ shapeId }) => shapeId === selectedShape?.id)) return selectedShape;
    return isMouse ? findShape(hits[0]?.shapeId) : undefined;
  };

  const startGesture = (positions: Point[], event: PointerEvent): Gesture | null => {
    // Browsers redirect a touch to a nearby handle, even from the centre of a small shape.
    const touchedElement = document.elementFromPoint(event.clientX, event.clientY);
    const handle = touchedElement === event.target ? pressedHandle.current : null;
    pressedHandle.current = null;
    const isMouse = event.pointerType === 'mouse';
    if (isMouse && isInsideTextEditor(event)) return null;

    const screenCenter = getCenter(event.currentTarget.getBoundingClientRect());
    const projection = { ...viewport, screenCenter };
    const [position] = positions;
    if (position && positions.length === 1) {
      const shape = handle ? selectedShape : findDraggedShape(position, isMouse);
      if (shape) {
        const drag = { presentation, slide, shape, handle: handle ?? { type: 'move' as const } };
        return createShapeGesture(position, projection, drag);
      }
      const isZoomed = viewport.scale > getFittingScale(presentation.design, canvasSize);
      if (!isZoomed && !useViewStore.getState().textTarget) {
        return createSwipeGesture(position, (step) =>
          selectSlideAt(presentation, slideIndex + step),
        );
      }
    }
    return createViewportGesture(positions, projection, setViewport);
  };

  const handleTap = (position: Point, event: MouseEvent): void => {
    if (!isEditable) {
      followLink(event);
      return;
    }
    if (isInsideTextEditor(event)) return;
    event.preventDefault();
    const [hit] = findHits(position);
    const shape = findShape(hit?.shapeId);
    if (shape && (shape === selectedShape || isEmptyPlaceholder(shape))) {
      openShape(shape, { cellId: hit?.cellId, caretPoint: position });
    } else {
      selectShape(shape?.id ?? null);
    }
  };

  const { scale, center } = viewport;
  const stageStyle = { transform: `scale(${scale}) translate(${-center.x}px, ${-center.y}px)` };
  return (
    <section
      ref={canvasRef}
      aria-label={texts.slideLabel(slideIndex + 1)}
      className={styles.canvas}
      {...useGestures({ startGesture, onTap: handleTap })}
    >
      <div ref={stageRef} className={styles.stage} style={stageStyle} data-editable={isEditable}>
        <SlideView slide={slide} slideIndex={slideIndex} isEditable={isEditable} />
        <div className={styles.overlay} style={{ '--pixel': `${1 / scale}px` } as CSSProperties}>
          <CoEditorFrames slide={slide} />
          {selectedShape && (
            <SelectionFrame
              shape={selectedShape}
              scale={scale}
              onPressHandle={(handle) => (pressedHandle.current = handle)}
            />
          )}
        </div>
      </div>
    </section>
  );
}

function isInsideTextEditor({ target }: MouseEvent): boolean {
  return target instanceof Element && target.closest('[contenteditable=true]') !== null;
}

function isEmptyPlaceholder({ definition, text }: Shape): boolean {
  return definition.placeholderType !== undefined && text !== undefined && isTextEmpty(text);
}
