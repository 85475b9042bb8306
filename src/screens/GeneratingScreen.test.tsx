import { act, screen, waitFor } from '@testing-library/react-native';

import { GenerationError } from '@/api/generationError';
import { buildGeneratedSlides } from '@/testing/builders';
import { failNextTransaction } from '@/testing/databaseFaults';
import {
  changeText,
  openTab,
  pressButton,
  pressButtonTwice,
  pressControl,
  renderApp,
} from '@/testing/renderApp';
import { confirmDeletion, selectMenuItem, submitRename } from '@/testing/renderMyDecks';
import { setBillingState } from '@/testing/systemEvents';
import { createTestServices, openDeckRepository } from '@/testing/testServices';

const TOPIC = 'How volcanoes form';
const SLIDES = buildGeneratedSlides(10);
const OUTLINE_SLIDES = SLIDES.map(({ layout }, position) => ({
  position,
  layout,
  heading: `Outline heading ${position + 1}`,
}));
const SECTIONS = [
  { title: 'Magma', slides: OUTLINE_SLIDES.slice(0, 2) },
  { title: 'Pressure', slides: OUTLINE_SLIDES.slice(2, 6) },
  { title: 'Eruption', slides: OUTLINE_SLIDES.slice(6) },
];

jest.useFakeTimers();

let services;
let pendingRequests;

beforeEach(async () => {
  services = await createTestServices();
  pendingRequests = [];
  services.generation.generateSlides.mockImplementation(
    (request) =>
      new Promise((resolve, reject) => {
        pendingRequests.push({ ...request, resolve, reject });
        request.signal.addEventListener('abort', () => reject(new GenerationError('network', '')));
      })
  );
  await renderApp(services);
  await changeText('Topic', TOPIC);
});

async function receiveSlides(positions) {
  const slides = SLIDES.map((slide, position) => (positions.includes(position) ? slide : null));
  await act(async () => pendingRequests.at(-1).onProgress({ sections: SECTIONS, slides }));
}

async function resolveRequest() {
  await act(async () => pendingRequests.at(-1).resolve(SLIDES));
}

async function rejectRequest(errorType) {
  await act(async () => pendingRequests.at(-1).reject(new GenerationError(errorType, '')));
}

async function queryStoredDecks() {
  const connection = await services.openDatabase();
  return connection.getAllAsync('SELECT status, slideCount FROM decks', []);
}

it.each([
  ['free', null],
  ['pro', 'AppStore dev-pro:test-subscription'],
])('in billing state %s, sends purchaseProof %j', async (billingState, expectedProof) => {
  await setBillingState(services, billingState);

  await pressButton('Generate');

  expect(pendingRequests[0].purchaseProof).toBe(expectedProof);
});

describe('progress', () => {
  beforeEach(() => pressButton('Generate'));

  it('shows outline headings on the placeholders', async () => {
    await receiveSlides([]);

    expect(screen.getAllByText(/^Outline heading/)).toHaveLength(10);
  });

  it('names the first unfinished section', async () => {
    await receiveSlides([0, 1, 2, 6, 7, 8, 9]);

    expect(await screen.findByText('Writing section 2 of 3')).toBeOnTheScreen();
  });

  it('withholds a slide until every earlier slide has arrived', async () => {
    await receiveSlides([0, 2]);

    await screen.findByText('1 of 10 slides');
    expect(screen.getByText('Outline heading 3')).toBeOnTheScreen();
  });
});

describe('success', () => {
  it('sends one request for a double tap on Generate', async () => {
    await pressButtonTwice('Generate');

    expect(pendingRequests).toHaveLength(1);
  });

  it('stores the finished deck', async () => {
    await pressButton('Generate');

    await resolveRequest();

    expect(await queryStoredDecks()).toEqual([{ status: 'ready', slideCount: 10 }]);
  });

  it('clears the topic on Home', async () => {
    await pressButton('Generate');

    await resolveRequest();

    expect(screen.getByLabelText('Topic', { includeHiddenElements: true })).toHaveDisplayValue('');
  });

  it('uses one generation', async () => {
    await pressButton('Generate');

    await resolveRequest();

    expect(screen.getByText('1 free today', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  beforeEach(() => pressButton('Generate'));

  it('stores nothing', async () => {
    await pressButton('Cancel');

    expect(await queryStoredDecks()).toEqual([]);
  });

  it('aborts the request', async () => {
    await pressButton('Cancel');

    expect(pendingRequests[0].signal.aborted).toBe(true);
  });

  it('returns to Home with the topic intact', async () => {
    await pressButton('Cancel');

    expect(screen.getByLabelText('Topic')).toHaveDisplayValue(TOPIC);
  });

  it('retains the failed deck when it interrupts a retry', async () => {
    await rejectRequest('server');
    await pressButton('Retry');

    await pressButton('Cancel');

    expect(await queryStoredDecks()).toEqual([{ status: 'failed', slideCount: 0 }]);
  });
});

describe('failure', () => {
  beforeEach(() => pressButton('Generate'));

  it.each([
    ['network', 'The connection failed'],
    ['timeout', 'That took too long'],
    ['server', 'Our server had a problem'],
    ['invalidResponse', 'The slides came back unreadable'],
    ['dailyLimit', 'Daily limit reached'],
    ['topicRefused', "We can't write about that"],
  ])('shows the message for a %s error', async (errorType, expectedTitle) => {
    await rejectRequest(errorType);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('fails as soon as the device goes offline', async () => {
    await act(async () => services.network.setOnline(false));

    expect(screen.getByRole('heading', { name: 'The connection dropped' })).toBeOnTheScreen();
  });

  it.each([
    ['server', '2 free today'],
    ['dailyLimit', '0 free today'],
  ])('leaves the quota after a %s error at "%s"', async (errorType, expectedLabel) => {
    await rejectRequest(errorType);

    await pressButton('Back');

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('completes the same deck on Retry', async () => {
    await rejectRequest('server');

    await pressButton('Retry');
    await resolveRequest();

    expect(await queryStoredDecks()).toEqual([{ status: 'ready', slideCount: 10 }]);
  });

  it('retries a failed write without a second request', async () => {
    await failNextTransaction(services);
    await resolveRequest();

    await pressButton('Retry');

    expect(await queryStoredDecks()).toEqual([{ status: 'ready', slideCount: 10 }]);
  });

  it('marks a deck failed at launch if the app was terminated while generating', async () => {
    await screen.unmountAsync();

    await renderApp(services);

    await waitFor(async () =>
      expect(await queryStoredDecks()).toEqual([{ status: 'failed', slideCount: 0 }])
    );
  });
});

describe('the topic of a failed deck, generated again from Home', () => {
  async function generateFromHome() {
    await openTab('Home');
    await pressButton('Generate');
  }

  beforeEach(async () => {
    await pressButton('Generate');
    await rejectRequest('server');
    await pressButton('Back');
  });

  it('completes the same deck', async () => {
    await generateFromHome();
    await resolveRequest();

    expect(await queryStoredDecks()).toEqual([{ status: 'ready', slideCount: 10 }]);
  });

  it('completes the same deck after a cancelled attempt', async () => {
    await generateFromHome();
    await pressButton('Cancel');

    await generateFromHome();
    await resolveRequest();

    expect(await queryStoredDecks()).toEqual([{ status: 'ready', slideCount: 10 }]);
  });

  it('uses the options that are now selected', async () => {
    await pressControl('radio', 'Editorial');

    await generateFromHome();

    expect(pendingRequests.at(-1).body.style).toBe('editorial');
  });

  it('retains a title given in My Decks', async () => {
    await openTab('My Decks');
    await submitRename(TOPIC, 'Geography lesson');

    await generateFromHome();
    await resolveRequest();

    const repository = await openDeckRepository(services);
    expect(await repository.listDecks('', 10)).toMatchObject([
      { title: 'Geography lesson', status: 'ready' },
    ]);
  });

  it('stores nothing on Cancel if that deck was deleted', async () => {
    await openTab('My Decks');
    await selectMenuItem(TOPIC, 'Delete');
    await confirmDeletion();

    await generateFromHome();
    await pressButton('Cancel');

    expect(await queryStoredDecks()).toEqual([]);
  });
});
