import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, it, vi } from 'vitest';

import { readPageText } from './readPageText';

const PDF = `%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 200 100] /Contents 4 0 R
/Resources << /Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >> endobj
4 0 obj << /Length 39 >> stream
BT /F 12 Tf 10 50 Td (Pythagoras) Tj ET
endstream endobj
trailer << /Root 1 0 R >>`;

it('reads the text of a page where streams are not async iterable, as on iOS', async () => {
  vi.spyOn(ReadableStream.prototype, Symbol.asyncIterator).mockReturnValue(undefined);
  const pdf = await getDocument({ data: PDF, verbosity: 0 }).promise;

  expect(await readPageText(await pdf.getPage(1))).toBe('Pythagoras');
});
