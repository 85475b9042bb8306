import { expect } from '@playwright/test';

export function getSearchField(page) {
  return page.getByRole('searchbox', { name: 'Search by title' });
}

export function getDeckRows(page) {
  return page.getByRole('button', { name: /, (\d+ slides?|Failed), / });
}

export function getDeckRow(page, title) {
  return getDeckRows(page).and(page.locator(`[aria-label^=${JSON.stringify(`${title}, `)}]`));
}

export async function openMyDecks(app, documents) {
  await app.insertDocuments(documents);
  await app.openTab('My Decks');
  await expect(getDeckRows(app.page).first()).toBeVisible();
}

export async function selectMenuItem(app, title, label) {
  await app.getButton(`Options for ${title}`).click();
  await app.getButton(label).click();
  await expect(app.page.getByRole('dialog', { name: title })).toBeHidden();
}

export function confirmDeletion(page) {
  const dialog = page.getByRole('dialog', { name: 'Delete this deck?' });
  return dialog.getByRole('button', { name: 'Delete' }).click();
}

/** Drags from the centre of `locator`. A negative `distance` moves to the left. */
export async function swipeHorizontally(locator, distance) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
  await mouse.up();
}

export function listThumbnailFiles(page) {
  return page.evaluate(() => globalThis.devEnvironment.services.thumbnailFiles.listFileNames());
}

export function deleteThumbnailFiles(page) {
  return page.evaluate(async () => {
    const { thumbnailFiles } = globalThis.devEnvironment.services;
    await Promise.all((await thumbnailFiles.listFileNames()).map(thumbnailFiles.deleteFile));
  });
}
