import { memo, type FocusEvent, type ReactNode } from 'react';

import type { Surface } from '../graphics/GraphicRenderer';
import { ShapeGraphic } from '../graphics/ShapeGraphic';
import type { Shape } from '../model/snapshots';
import { usePresentation } from '../presentationContext';
import { texts } from '../texts';
import { selectShape, useViewStore } from '../viewStore';
import { getFrameStyle } from './frameStyle';
import { ShapeText } from './ShapeText';
import styles from './slide.module.css';
import { TableView } from './TableView';

interface ShapeViewProps extends Surface {
  shape: Shape;
  isEditable: boolean;
}

export const ShapeView = memo(function ShapeView(props: ShapeViewProps): ReactNode {
  const { shape, isEditable, layoutId, backdrop } = props;
  const { definition, text, table } = shape;
  const isSelected = useViewStore((state) => isEditable && state.shapeId === shape.id);
  const textTarget = useViewStore((state) => (isSelected ? state.textTarget : null));
  const frame = useViewStore((state) => (isSelected && state.draft?.frame) || shape.frame);
  const textStyle = usePresentation().design.textStyles[definition.textStyleIndex ?? -1];
  if (definition.isHidden) return null;

  const selectOnKeyboardFocus = ({ target, currentTarget }: FocusEvent<HTMLElement>) => {
    if (target === currentTarget && target.matches(':focus-visible')) selectShape(shape.id);
  };
  const textProps = textStyle && { shape, textStyle, isEditable, textTarget };
  return (
    <div
      role="group"
      aria-label={getShapeLabel(shape)}
      aria-description={definition.description}
      aria-current={isSelected || undefined}
      tabIndex={isEditable ? 0 : undefined}
      className={styles.shape}
      style={getFrameStyle(frame)}
      data-shape-id={shape.id}
      data-hides-when-empty={Boolean(!isEditable && text && definition.placeholderType)}
      data-address={definition.link}
      onFocus={selectOnKeyboardFocus}
    >
      <ShapeGraphic layoutId={layoutId} backdrop={backdrop} shape={shape} frame={frame} />
      {text && textProps && <ShapeText text={text} {...textProps} />}
      {table && textProps && <TableView table={table} frame={frame} {...textProps} />}
    </div>
  );
});

export function getShapeLabel({ definition, text }: Shape): string {
  const isTextBox = text && definition.appearance.fill === 'none';
  return isTextBox ? texts.textBox : texts.shapeKinds[definition.kind];
}
