import { buildNumberedDocuments, buildTitledDocument } from '@/testing/deckDocuments';

import { expect, test } from './support/fixtures';
import {
  confirmDeletion,
  deleteThumbnailFiles,
  getDeckRow,
  getDeckRows,
  getSearchField,
  listThumbnailFiles,
  openMyDecks,
  selectMenuItem,
  swipeHorizontally,
} from './support/myDecks';

async function restartOnMyDecks(app) {
  await app.launchApp();
  await app.openTab('My Decks');
}

async function cacheThumbnail(app) {
  await openMyDecks(app, [buildTitledDocument('Seed round pitch')]);
  await expect.poll(() => listThumbnailFiles(app.page)).toHaveLength(1);
}

test('acceptance 2: a fresh install shows the empty state', async ({ app }) => {
  await app.openTab('My Decks');

  await expect(app.getVisibleText('No decks yet — type a topic on Home.')).toBeVisible();
});

test('search ignores case and accents', async ({ app, page }) => {
  await openMyDecks(app, [
    buildTitledDocument('La historia del Café'),
    buildTitledDocument('Pitch'),
  ]);

  await getSearchField(page).fill('cafe');

  await expect(getDeckRows(page)).toHaveText([/La historia del Café/]);
});

test('the query and the scroll position survive a visit to the editor', async ({ app, page }) => {
  await openMyDecks(app, buildNumberedDocuments(45));
  await getSearchField(page).fill('deck');
  await getDeckRow(page, 'Deck 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getDeckRow(page, 'Deck 45')).toBeInViewport({ timeout: 300 });
  }).toPass();

  await getDeckRow(page, 'Deck 45').click();
  await app.getButton('Back').click();

  await expect(getDeckRow(page, 'Deck 45')).toBeInViewport();
  await expect(getSearchField(page)).toHaveValue('deck');
});

test('a long press renames a deck', async ({ app, page }) => {
  await openMyDecks(app, buildNumberedDocuments(2));

  await getDeckRow(page, 'Deck 2').hover();
  await page.mouse.down();
  await expect(app.getButton('Rename')).toBeInViewport();
  await page.mouse.up();
  await app.getButton('Rename').click();
  await page.getByRole('textbox', { name: 'Deck title' }).fill('  Seed round ');
  await app.getButton('Save').click();

  await expect(getDeckRows(page)).toHaveText([/Seed round/, /Deck 1/]);
});

test('a duplicate opens after its original is deleted', async ({ app, page }) => {
  await openMyDecks(app, [buildTitledDocument('Pitch', { slideCount: 6 })]);

  await selectMenuItem(app, 'Pitch', 'Duplicate');
  await selectMenuItem(app, 'Pitch', 'Delete');
  await confirmDeletion(page);
  await expect(getDeckRows(page)).toHaveCount(1);
  await getDeckRow(page, 'Pitch (copy)').click();

  await expect(app.getVisibleText(/Slide 1 of 6/)).toBeVisible();
});

test('a swipe deletes a deck after confirmation', async ({ app, page }) => {
  await openMyDecks(app, buildNumberedDocuments(3));

  await swipeHorizontally(getDeckRow(page, 'Deck 2'), -120);
  await app.getButton('Delete Deck 2').click();
  await confirmDeletion(page);

  await expect(getDeckRows(page)).toHaveText([/Deck 1/, /Deck 3/]);
});

test('a swipe closes the previously swiped row', async ({ app, page }) => {
  await openMyDecks(app, buildNumberedDocuments(2));
  await swipeHorizontally(getDeckRow(page, 'Deck 1'), -120);
  await expect(app.getButton('Delete Deck 1')).toBeVisible();

  await swipeHorizontally(getDeckRow(page, 'Deck 2'), -120);

  await expect(app.getButton('Delete Deck 1')).toBeHidden();
});

test('Retry completes a failed deck', async ({ app, page }) => {
  await page.route('**/generate', (route) => route.abort());
  await app.startGeneration({ topic: 'How volcanoes work', length: 'Short' });
  await app.getButton('Back').click();
  await page.unroute('**/generate');
  await app.openTab('My Decks');

  await app.getButton('Retry How volcanoes work').click();
  await expect(app.getButton('Present')).toBeVisible();
  await app.getButton('Back').click();

  await expect(getDeckRows(page)).toHaveText([/6 slides/]);
});

test('a captured thumbnail is shown after a restart', async ({ app, page }) => {
  await cacheThumbnail(app);

  await restartOnMyDecks(app);

  await expect(getDeckRows(page).locator('img')).toHaveJSProperty('naturalWidth', 136);
});

test('a purged thumbnail is drawn and captured again', async ({ app, page }) => {
  await cacheThumbnail(app);

  await deleteThumbnailFiles(page);
  await restartOnMyDecks(app);

  await expect(page.getByTestId('live-thumbnail')).toHaveText('Seed round pitch');
  await expect.poll(() => listThumbnailFiles(page)).toHaveLength(1);
});

test('an edit of the first slide replaces its cached thumbnail', async ({ app, page }) => {
  await cacheThumbnail(app);
  await restartOnMyDecks(app);

  await getDeckRows(page).click();
  await app.getButton('Edit heading: Seed round pitch').click();
  await page.getByRole('textbox', { name: 'Heading', exact: true }).fill('Series A');
  await app.getButton('Done').click();
  await app.getButton('Back').click();

  await expect(page.getByTestId('live-thumbnail')).toHaveText('Series A');
});
