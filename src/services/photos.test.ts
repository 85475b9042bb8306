import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { devicePhotos } from './photos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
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

function mockManipulator(width = 4000, height = 3000) {
  const image = {
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///saved.jpg', width, height }),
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

it('re-encodes a picked image as JPEG', async () => {
  const { image } = mockManipulator();

  const result = await devicePhotos.decodeImage('file:///picked.heic');

  expect(result).toEqual({ uri: 'file:///saved.jpg', width: 4000, height: 3000 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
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
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it('releases the native bitmaps when saving fails', async () => {
  const { context, image } = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error('No space left'));

  await expect(devicePhotos.decodeImage('file:///picked.heic')).rejects.toThrow('No space left');

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});
