import { randomUUID } from 'node:crypto';

import { createSlideContent } from '@/deck/slideContent';

export function buildPoints(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => `Point ${index + 1}`);
}

export function buildSlide(overrides = {}) {
  return {
    ...createSlideContent({ layout: 'bullets', heading: 'Heat hits the barest streets first' }),
    id: randomUUID(),
    photoUri: null,
    uncheckedClaims: [],
    ...overrides,
  };
}

export function buildDeck(overrides = {}) {
  return {
    id: randomUUID(),
    title: 'Cooler cities start with trees',
    topic: 'Urban trees',
    language: 'en',
    style: 'minimal',
    accentHex: '#2563EB',
    length: 'short',
    status: 'ready',
    createdAt: '2027-01-04T09:00:00.000Z',
    updatedAt: '2027-01-04T09:00:00.000Z',
    generationCount: 1,
    ...overrides,
  };
}

/** Returns generator output: a title slide, bullets slides and a closing slide. */
export function buildGeneratedSlides(slideCount) {
  const layouts = ['title', ...Array(slideCount - 2).fill('bullets'), 'closing'];
  return layouts.map((layout, index) =>
    createSlideContent({ layout, heading: `Generated heading ${index + 1}` })
  );
}
