import type { Page } from '@playwright/test';

const TRIANGLE_SVG = `
  <svg viewBox="0 0 400 300" style="display: block; background: #24443a" fill="none" stroke="white">
    <path d="M90 235h230L90 65zM90 210h25v25" stroke-width="4" stroke-linejoin="round" />
    <text x="205" y="110" fill="white" stroke="none" font-size="26">a² + b² = c²</text>
  </svg>`;

/** Prints a worksheet with one page per heading. `page` must be blank. */
export async function createPdf(page: Page, ...headings: string[]): Promise<Buffer> {
  const sections = headings.map(
    (heading) => `
      <section style="break-after: page; padding: 60px; font: 22px sans-serif">
        <h1>${heading}</h1>
        <p>Berechne die fehlende Seite. Runde auf eine Nachkommastelle.</p>
        ${TRIANGLE_SVG}
      </section>`,
  );
  await page.setContent(sections.join(''));
  return page.pdf({ format: 'A4', printBackground: true });
}

/** Grows a PDF to exactly `sizeBytes` with a comment before its `startxref` keyword. */
export function padPdf(pdf: Buffer, sizeBytes: number): Buffer {
  const offset = pdf.lastIndexOf('startxref');
  const comment = Buffer.from('\n'.padStart(sizeBytes - pdf.length, '%'));
  return Buffer.concat([pdf.subarray(0, offset), comment, pdf.subarray(offset)]);
}

/** Draws a blackboard as a JPEG. `page` must be blank. */
export async function createImage(page: Page): Promise<Buffer> {
  await page.setContent(TRIANGLE_SVG);
  return page.locator('svg').screenshot({ type: 'jpeg' });
}
