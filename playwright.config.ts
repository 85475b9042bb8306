import { tmpdir } from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_PORT, APP_PORT } from './e2e/support/ports';
import { chromiumLaunchOptions } from './scripts/chromium';

const databasePath = path.join(tmpdir(), `deckbeam-e2e-${API_PORT}.db`);

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join(__dirname, 'build/playwright'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    launchOptions: chromiumLaunchOptions,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: 'npm run dev:server',
      cwd: __dirname,
      port: API_PORT,
      timeout: 120_000,
      env: {
        DECKBEAM_DEV_HOST: '127.0.0.1',
        DECKBEAM_DEV_PORT: String(API_PORT),
        DECKBEAM_DEV_LATENCY_SCALE: '0.1',
        DECKBEAM_DATABASE_URL: `sqlite:///${databasePath}`,
        DECKBEAM_MODEL_BASE_URL: '',
        // Every test is a new install behind the same address.
        DECKBEAM_ADDRESS_ATTEMPT_LIMIT: '1000000',
        DECKBEAM_FREE_TIER_ATTEMPT_LIMIT: '1000000',
      },
    },
    {
      command: `expo export --platform web --output-dir dist dev && expo serve --port ${APP_PORT} dev/dist`,
      cwd: __dirname,
      port: APP_PORT,
      timeout: 600_000,
      // To skip the build while writing tests, run `expo start dev --port <APP_PORT>` first.
      reuseExistingServer: !process.env.CI,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
});
