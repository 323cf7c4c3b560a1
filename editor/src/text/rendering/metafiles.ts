/** Browsers draw no EMF or WMF, the formats of clip art, letterheads and older equations. */

const EMF_SIGNATURE = 0x464d4520;
/** Byte offsets in the EMF header. */
const OFFSETS = { bounds: 8, frame: 24, signature: 40, pixels: 72, millimetres: 80, end: 88 };
const FRAME_UNITS_PER_MILLIMETRE = 100;

/** Word shows an EMF's frame, whereas the converter shows only the bounds of what is drawn in it. */
export function extendBoundsToFrame(content: ArrayBuffer): void {
  const header = new DataView(content);
  const readInteger = (offset: number) => header.getInt32(offset, true);
  if (content.byteLength < OFFSETS.end || readInteger(OFFSETS.signature) !== EMF_SIGNATURE) return;
  // A rectangle is left, top, right and bottom, and a size is width and height.
  for (const sideOffset of [0, 4, 8, 12]) {
    const axisOffset = sideOffset % 8;
    const pixelsPerMillimetre =
      readInteger(OFFSETS.pixels + axisOffset) / readInteger(OFFSETS.millimetres + axisOffset);
    const millimetres = readInteger(OFFSETS.frame + sideOffset) / FRAME_UNITS_PER_MILLIMETRE;
    const pixels = Math.round(millimetres * pixelsPerMillimetre);
    if (Number.isFinite(pixels)) header.setInt32(OFFSETS.bounds + sideOffset, pixels, true);
  }
}

export async function convertMetafileToDataUrl(url: string): Promise<string> {
  const { convertMetafileToSvg } = await import('emf-converter');
  const content = await (await fetch(url)).arrayBuffer();
  extendBoundsToFrame(content);
  const svg = await convertMetafileToSvg(new Uint8Array(content));
  return `data:image/svg+xml,${encodeURIComponent(svg ?? '')}`;
}
