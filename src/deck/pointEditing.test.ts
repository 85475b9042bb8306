import { buildPoints } from '@/testing/builders';

import { editPoint } from './pointEditing';

it.each(['Shade ', '- ', 'にほ', '-5% a year', '3. Quartal'])(
  'leaves typed %j unchanged',
  (text) => {
    expect(editPoint([''], 0, text)).toEqual({ points: [text], caret: null, overflow: null });
  }
);

it.each([
  ['at the end', 'Plant trees\n', ['Plant trees', '']],
  ['in the middle', 'Plant\n trees', ['Plant', 'trees']],
  ['at the start', '\nPlant trees', ['', 'Plant trees']],
  ['over a selection', 'Plan\nees', ['Plan', 'ees']],
])('splits a point on Return %s', (_, text, expectedPoints) => {
  expect(editPoint(['Plant trees'], 0, text)).toEqual({
    points: expectedPoints,
    caret: { pointIndex: 1, offset: 0 },
    overflow: null,
  });
});

it('keeps the whole point when Return would create a sixth', () => {
  expect(editPoint(buildPoints(5), 1, 'Point\n 2')).toEqual({
    points: buildPoints(5),
    caret: { pointIndex: 1, offset: 5 },
    overflow: 'newPoint',
  });
});

it.each([
  '• One\r\n• Two',
  '- One\n\n* Two\n',
  '1. One\n2) Two',
  '\uF0B7\tOne\v\uF0B7\tTwo',
  'o\tOne\r\n\uF0A7\tTwo',
  '➢ One\n✓ Two',
  '١. One\n٢. Two',
  '1、One\n2、Two',
  '(1) One\n(2) Two',
  'a) One\nb) Two',
  '・One\u2028・Two',
])('splits pasted %j into points without markers', (text) => {
  expect(editPoint([''], 0, text).points).toEqual(['One', 'Two']);
});

it('retains the initials in pasted names', () => {
  expect(editPoint([''], 0, 'A. Turing\nB. Liskov').points).toEqual(['A. Turing', 'B. Liskov']);
});

it('retains a marker that is typed before existing text', () => {
  expect(editPoint(['-Shade'], 0, '- Shade').points).toEqual(['- Shade']);
});

it.each(['', 'Selected text'])('removes the marker of one list item pasted over %j', (point) => {
  expect(editPoint([point], 0, '• One').points).toEqual(['One']);
});

it('starts a new point for a list pasted after existing text', () => {
  expect(editPoint(['Intro'], 0, 'Intro• One\n• Two').points).toEqual(['Intro', 'One', 'Two']);
});

it('drops only pasted lines when they do not fit', () => {
  expect(editPoint(buildPoints(4), 0, 'Point A\nB\nC\nD1')).toEqual({
    points: ['Point A', 'B1', 'Point 2', 'Point 3', 'Point 4'],
    caret: { pointIndex: 1, offset: 1 },
    overflow: 'pastedLines',
  });
});

it('moves a character typed after Return, but before focus has moved, to the new point', () => {
  const { points } = editPoint(buildPoints(4), 3, 'Point 4\n');

  expect(editPoint(points, 3, 'Point 4\nx').points).toEqual([...buildPoints(4), 'x']);
});
