import { BackHandler } from 'react-native';

import { deviceBackButton } from './backButton';

it('consumes a press, so that the navigator does not also go back', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  deviceBackButton.addPressListener(() => {});
  const [, handlePress] = addEventListener.mock.lastCall;

  expect(handlePress()).toBe(true);
});
