/** The standard fonts, and the JPEG 2000 and JBIG2 decoders that scanned pages need. */
const assetUrls = import.meta.glob<string>(
  [
    '../../../node_modules/pdfjs-dist/standard_fonts/*.{pfb,ttf}',
    '../../../node_modules/pdfjs-dist/wasm/{jbig2,openjpeg}.wasm',
  ],
  { query: '?url', import: 'default', eager: true, exhaustive: true },
);

/** Gives PDF.js its data files from the bundle, which has no directory for it to fetch from. */
export class BundledDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const url = Object.entries(assetUrls).find(([path]) => path.endsWith(`/${filename}`))?.[1];
    if (!url) throw new Error(`PDF.js data file is not bundled: filename=${filename}`);
    const response = await fetch(url);
    return new Uint8Array(await response.arrayBuffer());
  }
}
