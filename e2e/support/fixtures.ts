import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './appDriver';

export const test = baseTest.extend({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  /** A fresh install on Home. The test fails if the page throws an uncaught error. */
  async app({ page, safeAreaInsets }, provideFixture) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

    const app = new AppDriver(page);
    await app.launchApp();
    await provideFixture(app);

    expect(pageErrors).toEqual([]);
  },

  /** The POST /generate requests that the page has sent so far. */
  async generateRequests({ page }, provideFixture) {
    const requests = [];
    page.on('request', (request) => {
      if (request.method() === 'POST' && request.url().endsWith('/generate'))
        requests.push(request);
    });
    await provideFixture(requests);
  },
});

export { expect };
