import { TEXT_LIMITS } from '@/deck/limits';
import { buildDeck, buildSlide } from '@/testing/builders';

import { captureScreen } from './captureScreen';
import { injectReadFault } from '../support/databaseFaults';
import { expect, test } from '../support/fixtures';
import { getDeckRows, openMyDecks } from '../support/myDecks';

const HINT_DURATION_MS = 3000;
const NOTES =
  'Pause on the number. This is the one commitment we ask for today, and it is the same for ' +
  'every district, so the barest streets gain the most.';

const ENGLISH_DOCUMENT = {
  deck: buildDeck({ style: 'bold', accentHex: '#F97316' }),
  slides: [
    buildSlide({ layout: 'title', heading: 'Cooler cities start with trees' }),
    buildSlide({
      layout: 'bigStat',
      heading: 'One target for every district',
      statValue: '30%',
      statLabel: 'canopy cover on residential streets by year five',
      speakerNotes: NOTES,
    }),
    buildSlide({
      heading: 'Plant where people walk, wait for the bus and queue for school',
      points: ['School routes come first', 'Native species need less water'],
      speakerNotes: `${NOTES}\n`.repeat(5).slice(0, TEXT_LIMITS.speakerNotes),
    }),
    buildSlide({ layout: 'closing', heading: 'Thank you', speakerNotes: 'Ask for questions.' }),
  ],
};

const ARABIC_DOCUMENT = {
  deck: buildDeck({ title: 'دورة الماء', language: 'ar', style: 'vibrant' }),
  slides: [
    buildSlide({
      layout: 'title',
      heading: 'دورة الماء (H2O) في 3 خطوات.',
      speakerNotes:
        'H2O هو الاسم الكيميائي للماء. ابدأ بسؤال الجمهور: من أين يأتي المطر؟\nثم اعرض 3 خطوات.',
    }),
    buildSlide({ heading: 'التبخر يبدأ من البحر', points: ['الشمس تسخن الماء', 'البخار يرتفع'] }),
  ],
};

async function openEditor(app, document) {
  await openMyDecks(app, [document]);
  await getDeckRows(app.page).click();
  await expect(app.getButton('Present')).toBeVisible();
}

test('Presenter', async ({ app, page }) => {
  await openEditor(app, ENGLISH_DOCUMENT);
  await app.getButton('Present').click();
  await captureScreen(page, 'presenter-no-notes');
  await app.getButton('Next').click();
  await captureScreen(page, 'presenter-notes');
  await app.getButton('Next').click();
  await captureScreen(page, 'presenter-long-notes');
  await app.getButton('Next').click();
  await app.getButton('Pause timer').click();
  await captureScreen(page, 'presenter-last-slide-paused');
});

test('Presenter: right-to-left', async ({ app, page }) => {
  await openEditor(app, ARABIC_DOCUMENT);
  await app.getButton('Present').click();
  await captureScreen(page, 'presenter-right-to-left');
});

test('Presenter: load error', async ({ app, page }) => {
  await openEditor(app, ENGLISH_DOCUMENT);
  await injectReadFault(page, 'error');
  await app.getButton('Present').click();
  await captureScreen(page, 'presenter-load-error');
});

test.describe('without system bars', () => {
  test.use({ safeAreaInsets: { top: 0, bottom: 0 } });

  test('Presenter: full screen', async ({ app, page, viewport }) => {
    await openEditor(app, ENGLISH_DOCUMENT);
    await app.getButton('Present').click();
    await app.getButton('Next').click();
    await app.getButton('Full screen').click();
    await captureScreen(page, 'presenter-full-screen-portrait');
    await page.setViewportSize({ width: viewport.height, height: viewport.width });
    await captureScreen(page, 'presenter-full-screen-hint');
    await page.waitForTimeout(HINT_DURATION_MS);
    await captureScreen(page, 'presenter-full-screen');
  });
});
