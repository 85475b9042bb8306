import type { ClaimType, Slide } from '@/deck/types';

import type { Database, SqlStatement } from './database';
import { buildUpsert } from './upsert';

const SLIDE_COLUMNS = [
  'id',
  'layout',
  'heading',
  'subheading',
  'points',
  'statValue',
  'statLabel',
  'quoteText',
  'quoteAuthor',
  'photoUri',
  'photoKeyword',
  'speakerNotes',
  'uncheckedClaims',
] as const;

const NO_ROW_LIMIT = -1;

interface SlideRow extends Omit<Slide, 'points' | 'uncheckedClaims'> {
  points: string;
  uncheckedClaims: string;
}

export async function querySlides(
  database: Database,
  deckId: string,
  limit: number = NO_ROW_LIMIT
): Promise<Slide[]> {
  const rows = await database.queryRows<SlideRow>(
    `SELECT ${SLIDE_COLUMNS.join()} FROM slides WHERE deckId = ? ORDER BY position LIMIT ?`,
    deckId,
    limit
  );
  return rows.map((row) => ({
    ...row,
    points: JSON.parse(row.points) as string[],
    uncheckedClaims: JSON.parse(row.uncheckedClaims) as ClaimType[],
  }));
}

/** Returns the statements that change the deck's rows from `storedSlides` to `slides`. */
export function buildSlideStatements(
  deckId: string,
  slides: Slide[],
  storedSlides: Slide[]
): SqlStatement[] {
  const changedRows = slides.flatMap((slide, position) =>
    slide === storedSlides[position] ? [] : [{ ...slide, deckId, position }]
  );
  return [
    {
      sql: 'DELETE FROM slides WHERE deckId = ? AND id NOT IN (SELECT value FROM json_each(?))',
      parameters: [deckId, JSON.stringify(slides.map((slide) => slide.id))],
    },
    buildUpsert('slides', [...SLIDE_COLUMNS, 'deckId', 'position'], changedRows),
  ];
}
