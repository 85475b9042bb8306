import {
  formatElapsedTime,
  getElapsedMs,
  resetStopwatch,
  startStopwatch,
  toggleStopwatch,
} from './stopwatch';

it('excludes the time spent paused', () => {
  const pausedStopwatch = toggleStopwatch(startStopwatch(1000), 4000);

  const resumedStopwatch = toggleStopwatch(pausedStopwatch, 60_000);

  expect(getElapsedMs(resumedStopwatch, 62_000)).toBe(5000);
});

it('keeps running after a reset', () => {
  const stopwatch = resetStopwatch(startStopwatch(1000), 4000);

  expect(getElapsedMs(stopwatch, 6000)).toBe(2000);
});

it('stays paused after a reset', () => {
  const pausedStopwatch = toggleStopwatch(startStopwatch(1000), 4000);

  const stopwatch = resetStopwatch(pausedStopwatch, 5000);

  expect(getElapsedMs(stopwatch, 9000)).toBe(0);
});

it('is not negative after the system clock moves backwards', () => {
  expect(getElapsedMs(startStopwatch(9000), 1000)).toBe(0);
});

it.each([
  [0, '00:00'],
  [161, '02:41'],
  [3599, '59:59'],
  [3605, '1:00:05'],
])('formats %i seconds as %s', (totalSeconds, expectedText) => {
  expect(formatElapsedTime(totalSeconds)).toBe(expectedText);
});
