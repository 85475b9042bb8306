import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { DeckRepository, DeckSummary } from '@/database/deckRepository';
import { copyDocument } from '@/deck/deckCopy';
import type { AppServices } from '@/services/appServices';

import { runInBackground } from './backgroundTask';
import { deleteUnreferencedPhotos } from './fileCleanup';
import { createThumbnailCache, type ThumbnailCache } from './thumbnailCache';

const INITIAL_ROW_LIMIT = 20;

interface DeckListResult {
  decks: DeckSummary[];
  /** The number of stored decks, whatever the query. */
  totalCount: number;
}

/** Methods that read report a failure in `hasLoadFailed`. Methods that write reject. */
export interface DeckListState {
  query: string;
  /** Null until the first load succeeds. */
  result: DeckListResult | null;
  hasLoadFailed: boolean;
  thumbnailCache: ThumbnailCache;
  loadDecks(): Promise<void>;
  loadMoreDecks(): Promise<void>;
  searchDecks(query: string): Promise<void>;
  /** Loads now and after every write to a deck, until the returned function is called. */
  watchDecks(): () => void;
  renameDeck(deckId: string, title: string): Promise<void>;
  duplicateDeck(deckId: string): Promise<void>;
  deleteDeck(deckId: string): Promise<void>;
  deleteAllDecks(): Promise<void>;
}

export type DeckListStore = StoreApi<DeckListState>;

/** Retains the identity of each unchanged deck, so that its memoized row does not render again. */
function reuseUnchangedDecks(decks: DeckSummary[], previousDecks: DeckSummary[]): DeckSummary[] {
  const previousDecksById = new Map(previousDecks.map((deck) => [deck.id, deck]));
  return decks.map((deck) => {
    const previousDeck = previousDecksById.get(deck.id);
    return previousDeck && shallow(previousDeck, deck) ? previousDeck : deck;
  });
}

export function createDeckListStore(
  deckRepository: DeckRepository,
  services: AppServices
): DeckListStore {
  const thumbnailCache = createThumbnailCache(deckRepository, services.thumbnailFiles);
  let rowLimit = INITIAL_ROW_LIMIT;
  let latestRequestId = 0;

  async function deleteOrphanedDeckFiles(): Promise<void> {
    await Promise.all([
      deleteUnreferencedPhotos(deckRepository, services.photoFiles),
      thumbnailCache.deleteStaleThumbnails(),
    ]);
  }

  return createStore<DeckListState>((set, get) => ({
    query: '',
    result: null,
    hasLoadFailed: false,
    thumbnailCache,

    async loadDecks() {
      const requestId = ++latestRequestId;
      const { query } = get();
      try {
        const [loadedDecks, totalCount] = await Promise.all([
          deckRepository.listDecks(query, rowLimit),
          deckRepository.countDecks(),
        ]);
        if (requestId !== latestRequestId) return;
        const decks = reuseUnchangedDecks(loadedDecks, get().result?.decks ?? []);
        set({
          // The empty state has no search field, and a retained query would hide the next deck.
          query: totalCount === 0 ? '' : query,
          result: { decks, totalCount },
          hasLoadFailed: false,
        });
      } catch {
        if (requestId === latestRequestId) set({ hasLoadFailed: true });
      }
    },

    async loadMoreDecks() {
      if (get().result?.decks.length !== rowLimit) return;
      // Unlike an offset, a larger limit cannot skip or repeat a row after an edit reorders them.
      rowLimit *= 2;
      await get().loadDecks();
    },

    searchDecks(query) {
      rowLimit = INITIAL_ROW_LIMIT;
      set({ query });
      return get().loadDecks();
    },

    watchDecks() {
      void get().loadDecks();
      // The editor's last write can commit after My Decks has regained focus.
      return deckRepository.addChangeListener(get().loadDecks);
    },

    async renameDeck(deckId, title) {
      const { deck, slides } = await deckRepository.loadDocument(deckId);
      const updatedAt = new Date().toISOString();
      await deckRepository.saveDocument({ deck: { ...deck, title, updatedAt }, slides }, slides);
    },

    async duplicateDeck(deckId) {
      const original = await deckRepository.loadDocument(deckId);
      await deckRepository.saveDocument(copyDocument(original, services.createId, new Date()));
    },

    async deleteDeck(deckId) {
      await deckRepository.deleteDeck(deckId);
      runInBackground('delete unreferenced files', deleteOrphanedDeckFiles());
    },

    async deleteAllDecks() {
      await deckRepository.deleteAllDecks();
      await Promise.all([get().searchDecks(''), deleteOrphanedDeckFiles()]);
    },
  }));
}
