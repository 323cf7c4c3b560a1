/** pptx-renderer cannot draw Windows metafiles, so it is told that they are SVG files. */
export const METAFILE_NAME = /\.(emf|wmf)\b/;

/** Returns undefined if the request fails or a metafile cannot be converted. */
export async function loadImage(url: string, fileName: string): Promise<Uint8Array | undefined> {
  try {
    const response = await fetch(url);
    if (!response.ok) return undefined;
    const content = new Uint8Array(await response.arrayBuffer());
    return METAFILE_NAME.test(fileName) ? await convertMetafile(content) : content;
  } catch {
    return undefined;
  }
}

async function convertMetafile(content: Uint8Array): Promise<Uint8Array | undefined> {
  const { convertMetafileToSvg } = await import('emf-converter');
  const svg = await convertMetafileToSvg(content);
  return svg ? new TextEncoder().encode(svg) : undefined;
}
