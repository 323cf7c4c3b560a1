/** The messages between the app and the PDF viewer page, which is built from `editor/src/pdf`. */

export type PdfViewerCommand = { type: 'append'; base64: string } | { type: 'show' };

export type PdfViewerEvent =
  | { type: 'ready' }
  | { type: 'page'; pageNumber: number; pageCount: number }
  | { type: 'failed'; reason: 'password' | 'damaged' };
