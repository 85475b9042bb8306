import { readFileSync } from 'node:fs';

import { readPptx } from '@/export/testing/readPptx';

import { expect, test } from './support/fixtures';

/** Presses `buttonName`, and returns the file that the share sheet's stand-in downloads. */
async function downloadPptx(app, buttonName) {
  const downloadEvent = app.page.waitForEvent('download');
  await app.getButton(buttonName).click();
  const download = await downloadEvent;
  return {
    fileName: download.suggestedFilename(),
    ...readPptx(readFileSync(await download.path())),
  };
}

test('acceptance 10: a Pro user exports a .pptx with 6 slides', async ({ app }) => {
  await app.selectDevOption('Pro');
  await app.generateDeck({ topic: 'R&D plan 2027/28', length: 'Short' });

  const presentation = await downloadPptx(app, 'Export');

  expect(presentation.fileName).toBe('R&D plan 2027-28.pptx');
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
