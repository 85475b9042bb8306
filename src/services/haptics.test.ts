import * as Haptics from 'expo-haptics';

import { playSelectionHaptic, playSuccessHaptic } from './haptics';

jest.mock('expo-haptics');

it('plays the selection feedback', () => {
  playSelectionHaptic();

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

it('plays the success feedback', () => {
  playSuccessHaptic();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
