import { createStore, type StoreApi } from 'zustand';

import type { DeckRepository } from '@/database/deckRepository';
import type { AppServices } from '@/services/appServices';

import { deleteUnreferencedPhotos } from './photoCleanup';

export interface DeckListState {
  deleteAllDecks(): Promise<void>;
}

export type DeckListStore = StoreApi<DeckListState>;

export function createDeckListStore(
  deckRepository: DeckRepository,
  services: AppServices
): DeckListStore {
  return createStore<DeckListState>(() => ({
    async deleteAllDecks() {
      await deckRepository.deleteAllDecks();
      await deleteUnreferencedPhotos(deckRepository, services.photoFiles);
    },
  }));
}
