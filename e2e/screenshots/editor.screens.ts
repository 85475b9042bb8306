import { captureScreen } from './captureScreen';
import { injectReadFault } from '../support/databaseFaults';
import { SLIDES, test } from '../support/editorDriver';
import { getDeckRows } from '../support/myDecks';
import { createCircleJpeg } from '../support/testImages';

test.describe(() => {
  test.use({ deckOptions: { style: 'Bold', accent: 'Orange' } });

  test('Editor', async ({ app, editor, page }) => {
    await editor.selectSlide(SLIDES.bullets);
    await captureScreen(page, 'editor');
    await app.getButton('Reorder').click();
    await captureScreen(page, 'editor-reorder');
    await app.getButton('Done').click();
    await editor.selectSlide(SLIDES.statistic);
    await captureScreen(page, 'editor-unchecked-figure');
    await editor.completeSheet('Add slide', app.getButton('Big stat'));
    await captureScreen(page, 'editor-empty-slide');
    await editor.getText('figure').click();
    await captureScreen(page, 'editor-typing-empty');
  });
});

test.describe(() => {
  test.use({ deckOptions: { style: 'Vibrant' } });

  test('Editor sheets and dialogs', async ({ app, editor, page }) => {
    await editor.selectSlide(SLIDES.bullets);
    for (const [name, tool, closeLabel] of [
      ['layout', 'Layout', 'Done'],
      ['add-slide', 'Add slide', 'Cancel'],
      ['theme', 'Theme', 'Done'],
      ['findings', /things to check/, 'Done'],
      ['regenerate', 'Regenerate', 'Cancel'],
      ['delete-slide', 'Delete', 'Cancel'],
      ['rename', /^Rename/, 'Cancel'],
      ['typing-wide-box', /^Edit subheading/, 'Done'],
    ]) {
      await app.getButton(tool).click();
      await captureScreen(page, `editor-${name}`);
      await app.getButton(closeLabel).click();
    }
  });
});

test('Editor typing', async ({ app, editor, page }) => {
  await editor.selectSlide(SLIDES.bullets);
  await editor.getText('point 3').click();
  await captureScreen(page, 'editor-typing-points');
  await app.getButton('Next field').click();
  await captureScreen(page, 'editor-typing-notes');
  await app.getButton('Previous field').click();

  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.round(height * 0.6) });
  await app.getButton('+ point').click();
  await page.keyboard.insertText('A point that goes on '.repeat(7));
  await captureScreen(page, 'editor-typing-over-limit');
  await page.keyboard.insertText('\nFifth\nSixth');
  await captureScreen(page, 'editor-typing-point-limit');
});

test('Editor photo', async ({ app, editor, page }) => {
  await editor.selectSlide(SLIDES.photo);
  await editor.pickFile(await createCircleJpeg(page, 1200, 1600));
  await captureScreen(page, 'editor-crop');
  await app.getButton('Use photo').click();
  await app.getButton(/^Replace photo/).click();
  await captureScreen(page, 'editor-photo');
});

test.describe(() => {
  test.use({ deckOptions: { style: 'Editorial', accent: 'Red' } });

  test('Editor with right-to-left text', async ({ app, editor, page }) => {
    await editor.completeSheet('Add slide', app.getButton('Bullets'));
    await editor.replaceText('Heading', 'מבוא ל-Python 3');
    await app.getButton('+ point').click();
    await page.keyboard.insertText('دورة الماء (H2O) في 3 خطوات.\nמבוא ל-Python 3');
    await captureScreen(page, 'editor-typing-right-to-left');
    await app.getButton('Done').click();
    await captureScreen(page, 'editor-right-to-left');
  });
});

test('Editor without camera permission', async ({ app, editor, page }) => {
  await page.evaluate(() => {
    globalThis.devEnvironment.services.photos.pickImage = async () => ({ status: 'denied' });
  });
  await editor.selectSlide(SLIDES.photo);
  await app.getButton('Photo').click();
  await app.getButton('Take a photo').click();
  await captureScreen(page, 'editor-camera-denied');
});

test('Editor with failing storage', async ({ app, editor, page }) => {
  await page.evaluate(async () => {
    const connection = await globalThis.devEnvironment.services.openDatabase();
    Object.getPrototypeOf(connection).withTransactionAsync = () =>
      Promise.reject(new Error('database or disk is full'));
  });
  await editor.replaceText('Heading', 'Our best quarter yet');
  await captureScreen(page, 'editor-save-failed');
  await app.getButton('Back').click();
  await captureScreen(page, 'editor-leave-unsaved');
  await app.getButton('Leave').click();

  await app.openTab('My Decks');
  await getDeckRows(page).waitFor();
  await injectReadFault(page, 'error');
  await getDeckRows(page).click();
  await captureScreen(page, 'editor-load-failed');
});
