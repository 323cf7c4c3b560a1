import { useEffect, useRef, type DOMAttributes, type MouseEvent, type PointerEvent } from 'react';

import { getDistance, type Point } from './geometry';

const DRAG_THRESHOLD = 6;
const SWIPE_DISTANCE = 50;

/** Positions are on the screen, with one entry for each pointer. */
export interface Gesture {
  onMove?: (positions: Point[]) => void;
  onEnd?: (positions: Point[]) => void;
  onCancel?: () => void;
}

interface GestureHandlers {
  /** Called for each pointer that goes down. The previous gesture is then cancelled. */
  startGesture: (positions: Point[], event: PointerEvent) => Gesture | null;
  onTap: (position: Point, event: MouseEvent) => void;
}

/** Tells taps from drags and pinches. Returns the event handlers for the touched element. */
export function useGestures({ startGesture, onTap }: GestureHandlers): DOMAttributes<HTMLElement> {
  const pointers = useRef(new Map<number, Point>());
  const gesture = useRef<Gesture | null>(null);
  const hasMoved = useRef(false);
  const getPositions = () => [...pointers.current.values()];
  const resetGesture = () => {
    gesture.current = null;
    pointers.current.clear();
  };

  // Despite `touch-action: none`, Chromium ends a quick drag with a fling that consumes the next tap.
  useEffect(() => {
    const preventFling = (event: TouchEvent) => {
      if (gesture.current && hasMoved.current && event.cancelable) event.preventDefault();
    };
    document.addEventListener('touchmove', preventFling, { passive: false });
    return () => document.removeEventListener('touchmove', preventFling);
  }, []);

  return {
    onPointerDown: (event) => {
      if (event.isPrimary) pointers.current.clear();
      hasMoved.current = false;
      pointers.current.set(event.pointerId, getPosition(event));
      gesture.current?.onCancel?.();
      gesture.current = startGesture(getPositions(), event);
    },
    onPointerMove: (event) => {
      const previousPosition = pointers.current.get(event.pointerId);
      if (!previousPosition || !gesture.current) return;
      const position = getPosition(event);
      hasMoved.current ||= getDistance(previousPosition, position) > DRAG_THRESHOLD;
      if (!hasMoved.current) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      pointers.current.set(event.pointerId, position);
      gesture.current.onMove?.(getPositions());
    },
    onPointerUp: () => {
      if (hasMoved.current) gesture.current?.onEnd?.(getPositions());
      resetGesture();
    },
    onPointerCancel: () => {
      gesture.current?.onCancel?.();
      resetGesture();
    },
    // Phones open the keyboard only for a focus that is set while they dispatch a click.
    onClick: (event) => {
      if (!hasMoved.current) onTap(getPosition(event), event);
    },
  };
}

/** Calls `onSwipe` with 1 for a swipe to the left, which asks for the next slide, or with -1. */
export function createSwipeGesture(start: Point, onSwipe: (step: number) => void): Gesture {
  return {
    onEnd: ([end = start]) => {
      const distance = start.x - end.x;
      const minDistance = Math.max(SWIPE_DISTANCE, Math.abs(end.y - start.y));
      if (Math.abs(distance) > minDistance) onSwipe(Math.sign(distance));
    },
  };
}

function getPosition({ clientX, clientY }: MouseEvent): Point {
  return { x: clientX, y: clientY };
}
