import * as fc from 'fast-check';
import { LineBreaker } from 'linebreak';

import { normalizeLine } from '@/deck/text';

import { measureWords, wrapWords } from './wrapText';

const FONT_NAME = 'Arimo_400Regular';

function countUnicodeBreaks(paragraph) {
  const lineBreaker = new LineBreaker(paragraph);
  let breakCount = 0;
  while (lineBreaker.nextBreak()) breakCount += 1;
  return breakCount;
}

it('splits alphabetic text where the Unicode line breaking algorithm does', () => {
  const paragraphArbitrary = fc
    .string({ unit: fc.constantFrom(..."aZéžλж7×  .,:;'’"), maxLength: 12 })
    .map(normalizeLine)
    .filter((paragraph) => paragraph !== '');
  const property = fc.property(paragraphArbitrary, (paragraph) => {
    expect(measureWords(paragraph, FONT_NAME)).toHaveLength(countUnicodeBreaks(paragraph));
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});

it.each([
  ['cooler cities', 2],
  ['state-of-the-art', 1],
  ['input/output', 1],
  ['30\u00A0%', 1],
  ['5개년 계획', 2],
  ['树木。树', 3],
  ['เมืองที่เย็นขึ้นเริ่มต้นจากต้นไม้', 5],
  ['ใช้PowerPointได้', 3],
])('splits %s into %d words', (paragraph, expectedWordCount) => {
  expect(measureWords(paragraph, FONT_NAME)).toHaveLength(expectedWordCount);
});

it('lets a trailing space extend beyond the line', () => {
  const words = measureWords('树树 树树', FONT_NAME);

  expect(wrapWords(words, 2)).toEqual({ lineCount: 2, lastLineWordCount: 2 });
});

it('starts a word that is wider than a line on a new line', () => {
  const words = measureWords(`a ${'W'.repeat(15)}`, FONT_NAME);

  expect(wrapWords(words, 10).lineCount).toBe(3);
});
