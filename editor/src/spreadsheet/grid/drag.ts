import type { PointerEvent as ReactPointerEvent } from 'react';

const EDGE_WIDTH = 36;
const SCROLL_SPEED = 10;

interface DragHandlers {
  /** `x` and `y` are the distances from where the drag started. */
  onMove: (point: PointerEvent, distance: { x: number; y: number }) => void;
  onEnd?: () => void;
  /** Scrolls while the pointer is near one of this element's edges. */
  scroller?: HTMLElement;
}

/** Follows the pointer of `start` until it is released. */
export function startDrag(
  start: ReactPointerEvent,
  { onMove, onEnd, scroller }: DragHandlers,
): void {
  const listeners = new AbortController();
  let frame = 0;

  const handleMove = (point: PointerEvent): void => {
    if (point.pointerId !== start.pointerId) return;
    cancelAnimationFrame(frame);
    onMove(point, { x: point.clientX - start.clientX, y: point.clientY - start.clientY });
    if (scroller && scrollAtEdge(scroller, point))
      frame = requestAnimationFrame(() => handleMove(point));
  };
  const handleEnd = (): void => {
    cancelAnimationFrame(frame);
    listeners.abort();
    onEnd?.();
  };

  start.stopPropagation();
  window.addEventListener('pointermove', handleMove, { signal: listeners.signal });
  // Despite `touch-action: none`, Chromium ends a quick drag with a fling that consumes the next tap.
  window.addEventListener('touchmove', (event) => event.cancelable && event.preventDefault(), {
    signal: listeners.signal,
    passive: false,
  });
  window.addEventListener('pointerup', handleEnd, { signal: listeners.signal });
  window.addEventListener('pointercancel', handleEnd, { signal: listeners.signal });
}

function scrollAtEdge(scroller: HTMLElement, { clientX, clientY }: PointerEvent): boolean {
  const { left, top, right, bottom } = scroller.getBoundingClientRect();
  const x = Number(clientX > right - EDGE_WIDTH / 2) - Number(clientX < left + EDGE_WIDTH);
  const y = Number(clientY > bottom - EDGE_WIDTH / 2) - Number(clientY < top + EDGE_WIDTH);
  scroller.scrollBy(x * SCROLL_SPEED, y * SCROLL_SPEED);
  return x !== 0 || y !== 0;
}
