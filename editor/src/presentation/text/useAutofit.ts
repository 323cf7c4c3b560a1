import { ySyncPluginKey } from '@tiptap/y-tiptap';
import { sumBy, takeRightWhile } from 'es-toolkit';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import type * as Y from 'yjs';

import { resizeFrameTo } from '../canvas/geometry';
import type { Frame, TextStyle } from '../model/design';
import type { Shape } from '../model/snapshots';
import { usePresentation } from '../presentationContext';

/** The steps by which PowerPoint shrinks text that overflows. */
const FONT_SCALES = [1, 0.925, 0.85, 0.775, 0.7, 0.625, 0.55, 0.475, 0.4, 0.325];
const MIN_FONT_SCALE = 0.25;
const GROWTH_DIRECTIONS = { top: 1, middle: 0, bottom: -1 };

/** Fits text and shape to each other after this user types into the shape or resizes it. */
export function useAutofit(
  shape: Shape | undefined,
  textStyle: TextStyle,
  contentRef: RefObject<HTMLElement | null>,
): void {
  const presentation = usePresentation();
  const record = shape?.record;

  const fitText = useEffectEvent(() => {
    const content = contentRef.current;
    const area = content?.parentElement;
    if (!shape || !content || !area || textStyle.direction !== 'horizontal') return;
    const setField = (name: string, value: unknown) =>
      presentation.amendEdit(() => shape.record.set(name, value));

    if (textStyle.autofit === 'shrinkText') {
      const fontScale = findFittingFontScale(content, area.offsetHeight);
      if (fontScale !== (shape.fontScale ?? 1)) setField('fontScale', fontScale);
    } else if (textStyle.autofit === 'resizeShape') {
      const extraWidth = content.offsetWidth - area.offsetWidth;
      const extraHeight = content.offsetHeight - area.offsetHeight;
      if (Math.abs(extraWidth) <= 1 && Math.abs(extraHeight) <= 1) return;
      const { frame } = shape;
      const size = { width: frame.width + extraWidth, height: frame.height + extraHeight };
      const direction = { x: 1, y: GROWTH_DIRECTIONS[textStyle.anchor] };
      setField('frame', resizeFrameTo(frame, size, direction));
    }
  });

  useEffect(() => {
    if (!record) return;
    let frameRequest = 0;
    let knownFrame = record.get('frame') as Frame;
    const scheduleFit = (_events: unknown, { origin }: Y.Transaction) => {
      const frame = record.get('frame') as Frame | undefined;
      if (!frame) return;
      const isResized = frame.width !== knownFrame.width || frame.height !== knownFrame.height;
      knownFrame = frame;
      if (origin !== ySyncPluginKey && !(origin === presentation && isResized)) return;
      cancelAnimationFrame(frameRequest);
      frameRequest = requestAnimationFrame(() => fitText());
    };
    record.observeDeep(scheduleFit);
    return () => {
      record.unobserveDeep(scheduleFit);
      cancelAnimationFrame(frameRequest);
    };
  }, [record, presentation]);
}

export function findFittingFontScale(content: HTMLElement, availableHeight: number): number {
  // PowerPoint lets empty paragraphs at the end overflow.
  const paragraphs = [...content.querySelectorAll('p')];
  const emptyParagraphs = takeRightWhile(paragraphs, ({ textContent }) => !textContent);
  const renderedPoint = content.style.getPropertyValue('--point');
  const fontScale = FONT_SCALES.find((candidate) => {
    content.style.setProperty('--point', `${candidate}pt`);
    const emptyHeight = sumBy(emptyParagraphs, ({ offsetHeight }) => offsetHeight);
    return content.offsetHeight - emptyHeight <= availableHeight + 1;
  });
  content.style.setProperty('--point', renderedPoint);
  return fontScale ?? MIN_FONT_SCALE;
}
