import * as fc from 'fast-check';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { LANGUAGE_CODES, LANGUAGES } from '@/deck/languages';
import { DECK_STYLES } from '@/deck/types';

import { measureText } from './measureText';
import { buildLimitSlides, buildRepeatedTextSlides } from '../testing/sampleSlides';
import { buildScene, findTextBox } from '../testing/sceneHelpers';

// A word, or one character of a script that has no spaces.
const TOKEN_PATTERN = /[\u0E01-\u0E5B\u3040-\u9FFF🌳] ?|[^ \u0E01-\u0E5B\u3040-\u9FFF🌳]+ ?/gu;

/** Places glyph after glyph, as a renderer does, independently of the estimate under test. */
function countLines(paragraph, { fontName, fontSize, frame, bullet }) {
  const lineWidth = (frame.width - (bullet?.indent ?? 0)) / fontSize;
  const lines = [''];
  const overflowsLine = (text) =>
    lines.at(-1) !== '' && measureText((lines.at(-1) + text).trimEnd(), fontName) > lineWidth;

  for (const token of paragraph.match(TOKEN_PATTERN)) {
    if (overflowsLine(token)) lines.push('');
    for (const grapheme of splitGraphemes(token)) {
      if (overflowsLine(grapheme)) lines.push('');
      lines[lines.length - 1] += grapheme;
    }
  }
  return lines.length;
}

function overflowsFrame(textBox) {
  const { paragraphs, lineHeight, paragraphGap, frame } = textBox;
  const lineCount = paragraphs.reduce((sum, text) => sum + countLines(text, textBox), 0);
  return lineCount * lineHeight + (paragraphs.length - 1) * paragraphGap > frame.height + 0.001;
}

function findOverflowingTextBoxes(slides, deckOverrides) {
  return slides
    .flatMap((slide) => buildScene(slide, { title: slide.heading, ...deckOverrides }).textBoxes)
    .filter(overflowsFrame);
}

function createTextArbitrary(language) {
  const graphemes = [...splitGraphemes(`${LANGUAGES[language].nativeName}W1🌳`)];
  const word = fc.string({
    unit: fc.constantFrom(...graphemes),
    minLength: 1,
    maxLength: 30,
    size: 'max',
  });
  return fc.array(word, { minLength: 1 }).map((words) => words.join(' '));
}

function buildHeading(heading, layout = 'bullets') {
  return findTextBox(buildScene({ layout, heading }), 'heading');
}

it.each(LANGUAGE_CODES)('fits random text at every limit in %s', (language) => {
  const property = fc.property(
    createTextArbitrary(language),
    fc.constantFrom(...DECK_STYLES),
    (text, style) => {
      const slides = buildRepeatedTextSlides(text);

      expect(findOverflowingTextBoxes(slides, { style, language })).toEqual([]);
    }
  );

  fc.assert(property, { seed: LANGUAGE_CODES.indexOf(language), numRuns: 12 });
});

describe.each(DECK_STYLES)('%s', (style) => {
  it.each(['W', '鑫', '🌳', 'https://example.com/a-b/'])(
    'fits every field filled with %s',
    (text) => {
      expect(findOverflowingTextBoxes(buildRepeatedTextSlides(text), { style })).toEqual([]);
    }
  );

  it('keeps English at its limits at 14 points or more', () => {
    const textBoxes = buildLimitSlides('en').flatMap(
      (slide) => buildScene(slide, { style }).textBoxes
    );

    const fontSizes = textBoxes
      .filter(({ field }) => field !== 'deckTitle' && field !== 'slideNumber')
      .map(({ fontSize }) => fontSize);

    expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(14);
  });

  it('keeps a figure with spaces on one line', () => {
    const scene = buildScene({ layout: 'bigStat', statValue: '125,5 Mrd. €' }, { style });

    expect(countLines('125,5 Mrd. €', findTextBox(scene, 'statValue'))).toBe(1);
  });
});

it.each([
  ['a bundled font', '$1,250,000.5', 0.97],
  ['a system font', '١٢٥ مليون طن', 0.8],
])('leaves a margin beside a figure in %s', (_, statValue, expectedWidthRatio) => {
  const scene = buildScene({ layout: 'bigStat', statValue });

  const { fontName, fontSize, frame } = findTextBox(scene, 'statValue');
  const widthRatio = (measureText(statValue, fontName) * fontSize) / frame.width;
  expect(widthRatio).toBeLessThanOrEqual(expectedWidthRatio);
  expect(widthRatio).toBeGreaterThan(expectedWidthRatio - 0.02);
});

it('fits text that is far over its limit', () => {
  expect(overflowsFrame(buildHeading('Cooler cities '.repeat(100)))).toBe(false);
});

it.each(['Trees', ''])('gives the heading "%s" the largest size of its design', (heading) => {
  expect(buildHeading(heading, 'title').fontSize).toBe(64);
});

it('shrinks a heading until its longest word fits on a line', () => {
  const word = 'Umweltverträglichkeitsprüfung';

  expect(countLines(word, buildHeading(word))).toBe(1);
});

it('breaks a word that would be too small on one line', () => {
  expect(buildHeading('W'.repeat(90), 'title').fontSize).toBeGreaterThan(30);
});

it('shrinks a heading slightly instead of leaving one word on its last line', () => {
  const heading = 'Approve the first ten streets';

  expect(countLines(heading, buildHeading(heading, 'closing'))).toBe(1);
});

it('leaves one word on the last line if only a much smaller size prevents it', () => {
  expect(buildHeading('Neighbourhood transformation', 'title').fontSize).toBe(64);
});

it('halves the gap between points that are smaller than 18 points', () => {
  const scene = buildScene({ points: Array(5).fill('W'.repeat(120)) });

  const { paragraphGap, fontSize } = findTextBox(scene, 'points');
  expect(paragraphGap / fontSize).toBeCloseTo(0.4);
});
