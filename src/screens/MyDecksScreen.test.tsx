import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { failNextQuery, failNextTransaction } from '@/testing/databaseFaults';
import {
  buildFailedDocument,
  buildNumberedDocuments,
  buildTitledDocument,
} from '@/testing/deckDocuments';
import { changeText, openTab, pressButton, renderApp, renderHome } from '@/testing/renderApp';
import {
  confirmDeletion,
  getDeckTitles,
  renderMyDecks,
  selectMenuItem,
} from '@/testing/renderMyDecks';
import { createTestServices, openDeckRepository } from '@/testing/testServices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('list', () => {
  it('shows the title, slide count and last-edited date', async () => {
    const updatedAt = new Date('2024-01-04T12:00').toISOString();

    await renderMyDecks([buildTitledDocument('Pitch', { slideCount: 6, updatedAt })]);

    expect(screen.getByText('Pitch')).toBeOnTheScreen();
    expect(screen.getByText('6 slides · 4 Jan 2024')).toBeOnTheScreen();
  });

  it('opens Home from the empty state', async () => {
    await renderMyDecks([]);

    await pressButton('Start a deck');

    expect(screen.getByLabelText('Topic')).toBeOnTheScreen();
  });

  it('shows a loading state until the first query resolves', async () => {
    const services = await createTestServices();
    await renderApp(services);
    jest.spyOn(await services.openDatabase(), 'getAllAsync').mockReturnValue(new Promise(() => {}));

    await openTab('My Decks');

    expect(screen.getByRole('progressbar', { name: 'Loading decks' })).toBeOnTheScreen();
  });

  it('recovers from a failed load with Retry', async () => {
    const services = await createTestServices({ documents: [buildTitledDocument('Pitch')] });
    await renderApp(services);
    await failNextQuery(services);
    await openTab('My Decks');

    await pressButton('Retry');

    expect(getDeckTitles()).toEqual(['Pitch']);
  });

  it('generates a failed deck again from its stored options', async () => {
    const services = await renderMyDecks([
      buildFailedDocument('Volcanoes', { language: 'es', style: 'bold' }),
    ]);
    services.generation.generateSlides.mockReturnValue(new Promise(() => {}));

    await pressButton('Retry Volcanoes');

    const [[{ body }]] = services.generation.generateSlides.mock.calls;
    expect(body).toMatchObject({ topic: 'Volcanoes', language: 'es', style: 'bold' });
  });

  it('retains a deck that could not be marked failed when its retry is cancelled', async () => {
    const services = await renderHome();
    const repository = await openDeckRepository(services);
    await repository.saveDocument(buildFailedDocument('Volcanoes', { status: 'generating' }));
    services.generation.generateSlides.mockReturnValue(new Promise(() => {}));
    await openTab('My Decks');
    await pressButton('Retry Volcanoes');

    await pressButton('Cancel');

    expect(getDeckTitles()).toEqual(['Volcanoes']);
  });
});

describe('search', () => {
  it.each([
    ['cafe', 'Café'],
    ['ИСТОРИЯ', 'История'],
    ['100%', '100% renewable'],
  ])('matches %j to %j only', async (query, expectedTitle) => {
    const titles = ['Café', 'История', '100% renewable', '100 ideas'];
    await renderMyDecks(titles.map((title) => buildTitledDocument(title)));

    await changeText('Search by title', query);

    expect(getDeckTitles()).toEqual([expectedTitle]);
  });

  it('offers all decks when none matches', async () => {
    await renderMyDecks(buildNumberedDocuments(2));
    await changeText('Search by title', 'budget');

    await pressButton('Show all decks');

    expect(getDeckTitles()).toEqual(['Deck 1', 'Deck 2']);
  });
});

describe('menu', () => {
  it('makes one copy for a double tap on Duplicate', async () => {
    await renderMyDecks([buildTitledDocument('Pitch')]);
    await pressButton('Options for Pitch');
    const duplicateButton = await screen.findByRole('button', { name: 'Duplicate' });

    await act(async () => fireEvent.press(duplicateButton));
    await act(async () => fireEvent.press(duplicateButton));

    expect(getDeckTitles()).toEqual(['Pitch (copy)', 'Pitch']);
  });

  it('reports a failed duplication', async () => {
    const services = await renderMyDecks([buildTitledDocument('Pitch')]);
    await failNextTransaction(services);

    await selectMenuItem('Pitch', 'Duplicate');

    expect(await screen.findByText(/^Couldn't duplicate the deck/)).toBeOnTheScreen();
  });

  it('retains the typed title when renaming fails', async () => {
    const services = await renderMyDecks([buildTitledDocument('Pitch')]);
    await selectMenuItem('Pitch', 'Rename');
    await changeText('Deck title', 'Seed round');
    await failNextTransaction(services);

    await pressButton('Save');

    expect(screen.getByText(/^Couldn't save the title/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Deck title')).toHaveDisplayValue('Seed round');
  });

  it('retains the deck when its deletion is cancelled', async () => {
    await renderMyDecks([buildTitledDocument('Pitch')]);
    await selectMenuItem('Pitch', 'Delete');

    await pressButton('Cancel');

    expect(getDeckTitles()).toEqual(['Pitch']);
  });

  it('reports a failed deletion and retains the deck', async () => {
    const services = await renderMyDecks([buildTitledDocument('Pitch')]);
    await selectMenuItem('Pitch', 'Delete');
    await failNextTransaction(services);

    await confirmDeletion();

    expect(await screen.findByText(/^Couldn't delete the deck/)).toBeOnTheScreen();
    expect(getDeckTitles()).toEqual(['Pitch']);
  });

  it.each(['Share as PDF', 'Export as .pptx'])(
    'opens the Paywall for a free user on %j',
    async (label) => {
      await renderMyDecks([buildTitledDocument('Pitch')]);

      await selectMenuItem('Pitch', label);

      expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    }
  );

  it.each([
    ['Share as PDF', 'Pitch.pdf'],
    ['Export as .pptx', 'Pitch.pptx'],
  ])('shares a file for a Pro user on %j', async (label, fileName) => {
    const { exportFiles } = await renderMyDecks([buildTitledDocument('Pitch')], {
      billingState: 'pro',
    });

    await selectMenuItem('Pitch', label);

    await waitFor(() =>
      expect(exportFiles.shareFile).toHaveBeenCalledWith(expect.objectContaining({ fileName }))
    );
  });

  it('offers neither a copy nor an export of a failed deck', async () => {
    await renderMyDecks([buildFailedDocument('Volcanoes')]);

    await pressButton(/^Volcanoes, Failed/);

    expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Duplicate|PDF|pptx/ })).toEqual([]);
  });
});
