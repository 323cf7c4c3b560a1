import { parseXml, serializeXml } from './xml';

/** Most XML needs no correction, and is not parsed. */
const AFFECTED_MARKUP = /innerShdw|grpSp>/;

/** Corrects the XML of shapes for the ways in which pptx-renderer differs from PowerPoint. */
export function prepareDrawing(xml: string): string {
  if (!AFFECTED_MARKUP.test(xml)) return xml;
  const root = parseXml(xml);
  // pptx-renderer paints an inner shadow over the whole shape.
  for (const shadow of root.querySelectorAll('innerShdw')) shadow.remove();
  root.ownerDocument.querySelectorAll('grpSp').forEach(reverseMirroredRotations);
  return serializeXml(root);
}

/** pptx-renderer mirrors the members of a flipped group without reversing their rotation. */
function reverseMirroredRotations(group: Element): void {
  const [groupTransform, ...memberTransforms] = group.querySelectorAll('xfrm');
  const isSet = (name: string) => ['1', 'true'].includes(groupTransform?.getAttribute(name) ?? '');
  if (isSet('flipH') === isSet('flipV')) return;
  for (const transform of memberTransforms) {
    transform.setAttribute('rot', String(-Number(transform.getAttribute('rot'))));
  }
}
