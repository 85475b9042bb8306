import { captureScreen } from './captureScreen';
import { expect, test } from '../support/fixtures';

const LONG_TOPIC =
  'How our regional logistics team cut delivery times across northern Spain and Portugal while ' +
  'moving the whole fleet to electric vans, and what the rest of the company can learn from it this year';

test('Home', async ({ app, page, context }) => {
  await captureScreen(page, 'home-empty');
  await app.getTopicField().fill('   ');
  await captureScreen(page, 'home-invalid-topic');
  await app.getTopicField().fill(LONG_TOPIC);
  await captureScreen(page, 'home-long-topic');
  await app.getTopicField().fill('Quarterly sales review');
  await captureScreen(page, 'home-topic');
  await app.getRadio('Editorial').click();
  await context.setOffline(true);
  await captureScreen(page, 'home-offline');
});

test('Home pickers', async ({ app, page }) => {
  await app.getButton('Custom colour').click();
  await captureScreen(page, 'home-custom-colour');
  await page.getByRole('textbox', { name: 'Hex colour' }).fill('orange');
  await app.getButton('Apply').click();
  await captureScreen(page, 'home-custom-colour-invalid');
  await app.getButton('Cancel').click();
  await app.getButton('Language, English').click();
  await captureScreen(page, 'home-languages');
  await page.getByRole('searchbox').fill('Klingon');
  await captureScreen(page, 'home-languages-no-results');
});

test('Generating', async ({ app, page }) => {
  await app.selectDevOption('Hang');
  await app.startGeneration({ style: 'Vibrant', accent: 'Violet' });
  await captureScreen(page, 'generating-outline');
  await page.context().setOffline(true);
  await captureScreen(page, 'generating-offline');
});

for (const [name, devOption] of Object.entries({
  'invalid-response': 'Invalid JSON',
  'daily-limit': 'Daily limit (429)',
  'server-error': 'Server error (500)',
  'connection-lost': 'Truncated stream',
  'topic-refused': 'Topic refused',
})) {
  test(`Generating: ${name}`, async ({ app, page }) => {
    await app.selectDevOption(devOption);
    await app.startGeneration();
    await expect(app.getButton('Retry')).toBeVisible();
    await captureScreen(page, `generating-${name}`);
  });
}

test('Generating: timeout', async ({ app, page, generateRequests }) => {
  await page.clock.install();
  await app.selectDevOption('Hang');
  await app.startGeneration();
  await expect.poll(() => generateRequests.length).toBe(1);
  await page.clock.fastForward(60_000);
  await captureScreen(page, 'generating-timeout');
});

test('Generating: four of ten slides', async ({ app, page }) => {
  // Delivers the outline and the first four slides, and keeps the stream open.
  await page.addInitScript(() => {
    const originalFetch = globalThis.fetch;
    globalThis.fetch = async (request) => {
      const response = await originalFetch(request);
      const events = (await response.text())
        .split(/(?<=\n\n)/)
        .filter((event) => /"position": ?[0-3]\b/.test(event));
      const body = new ReadableStream({
        start: (controller) => controller.enqueue(new TextEncoder().encode(events.join(''))),
      });
      return new Response(body, response);
    };
  });
  await app.launchApp();
  await app.startGeneration({ style: 'Vibrant', accent: 'Violet' });
  await expect(app.getVisibleText('4 of 10 slides')).toBeVisible();
  await captureScreen(page, 'generating-slides');
});

test('Recovery', async ({ app, page }) => {
  await app.queryRows('PRAGMA user_version = 999');
  await page.reload();
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'recovery');
});
