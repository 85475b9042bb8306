import { loadAppContainer } from '@/store/appContainer';
import { buildDeck, buildSlide } from '@/testing/builders';
import { createTestServices, failNextTransaction } from '@/testing/testServices';

import { loadEditorStores } from './editorStores';

async function openEditor() {
  const deck = buildDeck();
  const slides = [buildSlide(), buildSlide()];
  const services = await createTestServices({ documents: [{ deck, slides }] });
  const container = await loadAppContainer(services);
  const { documentStore, saveStore } = await loadEditorStores(deck.id, container);
  const loadStored = () => container.deckRepository.loadDocument(deck.id);
  return { deck, services, loadStored, ...documentStore.getState(), ...saveStore.getState() };
}

it('does not change updatedAt when nothing was edited', async () => {
  const { deck, selectSlide, saveChanges, loadStored } = await openEditor();
  selectSlide(1);

  await saveChanges();

  expect((await loadStored()).deck.updatedAt).toBe(deck.updatedAt);
});

it('sets updatedAt when an edit is saved', async () => {
  const { setLayout, saveChanges, loadStored } = await openEditor();
  const startTime = Date.now();
  setLayout('quote');

  await saveChanges();

  expect(Date.parse((await loadStored()).deck.updatedAt)).toBeGreaterThanOrEqual(startTime);
});

it('stores the edit of a failed write with a write that overlaps it', async () => {
  const { services, setLayout, selectSlide, saveChanges, loadStored } = await openEditor();
  await failNextTransaction(services);
  setLayout('quote');
  const firstSave = saveChanges();
  selectSlide(1);
  setLayout('closing');

  const results = await Promise.all([firstSave, saveChanges()]);

  expect(results).toEqual([false, true]);
  expect((await loadStored()).slides.map((slide) => slide.layout)).toEqual(['quote', 'closing']);
});

it('stores an undo that happens while the edit is being written', async () => {
  const { setLayout, undoEdit, saveChanges, loadStored } = await openEditor();
  setLayout('quote');
  const firstSave = saveChanges();
  undoEdit();

  await Promise.all([firstSave, saveChanges()]);

  expect((await loadStored()).slides[0].layout).toBe('bullets');
});
