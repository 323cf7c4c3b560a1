import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Runs the parser on the page's thread: a WebView page without an origin cannot load a worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { BundledDataFactory } from './BundledDataFactory';
import { PageView } from './PageView';
import styles from './pdf.module.css';

const RESIZE_DEBOUNCE_MS = 150;

/** `data` is a binary string. */
type PdfSource = { url: string } | { data: string };

type PageListener = (position: { pageNumber: number; pageCount: number }) => void;

export function isPasswordError(error: unknown): boolean {
  return error instanceof Error && error.name === 'PasswordException';
}

/**
 * Appends the document's pages to `container` and resolves once the first one is drawn. Only pages
 * near the viewport are drawn, at the resolution of the current pinch zoom.
 */
export async function renderPdf(
  container: HTMLElement,
  source: PdfSource,
  onPageChange?: PageListener,
): Promise<void> {
  const pdf = await getDocument({
    ...source,
    BinaryDataFactory: BundledDataFactory,
    isEvalSupported: false,
    // Android has none of the standard PDF fonts.
    useSystemFonts: false,
  }).promise;
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const pageViews = Array.from(
    { length: pdf.numPages },
    (_, index) => new PageView(pdf, index + 1),
  );

  const pageList = document.createElement('div');
  pageList.className = styles.pages ?? '';
  pageList.style.setProperty('--default-aspect-ratio', `${width} / ${height}`);
  pageList.append(...pageViews.map((pageView) => pageView.element));
  container.append(pageList);

  const getPixelWidth = () =>
    Math.max(pageList.clientWidth, 1) * devicePixelRatio * (visualViewport?.scale ?? 1);
  await pageViews[0]?.render(getPixelWidth());
  renderNearbyPages(pageViews, getPixelWidth);

  onPageChange?.({ pageNumber: 1, pageCount: pdf.numPages });
  observePages(pageViews, '-25% 0px -75%', ({ pageNumber }, isIntersecting) => {
    if (isIntersecting) onPageChange?.({ pageNumber, pageCount: pdf.numPages });
  });
}

function renderNearbyPages(pageViews: PageView[], getPixelWidth: () => number): void {
  const nearbyViews = new Set<PageView>();
  observePages(pageViews, '100% 0px', (pageView, isIntersecting) => {
    if (isIntersecting) {
      nearbyViews.add(pageView);
      void pageView.render(getPixelWidth());
    } else {
      nearbyViews.delete(pageView);
      pageView.release();
    }
  });

  let resizeTimeout: number | undefined;
  visualViewport?.addEventListener('resize', () => {
    clearTimeout(resizeTimeout);
    resizeTimeout = window.setTimeout(() => {
      for (const pageView of nearbyViews) void pageView.render(getPixelWidth());
    }, RESIZE_DEBOUNCE_MS);
  });
}

function observePages(
  pageViews: PageView[],
  rootMargin: string,
  listener: (pageView: PageView, isIntersecting: boolean) => void,
): void {
  const viewsByElement = new Map<Element, PageView>(
    pageViews.map((pageView) => [pageView.element, pageView]),
  );
  const observer = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries) {
        const pageView = viewsByElement.get(target);
        if (pageView) listener(pageView, isIntersecting);
      }
    },
    { root: document, rootMargin },
  );
  for (const { element } of pageViews) observer.observe(element);
}
