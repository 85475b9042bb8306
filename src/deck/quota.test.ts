import { countRemainingGenerations, formatLocalDate, getMillisecondsUntilMidnight } from './quota';

it.each([
  [0, false, 2],
  [2, false, 0],
  [30, false, 0],
  [2, true, 48],
  [50, true, 0],
])('after %i generations with isPro %s, %i remain', (generationsUsed, isPro, expectedCount) => {
  expect(countRemainingGenerations(generationsUsed, isPro)).toBe(expectedCount);
});

it.each(['2027-01-08T00:00:00', '2027-01-08T23:59:59'])('keys local time %s by its day', (time) => {
  expect(formatLocalDate(new Date(time))).toBe('2027-01-08');
});

it.each([
  ['2027-01-08T23:59:59', 1000],
  ['2027-01-08T00:00:00', 86_400_000],
])('from local time %s, midnight is in %i ms', (time, expectedMilliseconds) => {
  expect(getMillisecondsUntilMidnight(new Date(time))).toBe(expectedMilliseconds);
});
