/** Redraws the app icons and the splash image from the logo: `npx tsx assets/renderIcons.ts`. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { logoPaths } from '../src/components/content/logoPaths';
import { colorSchemes } from '../src/infrastructure/theme/tokens';

const { primary, accent, onPrimary } = colorSchemes.light;

const IMAGES = [
  { fileName: 'icon.png', margin: 16, background: primary },
  // Android masks the outer third of an adaptive icon and of the splash image.
  { fileName: 'logo.png', margin: 36, background: 'transparent' },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const { fileName, margin, background } of IMAGES) {
    const size = 100 + 2 * margin;
    await page.setContent(`
      <body style="margin: 0; background: ${background}">
        <svg viewBox="${-margin} ${-margin} ${size} ${size}" style="display: block">
          <path d="${logoPaths.bag}" fill="${accent}" />
          <path d="${logoPaths.buckles}" fill="${onPrimary}" />
        </svg>
      </body>`);
    await page.screenshot({ path: path.join(__dirname, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
