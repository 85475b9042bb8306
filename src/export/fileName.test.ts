import { buildExportFileName } from './fileName';

it.each([
  ['Quarterly sales review', 'Quarterly sales review.pptx'],
  ['خطة 2027/28: لماذا؟', 'خطة 2027-28 - لماذا؟.pptx'],
  ['R&D <2027>', 'R&D 2027.pptx'],
  ['Why "trees"?', 'Why trees.pptx'],
  ['Stand-up at 9:30', 'Stand-up at 9-30.pptx'],
  ['../..\\plans', 'plans.pptx'],
  [' Two\r\nlines\u0000... ', 'Two lines.pptx'],
  ['report\u202Eexe', 'reportexe.pptx'],
  ['[Draft] Q3^ plan', '(Draft) Q3 plan.pptx'],
  ['CON', 'CON_.pptx'],
  ['🌳', '🌳.pptx'],
  ['', 'Presentation.pptx'],
  ['?!… /', 'Presentation.pptx'],
])('names the deck %j %s', (title, expectedFileName) => {
  expect(buildExportFileName(title, 'pptx')).toBe(expectedFileName);
});

it.each(['鑫', '한', '👨‍👩‍👧‍👦'])(
  'shortens a long title of %s between graphemes to under 255 bytes',
  (grapheme) => {
    const fileName = buildExportFileName(grapheme.repeat(90), 'pdf');

    expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThan(255);
    expect(fileName).toMatch(new RegExp(`^(${grapheme})+\\.pdf$`));
  }
);
