import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';

test('acceptance 1: the preview follows each keystroke, in Minimal and the default accent', async ({
  app,
  page,
}) => {
  const topic = 'Quarterly sales review';
  const preview = page.getByRole('img', { name: /^Title slide preview/ });
  await app.getTopicField().click();

  for (let typedLength = 1; typedLength <= topic.length; typedLength += 1) {
    await page.keyboard.type(topic[typedLength - 1]);
    await expect(preview).toHaveText(topic.slice(0, typedLength));
  }

  await expect(app.getRadio('Minimal')).toBeChecked();
  await expect(app.getRadio('Blue')).toBeChecked();
});

test('acceptance 3: a Medium Bold deck in Spanish has 10 slides and the required layouts', async ({
  app,
  page,
}) => {
  const topic = 'La historia del café';
  const spanishSample = readFileSync('server/dev/sample_decks/es.toml', 'utf8');

  await app.generateDeck({ topic, style: 'Bold', length: 'Medium', language: 'Spanish' });

  await expect(page.getByText('Slide 1 of 10')).toBeVisible();
  expect(await app.queryRows('SELECT title, style, language FROM decks')).toEqual([
    { title: topic, style: 'bold', language: 'es' },
  ]);
  const slides = await app.queryRows('SELECT * FROM slides ORDER BY position');
  const layouts = slides.map((slide) => slide.layout);
  expect([layouts[0], layouts[9]]).toEqual(['title', 'closing']);
  expect(layouts).toEqual(expect.arrayContaining(['bigStat', 'quote']));
  const texts = slides
    .flatMap((slide) => [
      slide.heading,
      slide.subheading,
      slide.statLabel,
      slide.quoteText,
      slide.speakerNotes,
      ...JSON.parse(slide.points),
    ])
    .filter((text) => text !== null && text !== topic);
  expect(texts.filter((text) => !spanishSample.includes(text))).toEqual([]);
});

test('an invalid response is requested twice, then reported', async ({ app, generateRequests }) => {
  await app.selectDevOption('Invalid JSON');

  await app.startGeneration();

  await expect(app.getVisibleText('The slides came back unreadable')).toBeVisible();
  expect(generateRequests).toHaveLength(2);
});

test('the daily limit from the server leaves no generations', async ({ app }) => {
  await app.selectDevOption('Daily limit (429)');
  await app.startGeneration();
  await expect(app.getVisibleText('Daily limit reached')).toBeVisible();

  await app.getButton('Back').click();

  await expect(app.getVisibleText('0 free today')).toBeVisible();
});

for (const [devOption, expectedTitle] of [
  ['Server error (500)', 'Our server had a problem'],
  ['Truncated stream', 'The connection failed'],
]) {
  test(`Retry completes the deck after "${devOption}"`, async ({ app, page }) => {
    await app.selectDevOption(devOption);
    await app.startGeneration();
    await expect(app.getVisibleText(expectedTitle)).toBeVisible();
    await app.selectDevOption('No failure');

    await app.getButton('Retry').click();

    await expect(page.getByText('Slide 1 of 10')).toBeVisible();
  });
}

test('a server that hangs times out after 60 s', async ({ app, page, generateRequests }) => {
  await page.clock.install();
  await app.selectDevOption('Hang');
  await app.startGeneration();
  await expect.poll(() => generateRequests.length).toBe(1);

  await page.clock.fastForward(60_000);

  await expect(app.getVisibleText('That took too long')).toBeVisible();
});

test('Reset install restores a first launch', async ({ app }) => {
  await app.generateDeck({ length: 'Short' });
  await app.getButton('Back').click();
  await expect(app.getVisibleText('1 free today')).toBeVisible();

  await app.getButton('Open dev panel').click();
  await app.getButton('Reset install').click();

  await expect(app.getVisibleText('2 free today')).toBeVisible();
});
