import { EMOJI_WIDTH_EM, measureText, substituteContextualGlyphs } from './measureText';

function measureParagraph(text) {
  return measureText(substituteContextualGlyphs(text), 'Arimo_400Regular');
}

it.each([
  ['Wi', 'Arimo_400Regular', 0.944 + 0.222],
  ['Wi', 'Arimo_700Bold', 0.944 + 0.278],
  ['Ma', 'Tinos_400Regular', 0.889 + 0.444],
])("measures %s in %s with the standard font's advance widths", (text, fontName, expectedWidth) => {
  expect(measureText(text, fontName)).toBeCloseTo(expectedWidth, 3);
});

it.each([
  ['木', 1, 1],
  ['나', 1, 1],
  ['م', 0.58, 0.65],
  ['क', 0.58, 0.63],
  ['গ', 0.6, 0.64],
  ['ก', 0.64, 0.68],
])('estimates %s as %d em regular and %d em bold', (character, regularWidth, boldWidth) => {
  expect(measureText(character, 'Arimo_400Regular')).toBe(regularWidth);
  expect(measureText(character, 'Arimo_700Bold')).toBe(boldWidth);
});

it('counts non-spacing marks and joiners as zero', () => {
  expect(measureParagraph('\u0301\u064B\u0E49\u200C')).toBe(0);
});

it.each(['🌳', '👍🏽', '👨‍👩‍👧‍👦', '🇯🇵', '❤️', '1️⃣'])('counts %s as one glyph', (emoji) => {
  expect(measureParagraph(emoji)).toBe(EMOJI_WIDTH_EM);
});

it('counts quotation marks in Chinese text at full width', () => {
  expect(measureParagraph('“树”')).toBe(3);
});
