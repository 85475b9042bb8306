import { screen, waitFor } from '@testing-library/react-native';

import { GenerationError } from '@/api/generationError';
import { buildSlide } from '@/testing/builders';
import { failNextQuery } from '@/testing/databaseFaults';
import {
  changeText,
  openTab,
  pressButton,
  pressButtonTwice,
  pressControl,
} from '@/testing/renderApp';
import { renderEditor } from '@/testing/renderEditor';
import { openDeck } from '@/testing/renderMyDecks';

jest.useFakeTimers();

function buildSlides(...headings) {
  return headings.map((heading) => buildSlide({ heading }));
}

async function loadHeadings(loadStoredDocument) {
  const { slides } = await loadStoredDocument();
  return slides.map((slide) => slide.heading);
}

it('offers Retry when the deck cannot be read', async () => {
  const { deck, services } = await renderEditor();
  await pressButton('Back');
  await failNextQuery(services);
  await openDeck(deck);
  await screen.findByText("This deck couldn't be opened");

  await pressButton('Retry');

  expect(await screen.findByText('Slide 1 of 1')).toBeOnTheScreen();
});

it('inserts one slide after the current one for a double tap on a template', async () => {
  const { loadStoredDocument } = await renderEditor({ slides: buildSlides('A', 'B') });
  await pressButton('Add slide');

  await pressButtonTwice('Quote');

  const { slides } = await loadStoredDocument();
  expect(slides.map((slide) => slide.layout)).toEqual(['bullets', 'quote', 'bullets']);
  expect(screen.getByText('Slide 2 of 3')).toBeOnTheScreen();
});

it('duplicates the current slide once for a double tap', async () => {
  const { loadStoredDocument } = await renderEditor({ slides: buildSlides('A', 'B') });

  await pressButtonTwice('Duplicate');

  expect(await loadHeadings(loadStoredDocument)).toEqual(['A', 'A', 'B']);
});

it.each(['Add slide', 'Duplicate'])('explains the limit for %s at 200 slides', async (tool) => {
  await renderEditor({ slides: buildSlides(...Array(200).fill('A')) });

  await pressButton(tool);

  expect(screen.getByText('A deck holds up to 200 slides.')).toBeOnTheScreen();
});

it('deletes the last slide after confirmation', async () => {
  const { loadStoredDocument } = await renderEditor({ slides: buildSlides('A', 'B') });
  await pressControl('radio', 'Slide 2');

  await pressButton('Delete');
  await pressButton('Delete slide');

  expect(await loadHeadings(loadStoredDocument)).toEqual(['A']);
  expect(screen.getByText('Slide 1 of 1')).toBeOnTheScreen();
});

it('disables Delete on the only slide', async () => {
  await renderEditor();

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it.each([
  ['To start', 'CABDE'],
  ['Move earlier', 'ACBDE'],
  ['Move later', 'ABDCE'],
  ['To end', 'ABDEC'],
])('reorders with "%s"', async (label, expectedOrder) => {
  const { loadStoredDocument } = await renderEditor({ slides: buildSlides(...'ABCDE') });
  await pressControl('radio', 'Slide 3');
  await pressButton('Reorder');

  await pressButton(label);

  expect(await loadHeadings(loadStoredDocument)).toEqual([...expectedOrder]);
});

it('stores a style and an accent while the Theme sheet is open', async () => {
  const { loadStoredDocument } = await renderEditor();
  await pressButton('Theme');

  await pressControl('radio', 'Bold');
  await pressControl('radio', 'Orange');

  expect((await loadStoredDocument()).deck).toMatchObject({ style: 'bold', accentHex: '#F97316' });
});

it.each([
  ['header', /^Rename /],
  ["slide's footer", 'Edit deck title'],
])('renames the deck from the %s', async (_, buttonName) => {
  const { loadStoredDocument } = await renderEditor();
  await pressButton(buttonName);

  await changeText('Deck title', 'Shade for all');
  await pressButton('Save');

  expect((await loadStoredDocument()).deck.title).toBe('Shade for all');
});

it('shows the slide last presented, also when it is the same as the time before', async () => {
  await renderEditor({ slides: buildSlides('A', 'B') });

  for (let presentationCount = 0; presentationCount < 2; presentationCount += 1) {
    await pressControl('radio', 'Slide 1');
    await pressButton('Present');
    await pressButton('Next');
    await pressButton('End presentation');
  }

  expect(await screen.findByRole('radio', { name: 'Slide 2' })).toBeChecked();
});

describe('Regenerate', () => {
  async function regenerateDeck() {
    await pressButton('Regenerate');
    await pressButton('Replace');
  }

  it('replaces the slides and counts the generation', async () => {
    const { deck, loadStoredDocument } = await renderEditor();

    await regenerateDeck();

    expect(await screen.findByText('Slide 1 of 6')).toBeOnTheScreen();
    expect((await loadStoredDocument()).deck).toMatchObject({
      title: deck.title,
      generationCount: 2,
    });
  });

  it('retains the same topic typed on Home', async () => {
    const { deck } = await renderEditor();
    await pressButton('Back');
    await openTab('Home');
    await changeText('Topic', deck.topic);
    await openTab('My Decks');
    await openDeck(deck);

    await regenerateDeck();
    await screen.findByText('Slide 1 of 6');

    const topicInput = screen.getByLabelText('Topic', { includeHiddenElements: true });
    expect(topicInput).toHaveDisplayValue(deck.topic);
  });

  it('can be undone', async () => {
    const { loadStoredDocument } = await renderEditor({ slides: buildSlides('A', 'B') });
    await regenerateDeck();

    await pressButton('Undo');

    expect(await loadHeadings(loadStoredDocument)).toEqual(['A', 'B']);
  });

  it.each([
    ['fails', () => Promise.reject(new GenerationError('network', 'Connection lost')), 'Back'],
    ['is cancelled', () => new Promise(() => {}), 'Cancel'],
  ])('leaves the deck untouched when it %s', async (_, generateSlides, exitLabel) => {
    const slides = buildSlides('A', 'B');
    const { deck, services, loadStoredDocument } = await renderEditor({ slides });
    services.generation.generateSlides.mockImplementation(generateSlides);

    await regenerateDeck();
    await pressButton(exitLabel);

    expect(await screen.findByText('Slide 1 of 2')).toBeOnTheScreen();
    expect(await loadStoredDocument()).toEqual({ deck, slides });
  });

  it('opens the Paywall without a request when the free quota is used up', async () => {
    const { services } = await renderEditor({ generationsUsed: 2 });

    await regenerateDeck();

    await waitFor(() => expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled());
    expect(services.generation.generateSlides).not.toHaveBeenCalled();
  });
});
