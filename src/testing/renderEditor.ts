import { act, fireEvent, screen } from '@testing-library/react-native';

import { initializeDatabase } from '@/database/database';
import { DeckRepository } from '@/database/deckRepository';

import { buildDeck, buildSlide } from './builders';
import { changeText, openTab, pressButton, renderApp } from './renderApp';
import { createTestServices } from './testServices';

/** Opens a deck of `slides` from My Decks. `loadStored` reads it back from the database. */
export async function renderEditor({ slides = [buildSlide()], ...serviceOptions } = {}) {
  const deck = buildDeck();
  const services = await createTestServices({ ...serviceOptions, documents: [{ deck, slides }] });
  const repository = new DeckRepository(await initializeDatabase(await services.openDatabase()));
  for (const { photoUri } of slides) {
    if (photoUri) await services.photoFiles.importFile('file:///original.jpg', photoUri);
  }

  await renderApp(services);
  await openTab('My Decks');
  await openDeck(deck);
  await screen.findByRole('button', { name: 'Export' });
  return { deck, services, loadStored: () => repository.loadDocument(deck.id) };
}

export function openDeck(deck) {
  return pressButton(new RegExp(`^${deck.title}, `));
}

/** Taps the text whose input has the accessible name `label`. */
export function startEditing(label) {
  return pressButton(new RegExp(`^(Edit|Add) ${label}(:|$)`, 'i'));
}

export async function typeText(label, text) {
  await startEditing(label);
  await changeText(label, text);
}

export function fireInputEvent(label, eventName, nativeEvent = {}) {
  const input = screen.getByLabelText(label);
  return act(async () => fireEvent(input, eventName, { nativeEvent, preventDefault() {} }));
}

export async function pressButtonTwice(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
