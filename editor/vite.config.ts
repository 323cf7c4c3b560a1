import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import react from '@vitejs/plugin-react';
import { compression } from 'vite-plugin-compression2';
import { defineConfig } from 'vitest/config';

import { provideDesignTokens } from './plugins/designTokens.ts';

const sourceDirectory = path.join(import.meta.dirname, 'src');

// Each src/<page>/main.ts(x) is the entry of a page. The server finds its files in the manifest.
const entryPaths = readdirSync(sourceDirectory)
  .flatMap((page) => ['main.ts', 'main.tsx'].map((name) => path.join(sourceDirectory, page, name)))
  .filter((entryPath) => existsSync(entryPath));

export default defineConfig({
  base: '/static/',
  plugins: [
    react(),
    provideDesignTokens(),
    compression({ algorithms: ['gzip'], include: /\.(m?js|css|wasm)$/ }),
  ],
  resolve: { alias: { '@app': path.join(import.meta.dirname, '../src'), '@': sourceDirectory } },
  worker: { format: 'es' },
  build: {
    manifest: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { input: entryPaths },
  },
  test: { testTimeout: 60_000 },
});
