import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDeck, buildSlide } from './builders';
import { changeText, openTab, pressButton, renderApp } from './renderApp';
import { openDeck } from './renderMyDecks';
import { createTestServices, openDeckRepository } from './testServices';

/** Opens a deck of `slides` from My Decks. `loadStoredDocument` reads it back from the database. */
export async function renderEditor({ slides = [buildSlide()], ...serviceOptions } = {}) {
  const deck = buildDeck();
  const services = await createTestServices({ ...serviceOptions, documents: [{ deck, slides }] });
  const repository = await openDeckRepository(services);
  for (const { photoUri } of slides) {
    if (photoUri) await services.photoFiles.importFile('file:///original.jpg', photoUri);
  }

  await renderApp(services);
  await openTab('My Decks');
  await openDeck(deck);
  await screen.findByRole('button', { name: 'Export' });
  return { deck, services, loadStoredDocument: () => repository.loadDocument(deck.id) };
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
