import { act, fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { DeckRepository } from '@/database/deckRepository';
import { buildDeck, buildSlide } from '@/testing/builders';
import { buildNumberedDocuments, buildTitledDocument } from '@/testing/deckDocuments';
import { openTab } from '@/testing/renderApp';
import { renderMyDecks, submitRename } from '@/testing/renderMyDecks';
import { advanceTime } from '@/testing/systemEvents';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///capture.jpg' }), release() {} };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image, release() {} }) },
  };
});

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const VISIBLE_ROW_COUNT = 2;
/** Scan data for each 8 x 8 block. A single color takes 14 bits without chroma subsampling. */
const BLANK_BYTES_PER_BLOCK = 14 / 8;
const SLIDE_BYTES_PER_BLOCK = 8;

/** Returns a JPEG of the drawn thumbnail's size, with metadata that is larger than its scan. */
function buildJpegDataUri(bytesPerBlock) {
  const { width, height } = screen.getByTestId('live-thumbnail', INCLUDE_HIDDEN).props.style;
  const blockCount = (width * height * PixelRatio.get() ** 2) / 64;
  const metadata = '\x00'.repeat(8000);
  const scan = '\x01'.repeat(blockCount * bytesPerBlock);
  return `data:image/jpeg;base64,${btoa(`\xFF\xD8${metadata}\xFF\xDA${scan}`)}`;
}

/** Opens My Decks, and sends the native events of a laid-out list whose image files are missing. */
async function renderWithEmptyCache(documents) {
  const services = await renderMyDecks(documents);
  const list = screen.getByTestId('deck-list');
  const height = list.props.getItemLayout(null, VISIBLE_ROW_COUNT).offset;
  await act(async () => {
    fireEvent(list, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
    for (const image of screen.getAllByTestId('cached-thumbnail', INCLUDE_HIDDEN)) {
      image.props.onError({ nativeEvent: { error: 'No such file' } });
    }
  });
  await advanceTime(100);
  return services;
}

beforeEach(() => {
  jest.useFakeTimers();
  captureRef.mockReset().mockImplementation(async () => buildJpegDataUri(SLIDE_BYTES_PER_BLOCK));
});

afterEach(() => jest.useRealTimers());

it('draws the first slide when its cached image is missing', async () => {
  await renderWithEmptyCache([buildTitledDocument('Pitch')]);

  expect(screen.getByTestId('live-thumbnail', INCLUDE_HIDDEN)).toHaveTextContent('Pitch');
});

it('loads slides only for the rows on screen', async () => {
  const documents = buildNumberedDocuments(30);
  const loadFirstSlide = jest.spyOn(DeckRepository.prototype, 'loadFirstSlide');

  await renderWithEmptyCache(documents);

  expect(loadFirstSlide.mock.calls.flat()).toEqual(
    documents.slice(0, VISIBLE_ROW_COUNT).map(({ deck }) => deck.id)
  );
});

it('stores a capture of the drawn slide', async () => {
  const services = await renderWithEmptyCache([buildTitledDocument('Pitch')]);

  await advanceTime(2000);

  expect(await services.thumbnailFiles.listFileNames()).toHaveLength(1);
});

it('discards a blank capture', async () => {
  captureRef.mockImplementation(async () => buildJpegDataUri(BLANK_BYTES_PER_BLOCK));
  const services = await renderWithEmptyCache([buildTitledDocument('Pitch')]);

  await advanceTime(2000);

  expect(captureRef).toHaveBeenCalledTimes(1);
  expect(await services.thumbnailFiles.listFileNames()).toEqual([]);
});

it('discards a capture during which the screen loses focus', async () => {
  let resolveCapture;
  captureRef.mockImplementation(() => new Promise((resolve) => (resolveCapture = resolve)));
  const services = await renderWithEmptyCache([buildTitledDocument('Pitch')]);
  await advanceTime(2000);

  await openTab('Home');
  resolveCapture(buildJpegDataUri(SLIDE_BYTES_PER_BLOCK));
  await advanceTime(100);

  expect(await services.thumbnailFiles.listFileNames()).toEqual([]);
});

it('does not capture a slide with a photo', async () => {
  const slides = [buildSlide({ layout: 'photoSplit', photoUri: 'street.jpg' })];
  await renderWithEmptyCache([{ deck: buildDeck(), slides }]);

  await advanceTime(2000);

  expect(screen.getByTestId('live-thumbnail', INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(captureRef).not.toHaveBeenCalled();
});

it('requests another image after an edit', async () => {
  await renderMyDecks([buildTitledDocument('Pitch')]);
  const getSource = () => screen.getByTestId('cached-thumbnail', INCLUDE_HIDDEN).props.source;
  const staleSource = getSource();

  await submitRename('Pitch', 'Seed round');

  expect(getSource()).not.toEqual(staleSource);
});
