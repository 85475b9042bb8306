import { fireEvent, render, screen } from '@testing-library/react-native';

import { GuardedPressable } from './GuardedPressable';

jest.useFakeTimers();

afterEach(() => jest.advanceTimersByTime(1000));

function tapControl(label, pageX) {
  const control = screen.getByLabelText(label);
  fireEvent(control, 'pressIn', { nativeEvent: { pageX, pageY: 0 } });
  fireEvent.press(control);
}

it.each([
  ['ignores another control at the same position', 'Second', 150, 4, 1],
  ['accepts the same control', 'First', 150, 4, 2],
  ['accepts another control after the interval', 'Second', 400, 4, 2],
  ['accepts another control at another position', 'Second', 150, 50, 2],
])('after a tap, %s', (_description, label, delayMs, pageX, expectedPressCount) => {
  const onPress = jest.fn();
  render(
    <>
      <GuardedPressable aria-label="First" onPress={onPress} />
      <GuardedPressable aria-label="Second" onPress={onPress} />
    </>
  );
  tapControl('First', 0);
  jest.advanceTimersByTime(delayMs);

  tapControl(label, pageX);

  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});
