import { buildTitledDocument } from '@/testing/deckDocuments';

import { expect, test } from './support/fixtures';
import { getDeckRows, openMyDecks, swipeHorizontally } from './support/myDecks';

function getCurrentSlide(page) {
  return page.getByRole('slider', { name: 'Current slide' });
}

/** Also rotates the window, as the orientation lock does on a phone. */
async function toggleFullScreen(app) {
  const { width, height } = app.page.viewportSize();
  await app.getButton(/^(Exit full|Full) screen$/).click();
  await app.page.setViewportSize({ width: height, height: width });
}

test.beforeEach(async ({ app, page }) => {
  await openMyDecks(app, [buildTitledDocument('Pitch', { slideCount: 4 })]);
  await getDeckRows(page).click();
  await app.getButton('Present').click();
  await app.getButton('Next').click();
});

test('presenter view shows the slide, its notes and the next slide', async ({ app, page }) => {
  await expect(getCurrentSlide(page)).toContainText('Heading 2');
  await expect(app.getVisibleText('Notes 2')).toBeVisible();
  await expect(app.getVisibleText('Next · 3 of 4')).toBeVisible();
});

test("presenter view starts at the editor's current slide", async ({ app, page }) => {
  await app.getButton('End presentation').click();

  await app.getButton('Present').click();

  await expect(page.getByRole('progressbar', { name: 'Slide 2 of 4' })).toBeVisible();
});

test('presenter timer pauses and resets', async ({ app, page }) => {
  await expect(page.getByRole('timer')).not.toHaveText('00:00');

  await app.getButton('Pause timer').click();
  await app.getButton('Reset timer').click();

  await expect(page.getByRole('timer')).toHaveAccessibleName('Paused at 00:00');
});

test('presenter full screen shows the slide alone', async ({ app, page }) => {
  await toggleFullScreen(app);

  await expect(getCurrentSlide(page).locator('> div')).toHaveCSS('height', '390px');
  await expect(app.getVisibleText('Notes 2')).toBeHidden();
  await expect(page.getByRole('timer')).toBeHidden();
});

for (const [gestureName, performGesture, expectedHeading] of [
  ['a tap on the right', (slide) => slide.click({ position: { x: 600, y: 200 } }), 'Heading 3'],
  ['a tap on the left', (slide) => slide.click({ position: { x: 100, y: 200 } }), 'Pitch'],
  ['a swipe to the left', (slide) => swipeHorizontally(slide, -150), 'Heading 3'],
  ['a swipe to the right', (slide) => swipeHorizontally(slide, 150), 'Pitch'],
]) {
  test(`presenter full screen moves one slide on ${gestureName}`, async ({ app, page }) => {
    await toggleFullScreen(app);

    await performGesture(getCurrentSlide(page));

    await expect(getCurrentSlide(page)).toHaveText(new RegExp(`^${expectedHeading}`));
  });
}

test('presenter view returns the editor to the slide last shown', async ({ app, page }) => {
  await toggleFullScreen(app);
  await getCurrentSlide(page).click();
  await expect(getCurrentSlide(page)).toContainText('Heading 3');

  await toggleFullScreen(app);
  await app.getButton('End presentation').click();

  await expect(app.getVisibleText(/Slide 3 of 4/)).toBeVisible();
});
