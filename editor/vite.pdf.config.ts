import { defineConfig } from 'vite';
import { viteSingleFile } from 'vite-plugin-singlefile';

/** Builds the PDF viewer as one HTML file that ships inside the app, so previews work offline. */
export default defineConfig({
  root: 'src/pdf',
  plugins: [viteSingleFile()],
  logLevel: 'warn',
  build: {
    outDir: '../../../assets/generated',
    emptyOutDir: false,
    rolldownOptions: { input: 'src/pdf/pdfViewer.html' },
  },
});
