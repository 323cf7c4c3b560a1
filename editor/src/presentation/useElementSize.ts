import { useLayoutEffect, useState, type RefObject } from 'react';

import type { Size } from './canvas/geometry';

/** Returns the layout size of the element, which CSS transforms do not affect. */
export function useElementSize(elementRef: RefObject<HTMLElement | null>): Size {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  useLayoutEffect(() => {
    const element = elementRef.current;
    if (!element) return;
    const measureElement = () =>
      setSize({ width: element.offsetWidth, height: element.offsetHeight });
    const observer = new ResizeObserver(measureElement);
    observer.observe(element);
    measureElement();
    return () => observer.disconnect();
  }, [elementRef]);
  return size;
}
