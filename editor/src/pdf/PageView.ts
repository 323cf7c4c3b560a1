import {
  RenderingCancelledException,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import styles from './pdf.module.css';
import { readPageText } from './readPageText';

/** Keeps the few rendered pages within the canvas memory that iOS grants a WebView. */
const MAX_CANVAS_PIXEL_COUNT = 8_000_000;

/** One page's element. It holds a canvas only between `render` and `release`. */
export class PageView {
  readonly element = document.createElement('section');
  private current?: { pixelWidth: number; controller: AbortController; result: Promise<void> };
  private page?: PDFPageProxy;

  constructor(
    private readonly pdf: PDFDocumentProxy,
    readonly pageNumber: number,
  ) {
    this.element.className = styles.page ?? '';
    this.element.ariaLabel = `${pageNumber} / ${pdf.numPages}`;
  }

  render(pixelWidth: number): Promise<void> {
    if (this.current?.pixelWidth !== pixelWidth) {
      this.current?.controller.abort();
      const controller = new AbortController();
      this.current = {
        pixelWidth,
        controller,
        result: this.drawPage(pixelWidth, controller.signal),
      };
    }
    return this.current.result;
  }

  release(): void {
    this.current?.controller.abort();
    this.current = undefined;
    this.element.replaceChildren();
    this.page?.cleanup();
  }

  private async drawPage(pixelWidth: number, signal: AbortSignal): Promise<void> {
    const page = (this.page ??= await this.pdf.getPage(this.pageNumber));
    if (signal.aborted) return;

    const { width, height } = page.getViewport({ scale: 1 });
    const maxScale = Math.sqrt(MAX_CANVAS_PIXEL_COUNT / (width * height));
    const viewport = page.getViewport({ scale: Math.min(pixelWidth / width, maxScale) });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;

    const task = page.render({ canvas, viewport });
    signal.addEventListener('abort', () => task.cancel());
    try {
      await task.promise;
    } catch (error) {
      if (error instanceof RenderingCancelledException) return;
      throw error;
    }
    this.element.style.aspectRatio = `${width} / ${height}`;
    this.element.replaceChildren(canvas);

    // Screen readers read a canvas's fallback content.
    canvas.textContent = await readPageText(page);
  }
}
