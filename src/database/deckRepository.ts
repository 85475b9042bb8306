import { buildSearchKey } from '@/deck/search';
import type { Deck, DeckDocument, Slide } from '@/deck/types';

import type { Database, SqlStatement } from './database';
import { buildSlideStatements, querySlides } from './slideRows';
import { buildUpsert } from './upsert';

const DECK_COLUMNS = [
  'id',
  'title',
  'topic',
  'language',
  'style',
  'accentHex',
  'length',
  'status',
  'createdAt',
  'updatedAt',
  'generationCount',
] as const;

export interface DeckSummary extends Deck {
  slideCount: number;
}

/** Identifies the stored content of a deck: every edit sets a new `updatedAt`. */
export type DeckRevision = Pick<Deck, 'id' | 'updatedAt'>;

export class DeckRepository {
  private readonly changeListeners = new Set<() => void>();

  constructor(private readonly database: Database) {}

  /** Calls `listener` after each committed write, until the returned function is called. */
  addChangeListener(listener: () => void): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  /** Returns up to `limit` decks whose title contains `query`, last edited first. */
  listDecks(query: string, limit: number): Promise<DeckSummary[]> {
    return this.database.queryRows<DeckSummary>(
      `SELECT ${DECK_COLUMNS.join()}, slideCount FROM decks WHERE instr(searchKey, ?) > 0
       ORDER BY updatedAt DESC, id DESC LIMIT ?`,
      buildSearchKey(query),
      limit
    );
  }

  listRevisions(): Promise<DeckRevision[]> {
    return this.database.queryRows<DeckRevision>('SELECT id, updatedAt FROM decks');
  }

  async countDecks(): Promise<number> {
    const [{ deckCount }] = await this.database.queryRows<{ deckCount: number }>(
      'SELECT count(*) AS deckCount FROM decks'
    );
    return deckCount;
  }

  async loadDocument(deckId: string): Promise<DeckDocument> {
    const [deck] = await this.database.queryRows<Deck>(
      `SELECT ${DECK_COLUMNS.join()} FROM decks WHERE id = ?`,
      deckId
    );
    if (!deck) throw new Error(`No deck has deckId ${deckId}`);
    return { deck, slides: await querySlides(this.database, deckId) };
  }

  /** Returns the last edited deck on `topic` whose first generation has not succeeded. */
  async findUnfinishedDeck(topic: string): Promise<Deck | null> {
    const [deck] = await this.database.queryRows<Deck>(
      `SELECT ${DECK_COLUMNS.join()} FROM decks WHERE topic = ? AND status != 'ready'
        ORDER BY updatedAt DESC LIMIT 1`,
      topic
    );
    return deck ?? null;
  }

  async loadFirstSlide(deckId: string): Promise<Slide | null> {
    const [slide] = await querySlides(this.database, deckId, 1);
    return slide ?? null;
  }

  /**
   * Writes the deck and its slides in one transaction. A slide is skipped if `storedSlides` has the
   * same object at the same index.
   */
  saveDocument({ deck, slides }: DeckDocument, storedSlides: Slide[] = []): Promise<void> {
    const deckRow = { ...deck, searchKey: buildSearchKey(deck.title), slideCount: slides.length };
    return this.commitStatements(
      buildUpsert('decks', [...DECK_COLUMNS, 'searchKey', 'slideCount'], [deckRow]),
      ...buildSlideStatements(deck.id, slides, storedSlides)
    );
  }

  deleteDeck(deckId: string): Promise<void> {
    return this.commitStatements({
      sql: 'DELETE FROM decks WHERE id = ?',
      parameters: [deckId],
    });
  }

  deleteAllDecks(): Promise<void> {
    return this.commitStatements({ sql: 'DELETE FROM decks', parameters: [] });
  }

  markGeneratingDecksFailed(): Promise<void> {
    return this.commitStatements({
      sql: "UPDATE decks SET status = 'failed' WHERE status = 'generating'",
      parameters: [],
    });
  }

  async listPhotoUris(): Promise<string[]> {
    const rows = await this.database.queryRows<{ photoUri: string }>(
      'SELECT DISTINCT photoUri FROM slides WHERE photoUri IS NOT NULL'
    );
    return rows.map((row) => row.photoUri);
  }

  private async commitStatements(...statements: SqlStatement[]): Promise<void> {
    await this.database.runTransaction(...statements);
    this.changeListeners.forEach((listener) => listener());
  }
}
