import { buildDeck, buildSlide } from '@/testing/builders';

import { findViolations } from './findViolations';

const DECK = { appearance: buildDeck(), slides: [buildSlide({ layout: 'title', heading: 'Oak' })] };

/** The heading's frame spans x 64 to 704 and y 120 to 382. The subheading's frame is below it. */
function buildPage({ x = 64, y = 300 } = {}) {
  return {
    width: 960,
    height: 540,
    words: [{ text: 'Oak', frame: { x, y, width: 120, height: 70 } }],
  };
}

it('accepts a word inside its text box', () => {
  expect(findViolations(DECK, [buildPage()])).toEqual([]);
});

it.each([{ x: 60 }, { x: 590 }, { y: 100 }, { y: 330 }])('reports a word at %j', (position) => {
  expect(findViolations(DECK, [buildPage(position)])[0]).toMatch('outside every text box');
});

it('reports a word that overflowed into another text box', () => {
  expect(findViolations(DECK, [buildPage({ y: 400 })])).toEqual(['page 1: heading lacks "Oak"']);
});

it('reports an extra page', () => {
  expect(findViolations(DECK, [buildPage(), buildPage()])).toEqual(['expected 1 pages, found 2']);
});

it('reports a wrong page size', () => {
  const page = { ...buildPage(), width: 612, height: 792 };

  expect(findViolations(DECK, [page])).toEqual(['page 1: page size is 612 x 792 points']);
});
