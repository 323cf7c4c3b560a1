/** Styles of the server-rendered link page, and its only behaviour: the PDF preview. */
import '@/styles/base';

import './icons.css';
import './page.css';

function showMissingPreview(): void {
  document.querySelector('.preview')?.remove();
  document.querySelector('#no-preview')?.removeAttribute('hidden');
}

async function showPdf(container: HTMLElement, url: string): Promise<void> {
  const { renderPdf } = await import('@/pdf/renderPdf');
  const loadingNotice = container.firstElementChild;
  await renderPdf(container, { url });
  loadingNotice?.remove();
  container.removeAttribute('aria-busy');
}

const pdfContainer = document.querySelector<HTMLElement>('[data-pdf-url]');
if (pdfContainer?.dataset.pdfUrl) {
  showPdf(pdfContainer, pdfContainer.dataset.pdfUrl).catch(showMissingPreview);
}
document.querySelector<HTMLImageElement>('.preview img')?.decode().catch(showMissingPreview);
