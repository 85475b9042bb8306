import { captureScreen } from './captureScreen';
import { expect, test } from '../support/fixtures';

test('Export', async ({ app, page }) => {
  const exportFiles = await page.evaluateHandle(
    () => globalThis.devEnvironment.services.exportFiles
  );
  await app.selectDevOption('Pro');
  await app.generateDeck({
    topic: 'Cooler cities start with trees',
    style: 'Editorial',
    accent: 'Red',
  });

  await app.getButton('Export').click();
  await expect(app.getButton('Share again')).toBeVisible();
  await captureScreen(page, 'export-ready');

  await exportFiles.evaluate((service) => (service.saveToDevice = async () => true));
  await app.getButton('Share as PDF').click();
  await expect(app.getButton('Share as .pptx')).toBeVisible();
  await captureScreen(page, 'export-ready-android-pdf');

  await exportFiles.evaluate((service) => {
    service.writePptx = () => Promise.reject(new Error('No space left on device'));
  });
  await app.getButton('Share as .pptx').click();
  await captureScreen(page, 'export-failed');

  await exportFiles.evaluate((service) => (service.writePptx = () => new Promise(() => {})));
  await app.getButton('Retry').click();
  await captureScreen(page, 'export-preparing');
});
