import { buildOrdinarySlides } from '@/scene/testing/sampleSlides';
import { buildScene, findTextBox } from '@/scene/testing/sceneHelpers';

import { exportPackage } from '../testing/exportPackage';

const SLIDES = 'ppt/slides/';
const BULLETS_LAYOUT = 'ppt/slideLayouts/slideLayout2.xml';

it('omits the placeholders of empty fields, except the title', async () => {
  const pptx = await exportPackage({ slides: [{ heading: '', subheading: ' ', points: [''] }] });

  expect(pptx.findAttributes(SLIDES, 'p:ph', 'type')).toEqual(['title', 'ftr', 'sldNum']);
});

it('puts the decoration on the layout and only placeholders on the slide', async () => {
  const pptx = await exportPackage({ style: 'bold', slides: [{ points: ['Oak'] }] });

  expect(pptx.findAttributes(BULLETS_LAYOUT, 'p:cNvPr', 'name')).toContain('Rectangle');
  expect(pptx.findAttributes(SLIDES, 'p:cNvPr', 'name')).toEqual([
    '',
    'Title',
    'Points',
    'Slide number',
  ]);
});

it.each([
  ['minimal', 'a:buChar', 'char', '•'],
  ['editorial', 'a:buChar', 'char', '–'],
  ['bold', 'a:buAutoNum', 'type', 'arabicPeriod'],
])('gives the points of %s real bullets', async (style, tagName, attributeName, expectedValue) => {
  const pptx = await exportPackage({ style, slides: [{ points: ['Oak'] }] });

  expect(pptx.findAttributes(BULLETS_LAYOUT, tagName, attributeName)).toEqual([expectedValue]);
  expect(pptx.findTexts(SLIDES)).toContain('Oak');
});

it('writes the slide number as a field', async () => {
  const pptx = await exportPackage({ slides: [{}, {}] });

  expect(pptx.findTexts(SLIDES, 'a:fld')).toEqual(['1', '2']);
});

it('writes the fitted size of long text', async () => {
  const slide = { layout: 'title', heading: 'W'.repeat(90) };
  const { fontSize } = findTextBox(buildScene(slide), 'heading');

  const pptx = await exportPackage({ slides: [slide] });

  expect(pptx.findAttributes(SLIDES, 'a:rPr', 'sz')).toEqual([`${fontSize}00`]);
});

it("lets short text inherit the layout's size", async () => {
  const pptx = await exportPackage({ slides: [{ layout: 'title', heading: 'Trees' }] });

  expect(pptx.findAttributes(SLIDES, 'a:rPr', 'sz')).toEqual([null]);
});

it("writes a line height of 1.1 em relative to PowerPoint's single spacing of 1.2 em", async () => {
  const pptx = await exportPackage();

  const [headingSpacing] = pptx.findAttributes(BULLETS_LAYOUT, 'a:spcPct', 'val');
  expect(headingSpacing).toBe('91667');
});

it('writes exact line spacing for a script that a system font draws', async () => {
  const pptx = await exportPackage({ slides: [{ layout: 'title', heading: 'पेड़' }] });

  expect(pptx.findAttributes(SLIDES, 'a:spcPts', 'val')).toEqual([String(64 * 1.5 * 100)]);
});

it('names Times New Roman for Cyrillic in an English Editorial deck', async () => {
  const pptx = await exportPackage({ style: 'editorial', slides: [{ heading: 'Деревья' }] });

  expect(pptx.findAttributes(SLIDES, 'a:latin', 'typeface')).toEqual(['Times New Roman']);
});

it("gives every run the deck's language", async () => {
  const pptx = await exportPackage({ language: 'de', slides: buildOrdinarySlides('de') });

  const languages = pptx
    .findElements('ppt/', 'a:r')
    .map((run) => run.firstChild.getAttribute('lang'));
  expect(new Set(languages)).toEqual(new Set(['de-DE']));
});

it.each([
  ['en', ['Say hello', 'Привет'], ['en-US', 'ru-RU']],
  ['en', ['涼しい街', '木陰'], ['ja-JP', 'ja-JP']],
  ['ru', ['Слово שלום значит мир'], ['ru-RU', 'he-IL', 'ru-RU']],
  ['he', ['המילה Привет פירושה שלום'], ['he-IL', 'ru-RU', 'he-IL']],
  ['ar', ['كلمة 木陰 تعني الظل'], ['ar-SA', 'zh-CN', 'ar-SA']],
])(
  'gives each run of a deck in %s the language of its script: %j',
  async (language, points, expectedLanguages) => {
    const pptx = await exportPackage({
      style: 'bold',
      language,
      slides: [{ heading: '', points }],
    });

    const languages = pptx
      .findElements(SLIDES, 'a:r')
      .map((run) => run.firstChild.getAttribute('lang'));
    expect(languages).toEqual(expectedLanguages);
  }
);

describe.each([
  ['he', 'מבוא ל-Python 3', ['he-IL', 'en-US']],
  ['ar', 'دورة الماء (H2O) في 3 خطوات.', ['ar-SA', 'en-US', 'ar-SA']],
])('mixed-direction text in %s', (language, text, expectedLanguages) => {
  const slides = [{ layout: 'title', heading: text, speakerNotes: text }];

  it.each([SLIDES, 'ppt/notesSlides/'])(
    'is right-to-left and right-aligned in %s',
    async (directory) => {
      const pptx = await exportPackage({ language, slides });

      expect(pptx.findAttributes(directory, 'a:pPr', 'rtl')).toEqual(['1']);
      expect(pptx.findAttributes(directory, 'a:pPr', 'algn')).toEqual(['r']);
    }
  );

  it('stays in logical order, with one run a language', async () => {
    const pptx = await exportPackage({ language, slides });

    expect(pptx.findTexts(SLIDES).join('')).toBe(text);
    expect(pptx.findAttributes(SLIDES, 'a:rPr', 'lang')).toEqual(expectedLanguages);
  });
});
