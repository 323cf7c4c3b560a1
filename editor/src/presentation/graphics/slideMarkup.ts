/** Builds the slide XML that pptx-renderer draws. It matches elements by local name only. */
import { NO_FILL, type Appearance } from '../model/design';
import { ensureChild, parseXml, serializeXml } from './xml';

const FILL_SELECTOR = ':scope > :is(noFill, solidFill, gradFill, blipFill, pattFill, grpFill)';
const EMU_PER_POINT = 12700;

export function buildBackdropXml(backdropXml: string, background?: string): string {
  if (!background) return backdropXml;
  const slide = parseXml(backdropXml);
  setBackground(slide, background);
  return serializeXml(slide);
}

/** Returns a transparent slide that holds only the shape, with the colour map of its own slide. */
export function buildShapeXml(
  backdropXml: string,
  shapeXml: string,
  { fill, outlineColor, outlineWidth }: Partial<Appearance>,
): string {
  const shape = parseXml(shapeXml);
  const getOutline = () => ensureChild(ensureChild(shape, 'spPr'), 'ln');
  if (fill) setFill(ensureChild(shape, 'spPr'), fill);
  if (outlineColor) setFill(getOutline(), outlineColor);
  if (outlineWidth) getOutline().setAttribute('w', String(outlineWidth * EMU_PER_POINT));

  const slide = parseXml(backdropXml);
  slide.setAttribute('showMasterSp', '0');
  setBackground(slide, NO_FILL);
  ensureChild(ensureChild(slide, 'cSld'), 'spTree').append(shape);
  return serializeXml(slide);
}

function setBackground(slide: Element, color: string): void {
  const background = ensureChild(ensureChild(slide, 'cSld'), 'bg');
  background.replaceChildren();
  setFill(ensureChild(background, 'bgPr'), color);
}

function setFill(parent: Element, color: string): void {
  parent.querySelector(FILL_SELECTOR)?.remove();
  if (color === NO_FILL) ensureChild(parent, 'noFill');
  else ensureChild(ensureChild(parent, 'solidFill'), 'srgbClr').setAttribute('val', color.slice(1));
}
