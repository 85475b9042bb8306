import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { encode } from 'upng-js';

import { devicePhotos } from './photos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///picked.heic' }] };
const CANCELLED = { canceled: true, assets: null };

beforeEach(() => jest.resetAllMocks());

function mockManipulator(width = 4000, height = 3000, alpha = 255) {
  const pixels = new Uint8Array(64 * 64 * 4).fill(alpha);
  const base64 = Buffer.from(encode([pixels.buffer], 64, 64, 0)).toString('base64');
  const image = {
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///saved.jpg', width, height, base64 }),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

it.each([
  [PICKED, { status: 'picked', uri: 'file:///picked.heic' }],
  [CANCELLED, { status: 'cancelled' }],
])('returns gallery result %j without asking for a permission', async (result, expectedResult) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);

  expect(await devicePhotos.pickImage('gallery')).toEqual(expectedResult);
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  [true, 'picked'],
  [false, 'denied'],
])('with camera permission %j, the status is %s', async (granted, expectedStatus) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED);

  expect((await devicePhotos.pickImage('camera')).status).toBe(expectedStatus);
});

it.each([
  [PICKED, 'file:///picked.heic'],
  [CANCELLED, null],
  [{ code: 'ERR_PICKER', message: 'Failed' }, null],
  [null, null],
])('converts pending result %j to %j', async (result, expectedUri) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await devicePhotos.getInterruptedPick()).toBe(expectedUri);
});

it.each([
  [255, 'jpeg', 'jpg'],
  [0, 'png', 'png'],
])('re-encodes a picked image with alpha %i as %s', async (alpha, format, fileExtension) => {
  const { image } = mockManipulator(4000, 3000, alpha);

  const result = await devicePhotos.decodeImage('file:///picked.heic');

  expect(result).toMatchObject({ width: 4000, height: 3000, fileExtension });
  expect(image.saveAsync).toHaveBeenLastCalledWith(expect.objectContaining({ format }));
});

it.each([
  [8064, 6048, { width: 4096 }],
  [6048, 8064, { height: 4096 }],
])('reduces a %i x %i image before it is shown', async (width, height, expectedSize) => {
  const { context } = mockManipulator(width, height);

  await devicePhotos.decodeImage('file:///picked.heic');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it.each([
  [4000, [[{ width: 1600, height: 1200 }]]],
  [800, []],
])('limits a crop of width %i to 1600 px without enlarging it', async (width, expectedCalls) => {
  const { context } = mockManipulator();
  const rectangle = { originX: 0, originY: 0, width, height: width * 0.75 };

  await devicePhotos.cropImage('file:///upright.jpg', rectangle);

  expect(context.crop).toHaveBeenCalledWith(rectangle);
  // The last call makes the transparency sample.
  expect(context.resize.mock.calls.slice(0, -1)).toEqual(expectedCalls);
});

it('releases the native bitmaps when saving fails', async () => {
  const { context, image } = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error('No space left'));

  await expect(devicePhotos.decodeImage('file:///picked.heic')).rejects.toThrow('No space left');

  // The picked image and its transparency sample.
  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(2);
});

it.each([
  ['ImagePicker', false],
  ['ImageManipulator', false],
  ['thumbnails', true],
])('after deleteTemporaryFiles, a file in %s exists: %s', async (directoryName, expectedExists) => {
  const file = new File(Paths.cache, directoryName, 'photo.jpg');
  file.create({ intermediates: true });

  await devicePhotos.deleteTemporaryFiles();

  expect(file.exists).toBe(expectedExists);
});
