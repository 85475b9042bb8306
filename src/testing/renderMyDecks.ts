import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { changeText, openTab, pressButton, renderHome } from './renderApp';

export async function renderMyDecks(documents, options) {
  const services = await renderHome({ documents, ...options });
  await openTab('My Decks');
  return services;
}

export function openDeck(deck) {
  return pressButton(new RegExp(`^${deck.title}, `));
}

export function getDeckTitles() {
  return screen
    .queryAllByLabelText(/^Options for /)
    .map((button) => button.props.accessibilityLabel.replace('Options for ', ''));
}

export async function selectMenuItem(title, label) {
  await pressButton(`Options for ${title}`);
  await pressButton(label);
}

export async function submitRename(title, newTitle) {
  await selectMenuItem(title, 'Rename');
  await changeText('Deck title', newTitle);
  await pressButton('Save');
}

export async function confirmDeletion() {
  const dialog = within(screen.getByLabelText('Delete this deck?'));
  await act(async () => fireEvent.press(dialog.getByRole('button', { name: 'Delete' })));
}
