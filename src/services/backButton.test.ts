import { BackHandler } from 'react-native';

import { deviceBackButton } from './backButton';

it('consumes a press, so that the navigator does not also go back', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  deviceBackButton.addPressListener(() => {});
  const [, handlePress] = addEventListener.mock.lastCall;

  expect(handlePress()).toBe(true);
});

it('removes the native subscription with the listener', () => {
  const subscription = { remove: jest.fn() };
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);
  const removeListener = deviceBackButton.addPressListener(jest.fn());

  removeListener();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
