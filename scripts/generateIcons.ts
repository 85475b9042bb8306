import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { colors } from '@/theme/colors';

import { chromiumLaunchOptions } from './chromium';

const ICON_BACKGROUND = `radial-gradient(circle at top, ${colors.backgroundGlow}, ${colors.background})`;

const ICONS = [
  { fileName: 'icon.png', size: 1024, logoScale: 1, background: ICON_BACKGROUND },
  // Android masks an adaptive icon to its central 61%.
  { fileName: 'adaptive-icon.png', size: 1024, logoScale: 0.66, background: 'none' },
  { fileName: 'notification-icon.png', size: 96, logoScale: 1.4, background: 'none' },
];

/** Renders assets/logo.svg to the PNG files that app.json names. */
async function generateIcons(): Promise<void> {
  const logoSvg = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(chromiumLaunchOptions);

  for (const { fileName, size, logoScale, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0; overflow: hidden; background: ${background}">
      <div style="display: grid; scale: ${logoScale}">${logoSvg}</div></body>`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: background === 'none' });
  }
  await browser.close();
}

void generateIcons();
