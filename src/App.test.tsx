import { renderAsync, screen } from '@testing-library/react-native';

import * as sceneModule from '@/scene/buildSlideScene';
import { buildDeck, buildSlide } from '@/testing/builders';
import { pressButton } from '@/testing/renderApp';
import { createTestServices } from '@/testing/testServices';

import { createApp } from './App';

jest.useFakeTimers();

let services;

beforeEach(async () => {
  // React logs each error that an error boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  services = await createTestServices({
    documents: [{ deck: buildDeck(), slides: [buildSlide()] }],
  });
});

async function launchApp() {
  const App = createApp(services);
  await renderAsync(<App />);
}

it('shows the recovery screen when the database cannot be opened', async () => {
  services.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));

  await launchApp();

  expect(await screen.findByText('Deckbeam hit a problem')).toBeOnTheScreen();
});

it('shows the recovery screen after a render error', async () => {
  const sceneSpy = jest.spyOn(sceneModule, 'buildSlideScene').mockImplementation(() => {
    throw new Error('Render failure');
  });

  await launchApp();

  expect(await screen.findByText('Deckbeam hit a problem')).toBeOnTheScreen();
  sceneSpy.mockRestore();
});

it('starts with the stored decks intact on Try again', async () => {
  const connection = await services.openDatabase();
  services.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
  await launchApp();

  await pressButton('Try again');

  await screen.findByLabelText('Topic');
  expect(await connection.getAllAsync('SELECT id FROM slides', [])).toHaveLength(1);
});
