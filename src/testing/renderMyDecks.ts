import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from './renderApp';
import { createTestServices } from './testServices';

export async function renderMyDecks(documents, options) {
  const services = await createTestServices({ documents, ...options });
  await renderApp(services);
  await openTab('My Decks');
  return services;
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

export async function failNextQuery(services) {
  jest
    .spyOn(await services.openDatabase(), 'getAllAsync')
    .mockRejectedValueOnce(new Error('disk I/O error'));
}
