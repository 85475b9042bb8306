import { randomUUID } from 'node:crypto';

import { buildTitledDocument } from '@/testing/deckDocuments';

import { copyDocument } from './deckCopy';

const NOW = new Date('2027-01-08T15:00:00.000Z');

it('changes only the ids, the title and the timestamps', () => {
  const { deck, slides } = buildTitledDocument('Pitch', { slideCount: 2, style: 'bold' });
  const ids = ['deck', 'first', 'second'];

  const copy = copyDocument({ deck, slides }, () => ids.shift(), NOW);

  expect(copy).toEqual({
    deck: {
      ...deck,
      id: 'deck',
      title: 'Pitch (copy)',
      createdAt: NOW.toISOString(),
      updatedAt: NOW.toISOString(),
    },
    slides: [
      { ...slides[0], id: 'first' },
      { ...slides[1], id: 'second' },
    ],
  });
});

it.each([
  ['a'.repeat(90), `${'a'.repeat(83)} (copy)`],
  [`${'a'.repeat(80)} 👨‍👩‍👧‍👦`, `${'a'.repeat(80)} (copy)`],
])('shortens long title %# to fit the suffix', (title, expectedTitle) => {
  const copy = copyDocument(buildTitledDocument(title), randomUUID, NOW);

  expect(copy.deck.title).toBe(expectedTitle);
});
