import backwardIcon from '@material-design-icons/svg/filled/arrow_downward.svg';
import forwardIcon from '@material-design-icons/svg/filled/arrow_upward.svg';
import copyIcon from '@material-design-icons/svg/filled/content_copy.svg';
import cutIcon from '@material-design-icons/svg/filled/content_cut.svg';
import backIcon from '@material-design-icons/svg/filled/flip_to_back.svg';
import frontIcon from '@material-design-icons/svg/filled/flip_to_front.svg';
import duplicateIcon from '@material-design-icons/svg/filled/library_add.svg';
import type { ReactNode } from 'react';

import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import { showSnackbar } from '@/components/Snackbar';

import { reorderShape } from '../model/shapes';
import type { Shape, Slide } from '../model/snapshots';
import { usePresentation } from '../presentationContext';
import { getShapeLabel } from '../slide/ShapeView';
import { texts } from '../texts';
import { useShapeActions } from '../useShapeActions';
import { closeSheet } from '../viewStore';

interface ShapeSheetProps {
  slide: Slide;
  shape: Shape;
}

export function OrderSheet({ slide, shape }: ShapeSheetProps): ReactNode {
  const presentation = usePresentation();
  const shapeIndex = slide.shapes.indexOf(shape);
  const frontIndex = slide.shapes.length - 1;
  const createItem = (icon: string, label: string, targetIndex: number): MenuItem => ({
    icon,
    label,
    isDisabled: targetIndex === shapeIndex || targetIndex < 0 || targetIndex > frontIndex,
    onSelect: () => reorderShape(presentation, slide, shape, targetIndex),
  });
  const items = [
    createItem(frontIcon, texts.bringToFront, frontIndex),
    createItem(forwardIcon, texts.bringForward, shapeIndex + 1),
    createItem(backwardIcon, texts.sendBackward, shapeIndex - 1),
    createItem(backIcon, texts.sendToBack, 0),
  ];
  return <MenuSheet title={texts.order} items={items} onClose={closeSheet} />;
}

export function ShapeMenuSheet({ slide, shape }: ShapeSheetProps): ReactNode {
  const { duplicateShape, copyShape, cutShape } = useShapeActions(slide);
  const fillClipboard = (action: (shape: Shape) => void) => {
    action(shape);
    showSnackbar(texts.pasteHint);
  };
  const items = [
    { icon: duplicateIcon, label: texts.duplicate, onSelect: () => duplicateShape(shape) },
    { icon: copyIcon, label: texts.copy, onSelect: () => fillClipboard(copyShape) },
    { icon: cutIcon, label: texts.cut, onSelect: () => fillClipboard(cutShape) },
  ];
  return <MenuSheet title={getShapeLabel(shape)} items={items} onClose={closeSheet} />;
}
