import type { DeckLength } from './types';

/** Maximum text lengths in Unicode code points, the unit that the server also uses. */
export const TEXT_LIMITS = {
  topic: 200,
  deckTitle: 90,
  heading: 90,
  subheading: 140,
  point: 120,
  statValue: 12,
  statLabel: 80,
  quoteText: 240,
  quoteAuthor: 60,
  photoKeyword: 60,
  speakerNotes: 600,
} as const;

export const MIN_TOPIC_LENGTH = 3;
export const MAX_POINT_COUNT = 5;
export const MAX_SLIDE_COUNT = 200;

export const SLIDE_COUNTS: Record<DeckLength, number> = { short: 6, medium: 10, long: 15 };
