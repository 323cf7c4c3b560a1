import type { Appearance, Frame, ShapeTemplate } from './design';
import { createRecord, insertEntry, moveEntry, type SharedRecord } from './entries';
import type { Presentation } from './Presentation';
import { createEmptyText } from './sharedText';
import type { Shape, Slide } from './snapshots';
import { createTableFields, scaleTracks } from './tables';

const CASCADE_OFFSET = 32;
/** The share of the slide that a new picture may cover in each direction. */
const PICTURE_COVERAGE = 0.7;

interface Image {
  resourceId: string;
  width: number;
  height: number;
}

export function createShapeRecord(template: ShapeTemplate, fields: object = {}): SharedRecord {
  const text = template.definition.kind === 'shape' ? createEmptyText() : undefined;
  return createRecord({ ...template, text, ...fields });
}

/** Such a shape can be moved, resized, copied and deleted, but only as a whole. */
export function isContentLocked({ definition }: Shape): boolean {
  return !['shape', 'line', 'picture', 'table'].includes(definition.kind);
}

export function getAppearance(shape: Shape): Appearance {
  const { appearance } = shape.definition;
  return {
    fill: shape.fill ?? appearance.fill,
    outlineColor: shape.outlineColor ?? appearance.outlineColor,
    outlineWidth: shape.outlineWidth ?? appearance.outlineWidth,
  };
}

/** Adds the template named `source`, such as `textBox` or `ellipse`, and returns the shape's id. */
export function addShape(presentation: Presentation, slide: Slide, source: string): string {
  const template = getTemplate(presentation, slide, source);
  const frame = centerFrame(template.frame, presentation.design);
  return insertShape(presentation, slide, createShapeRecord(template), frame);
}

export function addTable(
  presentation: Presentation,
  slide: Slide,
  size: { rowCount: number; columnCount: number },
): string {
  const template = getTemplate(presentation, slide, 'table');
  const { fields, height } = createTableFields(size, template.frame.width);
  const frame = centerFrame({ ...template.frame, height }, presentation.design);
  return insertShape(presentation, slide, createShapeRecord(template, fields), frame);
}

/** With `placeholder`, the picture replaces that shape. */
export function addPicture(
  presentation: Presentation,
  slide: Slide,
  image: Image,
  placeholder?: Shape,
): string {
  const template = getTemplate(presentation, slide, 'picture');
  const area = placeholder?.frame ?? presentation.design;
  const coverage = placeholder ? 1 : PICTURE_COVERAGE;
  const scale = coverage * Math.min(area.width / image.width, area.height / image.height);
  const frame = { ...template.frame, width: image.width * scale, height: image.height * scale };
  const record = createRecord({
    definition: { ...template.definition, imageId: image.resourceId },
  });
  const shapes = slide.shapes.filter(({ id }) => id !== placeholder?.id);
  const shapeId = insertShape(presentation, { ...slide, shapes }, record, centerFrame(frame, area));
  if (placeholder) presentation.amendEdit(() => slide.shapeCollection.delete(placeholder.id));
  return shapeId;
}

/** Adds `record` in front, shifted from `frame` as far as needed to hide no shape exactly. */
export function insertShape(
  presentation: Presentation,
  slide: Slide,
  record: SharedRecord,
  frame: Frame,
): string {
  let { x, y } = frame;
  while (slide.shapes.some((shape) => shape.frame.x === x && shape.frame.y === y)) {
    x += CASCADE_OFFSET;
    y += CASCADE_OFFSET;
  }
  record.set('frame', { ...frame, x, y });
  return presentation.applyEdit(() =>
    insertEntry(slide.shapeCollection, slide.shapes, slide.shapes.length, record),
  );
}

export function duplicateShape(presentation: Presentation, slide: Slide, shape: Shape): string {
  return insertShape(presentation, slide, shape.record.clone(), shape.frame);
}

export function deleteShape(presentation: Presentation, slide: Slide, shape: Shape): void {
  presentation.applyEdit(() => slide.shapeCollection.delete(shape.id));
}

/** Index 0 is the back. */
export function reorderShape(
  presentation: Presentation,
  slide: Slide,
  shape: Shape,
  targetIndex: number,
): void {
  presentation.applyEdit(() => moveEntry(slide.shapes, shape, targetIndex));
}

export function setShapeFrame(presentation: Presentation, shape: Shape, frame: Frame): void {
  presentation.applyEdit(() => {
    shape.record.set('frame', frame);
    if (!shape.table) return;
    scaleTracks(shape.table.columns, shape.frame.width, frame.width);
    scaleTracks(shape.table.rows, shape.frame.height, frame.height);
  });
}

export function getTemplate({ design }: Presentation, slide: Slide, source: string): ShapeTemplate {
  const layout = design.layouts.find(({ id }) => id === slide.layoutId);
  const templates = design.templateSets[layout?.templateSetId ?? ''] ?? [];
  const template = templates.find(({ definition }) => definition.source === source);
  if (!template) throw new Error(`layoutId=${slide.layoutId} has no template for source=${source}`);
  return template;
}

function centerFrame(frame: Frame, area: Pick<Frame, 'width' | 'height'> & Partial<Frame>): Frame {
  const { x = 0, y = 0, width, height } = area;
  return { ...frame, x: x + (width - frame.width) / 2, y: y + (height - frame.height) / 2 };
}
