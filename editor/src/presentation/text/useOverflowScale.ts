import { useEffect, useState, type RefObject } from 'react';

import { findFittingFontScale } from './useAutofit';

/** Text that overflows by more than fonts differ also does so in PowerPoint. */
const MIN_CORRECTION = 0.85;

/**
 * Returns the font scale at which to show text that is set to shrink on overflow. A substitute
 * font can be wider than the author's, so the result can be below the file's own `fontScale`.
 */
export function useOverflowScale(
  contentRef: RefObject<HTMLElement | null>,
  fontScale: number,
  isEnabled: boolean,
): number {
  const [fittingScale, setFittingScale] = useState(1);
  useEffect(() => {
    const content = contentRef.current;
    const area = content?.parentElement;
    if (!isEnabled || !content || !area) return;
    const observer = new ResizeObserver(() => {
      setFittingScale(findFittingFontScale(content, area.offsetHeight));
    });
    observer.observe(content);
    observer.observe(area);
    return () => observer.disconnect();
  }, [contentRef, isEnabled]);
  return Math.max(fontScale * MIN_CORRECTION, Math.min(fontScale, fittingScale));
}
