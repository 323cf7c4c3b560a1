import { clamp, round } from 'es-toolkit';
import { useEffect } from 'react';
import { flushSync } from 'react-dom';

import type { Spreadsheet } from '../Spreadsheet';

export const ZOOM_PERCENTS = [40, 50, 75, 100, 125, 150, 200];
const [MIN_ZOOM, MAX_ZOOM] = [Math.min(...ZOOM_PERCENTS) / 100, Math.max(...ZOOM_PERCENTS) / 100];

/** Zooms the grid around the point between two fingers. */
export function usePinchZoom(spreadsheet: Spreadsheet): void {
  useEffect(() => {
    const scroller = spreadsheet.gridRef.current;
    if (!scroller) return;
    let zoomPerPixel = 0;
    const handleTouches = (event: TouchEvent): void => {
      const [first, second] = event.touches;
      if (!first || !second) return;
      if (event.cancelable) event.preventDefault();
      const distance =
        Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY) || 1;
      const previousZoom = spreadsheet.state.zoom;
      if (event.type === 'touchstart') zoomPerPixel = previousZoom / distance;
      const zoom = clamp(round(zoomPerPixel * distance, 2), MIN_ZOOM, MAX_ZOOM);
      const bounds = scroller.getBoundingClientRect();
      const x = (first.clientX + second.clientX) / 2 - bounds.left;
      const y = (first.clientY + second.clientY) / 2 - bounds.top;
      const { scrollLeft, scrollTop } = scroller;
      flushSync(() => spreadsheet.update({ zoom }));
      scroller.scrollTo(
        ((scrollLeft + x) * zoom) / previousZoom - x,
        ((scrollTop + y) * zoom) / previousZoom - y,
      );
    };
    const listeners = new AbortController();
    scroller.addEventListener('touchstart', handleTouches, { signal: listeners.signal });
    scroller.addEventListener('touchmove', handleTouches, { signal: listeners.signal });
    return () => listeners.abort();
  }, [spreadsheet]);
}
