import { extendFrame, getParagraphFrames } from './touchFrames';

it('divides a box between its points in the middle of the gaps', () => {
  const text = {
    frame: { x: 0, y: 100, width: 200, height: 300 },
    paragraphs: ['Short', 'This point needs two lines', 'Short'],
    fontName: 'Arimo_400Regular',
    fontSize: 20,
    lineHeight: 25,
    paragraphGap: 10,
    anchor: 'middle',
    bullet: { indent: 24 },
  };

  expect(getParagraphFrames(text)).toMatchObject([
    { y: 100, height: 120 },
    { y: 220, height: 60 },
    { y: 280, height: 120 },
  ]);
});

it.each([
  ['no neighbour', [], { y: 60, height: 100 }],
  ['a neighbour above', [{ x: 0, y: 50, width: 100, height: 40 }], { y: 95, height: 65 }],
  ['a neighbour below', [{ x: 0, y: 130, width: 100, height: 40 }], { y: 60, height: 65 }],
  ['a neighbour beside it', [{ x: 100, y: 50, width: 100, height: 40 }], { y: 60, height: 100 }],
])('extends a low frame with %s', (_, otherFrames, expectedFrame) => {
  const frame = { x: 0, y: 100, width: 100, height: 20 };

  expect(extendFrame(frame, otherFrames, 100)).toMatchObject(expectedFrame);
});
