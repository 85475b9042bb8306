import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildDeck, buildSlide } from '@/testing/builders';
import { failNextQuery } from '@/testing/databaseFaults';
import { buildTitledDocument } from '@/testing/deckDocuments';
import { pressButton } from '@/testing/renderApp';
import { openDeck, renderMyDecks } from '@/testing/renderMyDecks';
import { advanceTime } from '@/testing/systemEvents';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function openEditor(document = buildTitledDocument('Pitch')) {
  const services = await renderMyDecks([document]);
  await openDeck(document.deck);
  await screen.findByRole('button', { name: 'Present' });
  return services;
}

async function renderPresenter(document) {
  const services = await openEditor(document);
  await pressButton('Present');
  await screen.findByRole('timer');
  return services;
}

function pressHardwareBack() {
  const [, handleBack] = addBackListener.mock.lastCall;
  return act(async () => handleBack());
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('slides', () => {
  it('shows the slide, its notes, the progress and the next slide', async () => {
    await renderPresenter();

    await pressButton('Next');

    expect(screen.getByLabelText('Current slide')).toHaveTextContent(/Heading 2/);
    expect(screen.getByText('Notes 2')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Slide 2 of 3' })).toBeOnTheScreen();
    expect(screen.getByText('Heading 3')).toBeOnTheScreen();
  });

  it('disables Next on the last slide', async () => {
    await renderPresenter(buildTitledDocument('Pitch', { slideCount: 2 }));

    await pressButton('Next');

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
    expect(screen.getByText('End of the deck')).toBeOnTheScreen();
  });

  it.each([
    [['increment'], '2 of 3: Heading 2'],
    [['decrement'], '1 of 3: Pitch'],
    [['increment', 'increment', 'increment', 'decrement'], '2 of 3: Heading 2'],
  ])(
    'stays within the deck for the screen reader actions %j',
    async (actionNames, expectedText) => {
      await renderPresenter();

      for (const actionName of actionNames) {
        fireEvent(screen.getByLabelText('Current slide'), 'accessibilityAction', {
          nativeEvent: { actionName },
        });
      }

      expect(screen.getByLabelText('Current slide')).toHaveAccessibilityValue({
        text: expectedText,
      });
    }
  );

  it('recovers from a failed load with Retry', async () => {
    const services = await openEditor();
    await failNextQuery(services);
    await pressButton('Present');

    await pressButton('Retry');

    expect(screen.getByText('Notes 1')).toBeOnTheScreen();
  });
});

describe('notes', () => {
  it.each([null, ' \n '])('explains the empty notes %j', async (speakerNotes) => {
    await renderPresenter({ deck: buildDeck(), slides: [buildSlide({ speakerNotes })] });

    expect(screen.getByText(/^No notes for this slide/)).toBeOnTheScreen();
  });

  it('aligns each paragraph by its own direction', async () => {
    const slides = [buildSlide({ speakerNotes: 'Python היא שפה.\nShow the demo.' })];

    await renderPresenter({ deck: buildDeck({ language: 'he' }), slides });

    expect(screen.getByText(/Python/)).toHaveStyle({ textAlign: 'right', writingDirection: 'rtl' });
    expect(screen.getByText('Show the demo.')).toHaveStyle({ textAlign: 'left' });
  });
});

describe('timer', () => {
  it('includes the time during which the app is suspended', async () => {
    await renderPresenter();
    await pressButton('Reset timer');

    jest.setSystemTime(Date.now() + 160_000);
    await advanceTime(1500);

    expect(screen.getByRole('timer')).toHaveTextContent('02:41');
  });

  it('stops while paused', async () => {
    await renderPresenter();
    await pressButton('Reset timer');
    await advanceTime(2000);

    await pressButton('Pause timer');
    await advanceTime(3000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('Paused at 00:02');
  });

  it('keeps running in full screen', async () => {
    await renderPresenter();
    await pressButton('Reset timer');

    await pressButton('Full screen');
    await advanceTime(5000);
    await pressButton('Exit full screen');

    expect(screen.getByRole('timer')).toHaveTextContent('00:05');
  });
});

describe.each([
  ['the button', pressButton],
  ["Android's Back", pressHardwareBack],
])('leaving by %s', (_description, pressExit) => {
  it('restores portrait after full screen', async () => {
    const { display } = await renderPresenter();
    await pressButton('Full screen');

    await pressExit('Exit full screen');

    expect(display.lockOrientation.mock.calls).toEqual([['landscape'], ['portrait']]);
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  it('releases keep-awake', async () => {
    const { display } = await renderPresenter();

    await pressExit('End presentation');

    expect(display.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  it('returns the editor to the slide last shown', async () => {
    await renderPresenter();
    await pressButton('Next');

    await pressExit('End presentation');

    expect(screen.getByText(/Slide 2 of 3/)).toBeOnTheScreen();
  });
});
