import { buildDeck, buildSlide } from '@/testing/builders';
import { failNextTransaction } from '@/testing/databaseFaults';
import { buildNumberedDocuments, buildTitledDocument } from '@/testing/deckDocuments';
import { createTestServices, openDeckRepository } from '@/testing/testServices';

import { createDeckListStore } from './deckListStore';

let services;
let repository;
let store;

async function loadStore(documents) {
  services = await createTestServices({ documents });
  repository = await openDeckRepository(services);
  store = createDeckListStore(repository, services);
  await store.getState().loadDecks();
  return store.getState();
}

/** Stores one deck with a photo file and a thumbnail file. */
async function loadStoreWithFiles() {
  const deck = buildDeck();
  const slides = [buildSlide({ layout: 'photoSplit', photoUri: 'street.jpg' })];
  const state = await loadStore([{ deck, slides }]);
  await services.photoFiles.importFile('file:///picked.jpg', 'street.jpg');
  await state.thumbnailCache.saveThumbnail(deck, async () => 'file:///capture.jpg');
  return { ...state, deck };
}

function getTitles() {
  return store.getState().result.decks.map((deck) => deck.title);
}

function flushBackgroundTasks() {
  return new Promise((resolve) => setTimeout(resolve));
}

describe('loading', () => {
  it('loads only the first 20 decks at first', async () => {
    await loadStore(buildNumberedDocuments(50));

    expect(getTitles()).toHaveLength(20);
    expect(store.getState().result.totalCount).toBe(50);
  });

  it('reaches every deck once by loading more', async () => {
    const documents = buildNumberedDocuments(50);
    const { loadMoreDecks } = await loadStore(documents);

    await loadMoreDecks();
    await loadMoreDecks();

    expect(getTitles()).toEqual(documents.map(({ deck }) => deck.title));
  });

  it('retains the loaded row count on a reload', async () => {
    const { loadDecks, loadMoreDecks } = await loadStore(buildNumberedDocuments(50));
    await loadMoreDecks();

    await loadDecks();

    expect(getTitles()).toHaveLength(40);
  });

  it('retains the identity of an unchanged deck on a reload', async () => {
    const { loadDecks, result } = await loadStore(buildNumberedDocuments(1));

    await loadDecks();

    expect(store.getState().result.decks[0]).toBe(result.decks[0]);
  });

  it('ignores the result of a superseded search', async () => {
    const { searchDecks } = await loadStore(buildNumberedDocuments(3));
    let resolveSlowSearch;
    jest
      .spyOn(repository, 'listDecks')
      .mockReturnValueOnce(new Promise((resolve) => (resolveSlowSearch = resolve)));
    const slowSearch = searchDecks('deck 9');

    await searchDecks('deck 2');
    resolveSlowSearch([]);
    await slowSearch;

    expect(getTitles()).toEqual(['Deck 2']);
  });

  it('shows a write that commits after watching starts', async () => {
    const { watchDecks } = await loadStore([]);
    watchDecks();

    await repository.saveDocument(buildTitledDocument('Pitch'));
    await flushBackgroundTasks();

    expect(getTitles()).toEqual(['Pitch']);
  });

  it('does not reload after watching stops', async () => {
    const { watchDecks } = await loadStore([]);
    const stopWatching = watchDecks();

    stopWatching();
    await repository.saveDocument(buildTitledDocument('Pitch'));
    await flushBackgroundTasks();

    expect(getTitles()).toEqual([]);
  });
});

describe('renameDeck', () => {
  it('changes the title and retains the slides', async () => {
    const { deck, slides } = buildTitledDocument('Pitch');
    const { renameDeck } = await loadStore([{ deck, slides }]);

    await renameDeck(deck.id, 'Seed round');

    expect(await repository.loadDocument(deck.id)).toMatchObject({
      deck: { title: 'Seed round' },
      slides,
    });
  });
});

describe.each(['deleteDeck', 'deleteAllDecks'])('%s', (methodName) => {
  it('deletes the photo and thumbnail files', async () => {
    const state = await loadStoreWithFiles();

    await state[methodName](state.deck.id);
    await flushBackgroundTasks();

    expect(await services.photoFiles.listFileNames()).toEqual([]);
    expect(await services.thumbnailFiles.listFileNames()).toEqual([]);
  });

  it('rejects and retains the photo when the transaction fails', async () => {
    const state = await loadStoreWithFiles();
    await failNextTransaction(services);

    await expect(state[methodName](state.deck.id)).rejects.toThrow('disk is full');

    expect(await services.photoFiles.listFileNames()).toEqual(['street.jpg']);
  });

  it('clears the query with the last deck', async () => {
    const state = await loadStoreWithFiles();
    state.watchDecks();
    await state.searchDecks('trees');

    await state[methodName](state.deck.id);
    await flushBackgroundTasks();

    expect(store.getState().query).toBe('');
  });
});

describe('duplicateDeck', () => {
  it("retains the copy's photos after the original is deleted", async () => {
    const { deck, duplicateDeck, deleteDeck } = await loadStoreWithFiles();

    await duplicateDeck(deck.id);
    await deleteDeck(deck.id);
    await flushBackgroundTasks();

    const [copy] = await repository.listRevisions();
    expect((await repository.loadFirstSlide(copy.id)).photoUri).toBe('street.jpg');
    expect(await services.photoFiles.listFileNames()).toEqual(['street.jpg']);
  });
});

describe('thumbnailCache', () => {
  it('replaces the file of an earlier revision', async () => {
    const { deck, renameDeck, thumbnailCache } = await loadStoreWithFiles();
    const [staleName] = await services.thumbnailFiles.listFileNames();
    await renameDeck(deck.id, 'Seed round');
    const [revision] = await repository.listRevisions();

    await thumbnailCache.saveThumbnail(revision, async () => 'file:///capture.jpg');

    const fileNames = await services.thumbnailFiles.listFileNames();
    expect(fileNames).toHaveLength(1);
    expect(fileNames).not.toContain(staleName);
  });

  it('leaves no file for a deck that is deleted during its capture', async () => {
    const { deck, deleteDeck, thumbnailCache } = await loadStoreWithFiles();

    await thumbnailCache.saveThumbnail(deck, async () => {
      await deleteDeck(deck.id);
      await flushBackgroundTasks();
      return 'file:///capture.jpg';
    });

    expect(await services.thumbnailFiles.listFileNames()).toEqual([]);
  });
});
