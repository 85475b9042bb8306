import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { deviceDisplay } from './display';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['landscape', OrientationLock.LANDSCAPE],
  ['portrait', OrientationLock.PORTRAIT_UP],
])('locks %s', async (orientation, expectedLock) => {
  await deviceDisplay.lockOrientation(orientation);

  expect(lockAsync).toHaveBeenCalledWith(expectedLock);
});

it.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])('sets keep-awake to %s', async (isEnabled, expectedFunction) => {
  await deviceDisplay.setKeepAwake(isEnabled);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
