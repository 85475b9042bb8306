import { loadAppContainer } from '@/store/appContainer';
import { buildDeck, buildSlide } from '@/testing/builders';
import { failNextTransaction } from '@/testing/databaseFaults';
import { createTestServices } from '@/testing/testServices';

import { loadEditorStores } from './editorStores';

async function openEditor() {
  const deck = buildDeck();
  const slides = [buildSlide(), buildSlide()];
  const services = await createTestServices({ documents: [{ deck, slides }] });
  const container = await loadAppContainer(services);
  const { documentStore, saveStore } = await loadEditorStores(deck.id, container);
  const loadStoredDocument = () => container.deckRepository.loadDocument(deck.id);
  return {
    deck,
    services,
    loadStoredDocument,
    ...documentStore.getState(),
    ...saveStore.getState(),
  };
}

it('does not change updatedAt when nothing was edited', async () => {
  const { deck, selectSlide, saveChanges, loadStoredDocument } = await openEditor();
  selectSlide(1);

  await saveChanges();

  expect((await loadStoredDocument()).deck.updatedAt).toBe(deck.updatedAt);
});

it('sets updatedAt when an edit is saved', async () => {
  const { setLayout, saveChanges, loadStoredDocument } = await openEditor();
  const startTime = Date.now();
  setLayout('quote');

  await saveChanges();

  expect(Date.parse((await loadStoredDocument()).deck.updatedAt)).toBeGreaterThanOrEqual(startTime);
});

it('stores the edit of a failed write with a write that overlaps it', async () => {
  const { services, setLayout, selectSlide, saveChanges, loadStoredDocument } = await openEditor();
  await failNextTransaction(services);
  setLayout('quote');
  const firstSave = saveChanges();
  selectSlide(1);
  setLayout('closing');

  const results = await Promise.all([firstSave, saveChanges()]);

  expect(results).toEqual([false, true]);
  expect((await loadStoredDocument()).slides.map((slide) => slide.layout)).toEqual([
    'quote',
    'closing',
  ]);
});

it('stores an undo that happens while the edit is being written', async () => {
  const { setLayout, undoEdit, saveChanges, loadStoredDocument } = await openEditor();
  setLayout('quote');
  const firstSave = saveChanges();
  undoEdit();

  await Promise.all([firstSave, saveChanges()]);

  expect((await loadStoredDocument()).slides[0].layout).toBe('bullets');
});
