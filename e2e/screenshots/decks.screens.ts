import { buildFailedDocument, buildTitledDocument } from '@/testing/deckDocuments';

import { captureScreen } from './captureScreen';
import { injectReadFault } from '../support/databaseFaults';
import { expect, test } from '../support/fixtures';
import {
  getDeckRow,
  getSearchField,
  listThumbnailFiles,
  openMyDecks,
  swipeHorizontally,
} from '../support/myDecks';

const LONG_TITLE =
  'How our regional logistics team cut delivery times across northern Spain and Portugal 2027';
const ARABIC_TITLE = 'دورة الماء (H2O) في 3 خطوات: من البحر إلى السحاب ثم إلى الأنهار.';

function subtractHours(hourCount) {
  return new Date(Date.now() - hourCount * 3_600_000).toISOString();
}

function buildLibrary() {
  return [
    ['Cooler cities start with trees', 'vibrant', '#7C3AED', 10, 0.04],
    ['Quarterly sales review', 'minimal', '#2563EB', 6, 24],
    ['Seed round pitch', 'bold', '#FACC15', 15, 96],
    ['La historia del café', 'editorial', '#BE123C', 10, 264],
    ['How volcanoes work', 'bold', '#047857', 6, 648],
  ].map(([title, style, accentHex, slideCount, hourCount]) =>
    buildTitledDocument(title, {
      style,
      accentHex,
      slideCount,
      updatedAt: subtractHours(hourCount),
    })
  );
}

test('My Decks: empty', async ({ app, page }) => {
  await app.openTab('My Decks');
  await captureScreen(page, 'decks-empty');
});

for (const [name, fault] of Object.entries({ loading: 'hang', 'load-error': 'error' })) {
  test(`My Decks: ${name}`, async ({ app, page }) => {
    await injectReadFault(page, fault);
    await app.openTab('My Decks');
    await captureScreen(page, `decks-${name}`);
  });
}

test('My Decks: list and search', async ({ app, page }) => {
  await openMyDecks(app, buildLibrary());
  await captureScreen(page, 'decks-list');
  await expect
    .poll(async () => (await listThumbnailFiles(page)).length, { timeout: 60_000 })
    .toBeGreaterThan(3);
  await swipeHorizontally(getDeckRow(page, 'Seed round pitch'), -120);
  await captureScreen(page, 'decks-swiped');
  await app.launchApp();
  await app.openTab('My Decks');
  await captureScreen(page, 'decks-cached-thumbnails');
  await getSearchField(page).fill('cafe');
  await captureScreen(page, 'decks-search');
  await getSearchField(page).fill('Budget 2028');
  await captureScreen(page, 'decks-no-results');
});

test('My Decks: unusual decks and dialogs', async ({ app, page }) => {
  await openMyDecks(app, [
    buildFailedDocument('The future of remote work', { updatedAt: subtractHours(0) }),
    buildTitledDocument(ARABIC_TITLE, {
      language: 'ar',
      style: 'vibrant',
      updatedAt: subtractHours(3),
    }),
    buildTitledDocument(LONG_TITLE, { slideCount: 200, updatedAt: subtractHours(9000) }),
    buildTitledDocument('火山のしくみ', { language: 'ja', style: 'editorial', slideCount: 1 }),
  ]);
  await captureScreen(page, 'decks-unusual');
  await getDeckRow(page, 'The future of remote work').click();
  await captureScreen(page, 'decks-menu-failed');
  await app.getButton('Close').click();
  await swipeHorizontally(getDeckRow(page, ARABIC_TITLE), -120);
  await app.getButton(`Delete ${ARABIC_TITLE}`).click();
  await captureScreen(page, 'decks-delete');
  await app.getButton('Cancel').click();
  await app.getButton(`Options for ${LONG_TITLE}`).click();
  await captureScreen(page, 'decks-menu');
  await app.getButton('Rename').click();
  await captureScreen(page, 'decks-rename');
  await page.getByRole('textbox', { name: 'Deck title' }).fill(`${LONG_TITLE} and 2028`);
  await captureScreen(page, 'decks-rename-too-long');
  await page.getByRole('textbox', { name: 'Deck title' }).fill('');
  await captureScreen(page, 'decks-rename-empty');
});
