import { formatCount, formatLastEdited } from './deckLabels';

it.each([
  [1, '1 slide'],
  [10, '10 slides'],
])('formats a count of %i', (count, expectedLabel) => {
  expect(formatCount(count, 'slide')).toBe(expectedLabel);
});

it.each([
  ['2027-01-08T14:59:30', '2027-01-08T15:00', 'Just now'],
  ['2027-01-08T14:58', '2027-01-08T15:00', '2 min ago'],
  ['2027-01-08T14:00', '2027-01-08T15:00', '1 hr ago'],
  ['2027-01-07T23:59:50', '2027-01-08T00:00:10', 'Just now'],
  ['2027-01-07T23:50', '2027-01-08T00:10', '20 min ago'],
  ['2027-01-07T22:00', '2027-01-08T00:10', 'Yesterday'],
  ['2027-01-06T23:50', '2027-01-08T00:10', '6 Jan'],
  ['2026-12-28T09:00', '2027-01-08T15:00', '28 Dec'],
  ['2026-01-08T09:00', '2027-01-08T15:00', '8 Jan 2026'],
  ['2027-01-08T16:00', '2027-01-08T15:00', 'Just now'],
  ['2027-01-12T09:00', '2027-01-08T15:00', '12 Jan'],
])('formats an edit at %s, seen at %s, as %j', (localEditTime, localNow, expectedLabel) => {
  const updatedAt = new Date(localEditTime).toISOString();

  expect(formatLastEdited(updatedAt, new Date(localNow))).toBe(expectedLabel);
});
