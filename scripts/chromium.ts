import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Uses CHROMIUM_PATH, else `chromium` on PATH, else the browser that Playwright installed. */
export const chromiumLaunchOptions: LaunchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true }) ?? undefined,
};
