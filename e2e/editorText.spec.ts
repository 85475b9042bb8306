import { expect, SLIDES, test } from './support/editorDriver';

test('typing continues at the end of the tapped point', async ({ editor, page }) => {
  await editor.selectSlide(SLIDES.bullets);

  await editor.getText('point 2').click();
  await page.keyboard.type(' today');

  await expect(editor.getInput('Point 2')).toHaveValue(
    'It rewards the people who start early today'
  );
});

test('a double tap on a text leaves its input focused', async ({ editor }) => {
  await editor.getText('heading').dblclick();

  await expect(editor.getInput('Heading')).toBeFocused();
});

test('Return in a heading moves to the next field', async ({ app, editor, page }) => {
  await editor.getText('heading').click();

  await page.keyboard.type('\n!');
  await app.getButton('Done').click();

  await editor.expectText('heading', 'Quarterly sales review');
  await editor.expectText('subheading', 'Why it matters, where we stand and what to do next!');
});

test('Backspace in an empty point returns to the previous point intact', async ({
  editor,
  page,
}) => {
  await editor.selectSlide(SLIDES.bullets);
  await editor.getText('point 3').click();
  await page.keyboard.press('Enter');
  await expect(editor.getInput('Point 4')).toBeFocused();

  await page.keyboard.press('Backspace');
  await page.keyboard.type('!');

  await expect(editor.getInput('Point 3')).toHaveValue('It gets harder the longer we wait!');
  await expect(editor.getInput('Point 4')).toBeHidden();
});

test('a composition that passes the limit is not interrupted', async ({ app, editor, page }) => {
  const devToolsSession = await page.context().newCDPSession(page);
  await editor.selectSlide(SLIDES.statistic);
  await editor.getText('figure').click();
  await editor.getInput('Figure').fill('1234567890');

  for (const text of ['じ', 'じか', 'じかん']) {
    await devToolsSession.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await page.keyboard.insertText('時間');
  await app.getButton('Done').click();

  await editor.expectText('figure', '1234567890時間');
});

test('Undo while editing reverts the run of typing and keeps focus', async ({
  app,
  editor,
  page,
}) => {
  await editor.getText('heading').click();
  await page.keyboard.type(' for the board');

  await app.getButton('Undo').click();

  await expect(editor.getInput('Heading')).toHaveValue('Quarterly sales review');
  await expect(editor.getInput('Heading')).toBeFocused();
});

test('each focused field is legible above the keyboard of a small phone', async ({
  app,
  editor,
  page,
}) => {
  await editor.selectSlide(SLIDES.bullets);
  await app.getButton('+ point').click();
  await page.keyboard.insertText(`${'Long point '.repeat(10)}\n${'Long point '.repeat(10)}`);

  // A 360 x 640 screen has this much room above its keyboard.
  await page.setViewportSize({ width: 360, height: 360 });

  for (const name of ['Point 5', 'Point 4', 'Point 3', 'Point 2', 'Point 1', 'Subheading']) {
    const input = editor.getInput(name);
    await expect(input).toBeFocused();
    await expect(input).toBeInViewport({ ratio: 0.99 });
    const fontSize = await input.evaluate((node) => parseFloat(getComputedStyle(node).fontSize));
    expect(fontSize).toBeGreaterThanOrEqual(16);
    await app.getButton('Previous field').click();
  }
});
