import { buildDeck, buildSlide } from '@/testing/builders';

import { completeDeck, createGeneratedSlide, createPendingDeck } from './generatedDeck';
import { createSlideContent } from './slideContent';

const NOW = new Date('2027-01-08T12:00:00Z');

describe('createPendingDeck', () => {
  it('cuts a long topic between words to make the title', () => {
    const deck = createPendingDeck({ topic: 'volcano '.repeat(20).trim() }, 'deck-id', NOW);

    expect(deck.title).toBe('volcano '.repeat(11).trim());
  });
});

describe('createGeneratedSlide', () => {
  it.each([
    [{ layout: 'bigStat', statValue: '30%' }, ['statistic']],
    [{ layout: 'quote', quoteText: 'Less is more.', quoteAuthor: 'Robert Browning' }, ['quote']],
    [{ layout: 'quote', quoteText: 'Shade is infrastructure.' }, []],
    [{ layout: 'bullets', points: ['Shade cools streets'] }, []],
  ])('marks the claims of %j as %j', (fields, expectedClaims) => {
    const slide = createGeneratedSlide(createSlideContent(fields), 'slide-id');

    expect(slide.uncheckedClaims).toEqual(expectedClaims);
  });
});

describe('completeDeck', () => {
  const slides = [buildSlide({ layout: 'title', heading: 'Cooler cities' })];

  it('takes the title from the title slide', () => {
    const deck = buildDeck({ topic: 'Urban trees', title: 'Urban trees' });

    expect(completeDeck(deck, slides, NOW).deck.title).toBe('Cooler cities');
  });

  it('retains the title of a renamed deck', () => {
    const deck = buildDeck({ topic: 'Urban trees', title: 'Council pitch' });

    expect(completeDeck(deck, slides, NOW).deck.title).toBe('Council pitch');
  });
});
