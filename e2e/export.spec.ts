import { readPptx } from '@/export/testing/readPptx';

import { expect, test } from './support/fixtures';

test('acceptance 10: a Pro user exports a .pptx with 6 slides', async ({ app }) => {
  await app.selectDevOption('Pro');
  await app.generateDeck({ topic: 'R&D plan 2027/28', length: 'Short' });

  const { fileName, bytes } = await app.exportPptx();

  const presentation = readPptx(bytes);
  expect(fileName).toBe('R&D plan 2027-28.pptx');
  expect(presentation.slides).toHaveLength(6);
  expect(presentation.slides[0].title).toBe('R&D plan 2027/28');
});

test('a double tap on Export shares one file', async ({ app, page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await app.selectDevOption('Pro');
  await app.generateDeck({ length: 'Short' });

  await app.getButton('Export').dblclick();

  await expect(app.getVisibleText('Your .pptx is ready')).toBeVisible();
  await app.getButton('Close').click();
  await expect(app.getButton('Present')).toBeVisible();
  expect(downloads).toHaveLength(1);
});

test('Share as PDF prints one 16:9 page a slide, with the text as text', async ({
  app,
  page,
  context,
}) => {
  await app.selectDevOption('Pro');
  await app.generateDeck({ topic: '<b>R&D</b>', length: 'Short' });
  await app.getButton('Export').click();

  await app.getButton('Share as PDF').click();

  const printPage = await context.newPage();
  await printPage.goto(await page.locator('#print-frame').getAttribute('src'));
  await expect(printPage.getByText('<b>R&D</b>').first()).toBeVisible();
  const pdfSource = (await printPage.pdf({ preferCSSPageSize: true })).toString('latin1');
  expect(pdfSource.match(/\/MediaBox \[.*?\]/g)).toEqual(Array(6).fill('/MediaBox [0 0 960 540]'));
});
