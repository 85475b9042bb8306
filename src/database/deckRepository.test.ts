import { buildDeck, buildSlide } from '@/testing/builders';
import { openSqlJsConnection } from '@/testing/sqlJsConnection';

import { initializeDatabase } from './database';
import { DeckRepository } from './deckRepository';

let connection;
let repository;

beforeEach(async () => {
  connection = await openSqlJsConnection();
  repository = new DeckRepository(await initializeDatabase(connection));
});

async function insertDeck(overrides = {}, slides = [buildSlide()]) {
  const document = { deck: buildDeck(overrides), slides };
  await repository.saveDocument(document);
  return document;
}

async function searchTitles(query) {
  const decks = await repository.listDecks(query, 10);
  return decks.map((deck) => deck.title);
}

describe('saveDocument', () => {
  it('round-trips every field', async () => {
    const slide = buildSlide({
      heading: `R&D "2027"'); DROP TABLE decks; --`,
      subheading: '["not", "an array"]',
      points: ['👨‍👩‍👧‍👦', '', 'C:\\temp'],
      statValue: '007',
      statLabel: 'null',
      quoteText: 'می‌خواهم',
      quoteAuthor: '',
      photoUri: 'photo.jpg',
      photoKeyword: 'street',
      speakerNotes: 'First line\nSecond line',
      uncheckedClaims: ['quote'],
    });

    const document = await insertDeck({}, [slide, buildSlide()]);

    expect(await repository.loadDocument(document.deck.id)).toEqual(document);
  });

  it('stores a reorder and a removal relative to the stored slides', async () => {
    const { deck, slides } = await insertDeck({}, [buildSlide(), buildSlide(), buildSlide()]);
    const editedDocument = { deck, slides: [slides[2], slides[1]] };

    await repository.saveDocument(editedDocument, slides);

    expect(await repository.loadDocument(deck.id)).toEqual(editedDocument);
  });

  it('changes no row when one statement fails', async () => {
    const document = await insertDeck();
    const invalidDocument = {
      deck: { ...document.deck, title: 'Renamed' },
      slides: [buildSlide({ heading: null })],
    };

    await expect(repository.saveDocument(invalidDocument)).rejects.toThrow('NOT NULL');

    expect(await repository.loadDocument(document.deck.id)).toEqual(document);
  });

  it('serializes concurrent transactions', async () => {
    await Promise.all([insertDeck(), insertDeck(), insertDeck()]);

    expect(await repository.countDecks()).toBe(3);
  });
});

describe('listDecks', () => {
  it('sorts by last edit, newest first', async () => {
    await insertDeck({ title: 'Newer', updatedAt: '2027-01-02T00:00:00.000Z' });
    await insertDeck({ title: 'Older', updatedAt: '2027-01-01T00:00:00.000Z' });
    await insertDeck({ title: 'Newest', updatedAt: '2027-01-03T00:00:00.000Z' });

    expect(await searchTitles('')).toEqual(['Newest', 'Newer', 'Older']);
  });

  it.each([
    ['cafe', 'La historia del Café'],
    ['ИСТОРИЯ', 'История'],
    ['100%', '100% renewable'],
    ['strasse', 'Die Straße'],
    ['istanbul', 'İstanbul'],
    ['lodz', 'Łódź'],
    ['da nang', 'Đà Nẵng'],
    ['ΚΟΣΜΟΣ', 'Ο κόσμος μας'],
    ['الماء', 'دَورةُ المَاءِ'],
    ["team's  plan ", 'The team’s plan'],
  ])('finds %j in the title %j', async (query, title) => {
    await insertDeck({ title });
    await insertDeck({ title: '100 other ideas' });

    expect(await searchTitles(query)).toEqual([title]);
  });
});

describe('deleteDeck', () => {
  it('deletes the slides of that deck only', async () => {
    const deletedDocument = await insertDeck();
    const retainedDocument = await insertDeck();

    await repository.deleteDeck(deletedDocument.deck.id);

    expect(await connection.getAllAsync('SELECT deckId FROM slides', [])).toEqual([
      { deckId: retainedDocument.deck.id },
    ]);
  });
});
