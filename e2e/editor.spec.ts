import { expect, SLIDES, test } from './support/editorDriver';

const BULLETS_HEADING = 'This deserves our attention now';
const GENERATED_POINTS = [
  'It shapes choices we already make',
  'It rewards the people who start early',
  'It gets harder the longer we wait',
];

test('acceptance 6: a slide with 5 points hides "+ point" and takes no pasted sixth', async ({
  app,
  editor,
  page,
}) => {
  await editor.selectSlide(SLIDES.bullets);
  await app.getButton('+ point').click();
  await page.keyboard.type('Fourth\nFifth');
  await expect(app.getButton('+ point')).toBeHidden();

  await page.keyboard.insertText('\nSixth\nSeventh');

  await expect(page.getByText("so the rest didn't fit")).toBeVisible();
  await app.getButton('Done').click();
  await editor.expectPoints([...GENERATED_POINTS, 'Fourth', 'Fifth']);
  await expect(app.getButton('+ point')).toBeHidden();
});

test('acceptance 7: switching to quote and back restores the points', async ({ app, editor }) => {
  await editor.selectSlide(SLIDES.bullets);
  await editor.completeSheet('Layout', app.getRadio('Quote'));
  await editor.expectPoints([]);

  await editor.completeSheet('Layout', app.getRadio('Bullets'));

  await editor.expectPoints(GENERATED_POINTS);
});

test('acceptance 9: Regenerate replaces the slides and keeps style and accent', async ({
  app,
  editor,
}) => {
  await editor.replaceText('Heading', 'My own heading');
  await editor.completeSheet('Add slide', app.getButton('Quote'));
  await editor.completeSheet(
    'Theme',
    app.getRadio('Editorial'),
    app.getRadio('Green'),
    app.getButton('Done')
  );

  await app.getButton('Regenerate').click();
  await expect(app.getVisibleText('Replace all slides?')).toBeVisible();
  await app.getButton('Replace').click();

  await editor.expectPosition(1, 10);
  await editor.expectText('heading', 'Quarterly sales review');
  await app.getButton('Theme').click();
  await expect(app.getRadio('Editorial')).toBeChecked();
  await expect(app.getRadio('Green')).toBeChecked();
});

test('acceptance 11: offline, Generate is disabled and edits are saved', async ({
  app,
  editor,
  context,
}) => {
  await app.getButton('Back').click();
  await context.setOffline(true);
  await app.getTopicField().fill('Another topic');
  await expect(app.getVisibleText("You're offline — generation needs a connection.")).toBeVisible();
  await expect(app.getButton('Generate')).toBeDisabled();

  await editor.openDeck();
  await editor.replaceText('Heading', 'Edited offline');
  await expect(app.getVisibleText('Saved')).toBeVisible();

  await context.setOffline(false);
  await editor.restartAndOpenDeck();
  await editor.expectText('heading', 'Edited offline');
});

test('a swipe shows the next slide without starting to edit', async ({ editor }) => {
  await editor.dragElement(editor.getText('heading'), -120);

  await editor.expectPosition(2);
  await editor.expectText('heading', BULLETS_HEADING);
});

test('dragging a thumbnail reorders the slides', async ({ editor }) => {
  await editor.dragThumbnail(SLIDES.bullets, -100);

  await editor.expectText('heading', BULLETS_HEADING);
  await editor.expectPosition(1);
});

test('dragging a thumbnail in a scrolled strip moves it by the dragged distance', async ({
  editor,
}) => {
  await editor.selectSlide(7);

  await editor.dragThumbnail(7, -92);

  await editor.expectPosition(6);
});

test('the strip scrolls while a thumbnail is held at its edge', async ({ editor, page }) => {
  await editor.startThumbnailDrag(2, 180);
  await expect
    .poll(() =>
      page
        .getByLabel('Slides', { exact: true })
        .evaluate((strip) => strip.scrollWidth - strip.clientWidth - strip.scrollLeft)
    )
    .toBe(0);

  await page.mouse.up();

  await editor.expectPosition(10);
});

test('the strip still selects slides after a thumbnail is held and not moved', async ({
  editor,
}) => {
  await editor.dragThumbnail(SLIDES.bullets, 0);
  await editor.expectPosition(SLIDES.bullets);

  await editor.selectSlide(8);

  await editor.expectPosition(8);
  await expect(editor.getThumbnail(9)).toBeInViewport({ ratio: 1 });
});

test('the strip scrolls to a slide that is moved to the end', async ({ app, editor }) => {
  await app.getButton('Reorder').click();

  await app.getButton('To end').click();

  await expect(editor.getThumbnail(10)).toBeInViewport({ ratio: 1 });
});

test('the strip scrolls to a slide that is added at the end', async ({ app, editor }) => {
  await editor.selectSlide(10);

  await app.getButton('Duplicate').click();

  await expect(editor.getThumbnail(11)).toBeInViewport({ ratio: 1 });
});

test('fact check leads to a figure, whose mark stays cleared after a restart', async ({
  app,
  editor,
}) => {
  await editor.completeSheet('5 things to check', app.getButton('Slide 6: Check this figure'));
  await expect(app.getRadio('Slide 6, Check this figure')).toBeChecked();

  await app.getButton('Looks right').click();

  await expect(app.getRadio('Slide 6')).toBeChecked();
  await editor.restartAndOpenDeck();
  await expect(app.getButton('4 things to check')).toBeVisible();
});
