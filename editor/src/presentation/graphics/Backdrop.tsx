import { useContext, useLayoutEffect, useRef, type ReactNode } from 'react';

import type { Surface } from './GraphicRenderer';
import styles from './graphics.module.css';
import { RendererContext } from './rendererContext';

export function Backdrop(props: Surface & { background?: string }): ReactNode {
  const { layoutId, backdrop, background } = props;
  const renderer = useContext(RendererContext);
  const containerRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    if (!renderer) return;
    const { element, dispose } = renderer.renderBackdrop({ layoutId, backdrop }, background);
    containerRef.current?.replaceChildren(element);
    return dispose;
  }, [renderer, layoutId, backdrop, background]);

  return <div ref={containerRef} className={styles.graphic} />;
}
