import { useEffect, type ComponentType, type ReactNode } from 'react';

import type { Shape, Slide } from '../model/snapshots';
import { closeSheet, useViewStore, type SheetName } from '../viewStore';
import { FillSheet, OutlineSheet } from './AppearanceSheets';
import { NewShapeSheet, NewTableSheet } from './InsertSheets';
import { LayoutSheet } from './LayoutSheet';
import { OrderSheet, ShapeMenuSheet } from './ShapeSheets';
import { BackgroundSheet, SlideMenuSheet } from './SlideSheets';
import { TableMenuSheet } from './TableMenuSheet';

const SLIDE_SHEETS: Partial<Record<SheetName, ComponentType<{ slide: Slide }>>> = {
  slideMenu: SlideMenuSheet,
  background: BackgroundSheet,
  shapes: NewShapeSheet,
  newTable: NewTableSheet,
};

const SHAPE_SHEETS: Partial<Record<SheetName, ComponentType<{ slide: Slide; shape: Shape }>>> = {
  fill: FillSheet,
  outline: OutlineSheet,
  order: OrderSheet,
  shapeMenu: ShapeMenuSheet,
  tableMenu: TableMenuSheet,
};

export function Sheets({ slide, shape }: { slide?: Slide; shape?: Shape }): ReactNode {
  const sheetName = useViewStore((state) => state.sheetName);
  // A sheet must not go on to act on a neighbour when a co-editor deletes its slide or shape.
  useEffect(() => closeSheet, [slide?.id, shape?.id]);
  if (!sheetName) return null;
  if (sheetName === 'layouts') return <LayoutSheet previousSlide={slide} />;

  const SlideSheet = SLIDE_SHEETS[sheetName];
  const ShapeSheet = SHAPE_SHEETS[sheetName];
  if (slide && SlideSheet) return <SlideSheet slide={slide} />;
  return slide && shape && ShapeSheet && <ShapeSheet slide={slide} shape={shape} />;
}
