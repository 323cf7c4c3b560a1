import { useContext, useLayoutEffect, useRef, useState, type ReactNode } from 'react';

import type { Appearance, Frame, Graphic, ShapeDefinition, ShapeTemplate } from '../model/design';
import { isUnsupportedChart } from './chartMarkup';
import type { Surface } from './GraphicRenderer';
import styles from './graphics.module.css';
import { LockedPlaceholder } from './LockedPlaceholder';
import { RendererContext } from './rendererContext';

/** The id by which the server's picture template refers to its image. */
const IMAGE_RELATIONSHIP_ID = 'image';

interface ShapeGraphicProps extends Surface {
  shape: ShapeTemplate & Partial<Appearance>;
  /** Differs from the shape's own frame during a drag. */
  frame: Frame;
}

export function ShapeGraphic({ layoutId, backdrop, shape, frame }: ShapeGraphicProps): ReactNode {
  const { definition, fill, outlineColor, outlineWidth } = shape;
  const renderer = useContext(RendererContext);
  const containerRef = useRef<HTMLDivElement>(null);
  const [isDrawn, setIsDrawn] = useState(true);
  // A single path is redrawn in each frame of a drag. Anything slower is stretched until it ends.
  const isPath = definition.kind === 'shape' || definition.kind === 'line';
  const { width, height, flipX, flipY } = isPath ? frame : shape.frame;

  useLayoutEffect(() => {
    const graphic = getGraphic(definition);
    if (!renderer || !graphic) return;
    const drawing = { graphic, width, height, flipX, flipY, fill, outlineColor, outlineWidth };
    const rendering = renderer.renderShape({ layoutId, backdrop }, drawing);
    containerRef.current?.replaceChildren(rendering.element);
    void rendering.isDrawn.then((hasOutput) => {
      const isSupported = !Object.values(graphic.parts).some(({ xml }) => isUnsupportedChart(xml));
      if (rendering.element.isConnected) setIsDrawn(hasOutput && isSupported);
    });
    return rendering.dispose;
  }, [
    renderer,
    layoutId,
    backdrop,
    definition,
    width,
    height,
    flipX,
    flipY,
    fill,
    outlineColor,
    outlineWidth,
  ]);

  const showsPlaceholder = !isDrawn && !isPath;
  const scale = `${frame.width / width || 1} ${frame.height / height || 1}`;
  return (
    <>
      <div
        ref={containerRef}
        className={styles.graphic}
        style={{ scale, visibility: showsPlaceholder ? 'hidden' : undefined }}
      />
      {showsPlaceholder && <LockedPlaceholder kind={definition.kind} />}
    </>
  );
}

function getGraphic({ graphic, imageId }: ShapeDefinition): Graphic | undefined {
  if (!graphic || !imageId) return graphic;
  // Browsers recognize a JPEG by its content, whatever its extension.
  const relationship = { id: IMAGE_RELATIONSHIP_ID, kind: 'image', target: `${imageId}.png` };
  return { ...graphic, relationships: [relationship] };
}
