import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

export interface DisplayService {
  lockOrientation(orientation: 'portrait' | 'landscape'): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}

export const deviceDisplay: DisplayService = {
  lockOrientation: (orientation) =>
    lockAsync(
      orientation === 'landscape' ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP
    ),
  setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
};
