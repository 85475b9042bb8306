import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const PHONES = [
  { viewport: { width: 360, height: 640 }, safeAreaInsets: { top: 24, bottom: 16 } },
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 430, height: 932 }, safeAreaInsets: { top: 59, bottom: 34 } },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  projects: PHONES.map((phone) => ({
    name: `${phone.viewport.width}x${phone.viewport.height}`,
    use: { ...phone, deviceScaleFactor: 2 },
  })),
});
