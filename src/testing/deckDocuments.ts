import { buildDeck, buildSlide } from './builders';

/** Returns a deck whose first slide is headed `title`, and whose other slides are numbered. */
export function buildTitledDocument(title, { slideCount = 3, ...deckOverrides } = {}) {
  return {
    deck: buildDeck({
      title,
      topic: title,
      updatedAt: '2024-01-04T12:00:00.000Z',
      ...deckOverrides,
    }),
    slides: Array.from({ length: slideCount }, (_, index) =>
      buildSlide({
        layout: index === 0 ? 'title' : 'bullets',
        heading: index === 0 ? title : `Heading ${index + 1}`,
        speakerNotes: `Notes ${index + 1}`,
      })
    ),
  };
}

export function buildFailedDocument(title, deckOverrides = {}) {
  return buildTitledDocument(title, {
    slideCount: 0,
    status: 'failed',
    generationCount: 0,
    ...deckOverrides,
  });
}

/** Returns "Deck 1" to "Deck <deckCount>", which My Decks lists in that order. */
export function buildNumberedDocuments(deckCount, slideCount = 3) {
  return Array.from({ length: deckCount }, (_, index) =>
    buildTitledDocument(`Deck ${index + 1}`, {
      slideCount,
      updatedAt: new Date(Date.UTC(2024, 0, 1) - index * 60_000).toISOString(),
    })
  );
}
