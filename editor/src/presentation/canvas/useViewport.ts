import type { Editor } from '@tiptap/core';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';

import { usePresentation } from '../presentationContext';
import { useViewStore } from '../viewStore';
import type { Rectangle, Size } from './geometry';
import { constrainViewport, revealArea, WHOLE_SLIDE, zoomToText, type Viewport } from './viewport';

type ScreenRectangle = Pick<DOMRect, 'left' | 'top' | 'right' | 'bottom'>;

/** Holds the zoom and pan. While text is edited, it zooms to that text and follows the caret. */
export function useViewport(
  stageRef: RefObject<HTMLElement | null>,
  canvasSize: Size,
): [Viewport, (viewport: Viewport) => void] {
  const { design } = usePresentation();
  const textEditor = useViewStore((state) => state.textEditor);
  const [slideViewport, setSlideViewport] = useState(WHOLE_SLIDE);
  const [textView, setTextView] = useState<{ editor: Editor; viewport: Viewport } | null>(null);
  const constrain = (viewport: Viewport) => constrainViewport(viewport, design, canvasSize);
  const viewport = constrain(textEditor && textView ? textView.viewport : slideViewport);

  const revealCaret = useEffectEvent((editor: Editor) => {
    const stage = stageRef.current;
    if (!stage || editor.isDestroyed) return;
    const toSlideArea = (area: ScreenRectangle) => convertToSlide(area, stage, design);
    const { view, state } = editor;
    const initialViewport =
      textView?.editor === editor
        ? viewport
        : zoomToText(
            toSlideArea(view.dom.getBoundingClientRect()),
            getFontSize(editor),
            canvasSize,
          );
    const caret = toSlideArea(view.coordsAtPos(state.selection.head));
    setTextView({ editor, viewport: revealArea(constrain(initialViewport), caret, canvasSize) });
  });

  // The canvas shrinks when the keyboard opens.
  useEffect(() => {
    if (!textEditor) return;
    const handleSelection = () => revealCaret(textEditor);
    const frameRequest = requestAnimationFrame(handleSelection);
    textEditor.on('selectionUpdate', handleSelection);
    return () => {
      cancelAnimationFrame(frameRequest);
      textEditor.off('selectionUpdate', handleSelection);
    };
  }, [textEditor, canvasSize]);

  const setViewport = (nextViewport: Viewport) => {
    if (textEditor) setTextView({ editor: textEditor, viewport: nextViewport });
    else setSlideViewport(nextViewport);
  };
  return [viewport, setViewport];
}

/** Measures the stage, because a running transition differs from the viewport's target. */
function convertToSlide(area: ScreenRectangle, stage: HTMLElement, slide: Size): Rectangle {
  const { left, top, width } = stage.getBoundingClientRect();
  const scale = width / slide.width;
  return {
    x: (area.left - left) / scale,
    y: (area.top - top) / scale,
    width: (area.right - area.left) / scale,
    height: (area.bottom - area.top) / scale,
  };
}

function getFontSize({ view, state }: Editor): number {
  const { node } = view.domAtPos(state.selection.head);
  const element = node instanceof Element ? node : (node.parentElement ?? view.dom);
  return Number.parseFloat(getComputedStyle(element).fontSize);
}
