import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import { failAllTransactions } from '@/testing/databaseFaults';
import { changeText, pressButton } from '@/testing/renderApp';
import { fireInputEvent, renderEditor, typeText } from '@/testing/renderEditor';
import { advanceTime, mockAppState } from '@/testing/systemEvents';

const setAppState = mockAppState();

let services;
let loadStoredDocument;

jest.useFakeTimers();

beforeEach(async () => {
  ({ services, loadStoredDocument } = await renderEditor({ billingState: 'pro' }));
  await typeText('Heading', 'Typed');
});

async function loadHeading() {
  return (await loadStoredDocument()).slides[0].heading;
}

it('saves 500 ms after the last keystroke', async () => {
  await advanceTime(400);
  await changeText('Heading', 'Typed more');

  await advanceTime(499);
  const headingBeforeDebounce = await loadHeading();
  await advanceTime(1);

  expect(headingBeforeDebounce).not.toContain('Typed');
  expect(await loadHeading()).toBe('Typed more');
});

it.each([
  ['blur', () => fireInputEvent('Heading', 'blur')],
  ['Done', () => pressButton('Done')],
  ['Back', () => pressButton('Back')],
  ['backgrounding', () => setAppState('background')],
  ['unmount', () => screen.unmountAsync()],
])('saves a keystroke at once on %s', async (_, performAction) => {
  await performAction();

  expect(await loadHeading()).toBe('Typed');
});

it('exports a keystroke made within the debounce interval', async () => {
  await pressButton('Done');

  await pressButton('Export');

  await screen.findByText('Your .pptx is ready');
  const [, bytes] = services.exportFiles.writePptx.mock.calls[0];
  expect(strFromU8(unzipSync(bytes)['ppt/slides/slide1.xml'])).toContain('Typed');
});

describe('after a failed write', () => {
  let restoreTransactions;

  beforeEach(async () => {
    restoreTransactions = await failAllTransactions(services);
    await pressButton('Done');
  });

  it('shows the failure and keeps the edit', () => {
    expect(screen.getByText(/Your changes couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit heading: Typed' })).toBeOnTheScreen();
  });

  it('stores the edit on Retry', async () => {
    restoreTransactions();

    await pressButton('Retry');

    expect(await loadHeading()).toBe('Typed');
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it.each(['Export', 'Present'])('stays in the editor on %s', async (label) => {
    await pressButton(label);

    expect(screen.getByRole('button', { name: 'Edit heading: Typed' })).toBeOnTheScreen();
  });

  it('keeps the edit when the presenter chooses to stay', async () => {
    await pressButton('Back');

    await pressButton('Stay');

    expect(screen.getByRole('button', { name: 'Edit heading: Typed' })).toBeOnTheScreen();
  });

  it('closes when the presenter chooses to leave', async () => {
    await pressButton('Back');

    await pressButton('Leave');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
