import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderHome } from './renderApp';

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

