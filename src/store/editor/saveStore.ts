import { createStore, type StoreApi } from 'zustand';

import type { DeckRepository } from '@/database/deckRepository';
import type { DeckDocument } from '@/deck/types';

import type { DocumentStore } from './documentStore';

export interface SaveState {
  /** `failed` lasts until a write succeeds. */
  status: 'saved' | 'unsaved' | 'failed';
  /** Queues the write synchronously, and resolves to whether it succeeded. Never rejects. */
  saveChanges(): Promise<boolean>;
}

export type SaveStore = StoreApi<SaveState>;

export function createSaveStore(
  documentStore: DocumentStore,
  deckRepository: DeckRepository
): SaveStore {
  let storedDocument = documentStore.getState().document;
  let pendingWrite: { document: DeckDocument; result: Promise<boolean> } | null = null;

  async function writeDocument(document: DeckDocument): Promise<boolean> {
    // An earlier write that is still pending can fail, so no row is known to be current.
    const storedSlides = pendingWrite ? [] : storedDocument.slides;
    const deck = { ...document.deck, updatedAt: new Date().toISOString() };
    try {
      await deckRepository.saveDocument({ ...document, deck }, storedSlides);
      storedDocument = document;
      return true;
    } catch {
      return false;
    }
  }

  const store = createStore<SaveState>((set) => ({
    status: 'saved',

    async saveChanges() {
      const { document } = documentStore.getState();
      if (pendingWrite?.document === document) return pendingWrite.result;
      if (!pendingWrite && document === storedDocument) {
        set({ status: 'saved' });
        return true;
      }

      const write = { document, result: writeDocument(document) };
      pendingWrite = write;
      const isStored = await write.result;
      if (pendingWrite === write) {
        pendingWrite = null;
        if (!isStored) set({ status: 'failed' });
        else set({ status: documentStore.getState().document === document ? 'saved' : 'unsaved' });
      }
      return isStored;
    },
  }));

  documentStore.subscribe((state, previousState) => {
    if (state.document !== previousState.document && store.getState().status === 'saved') {
      store.setState({ status: 'unsaved' });
    }
  });
  return store;
}
