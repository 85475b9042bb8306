// Combining accents, Hebrew points, Arabic vowel marks and tatweel. Indic and Thai vowel signs and
// Japanese voicing marks distinguish words, so they are retained.
const ACCENT_PATTERN = /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F\u0670\u0640]/g;

/** Letters that have no Unicode decomposition, and the letter that people type for each. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
  ی: 'ي',
  ک: 'ك',
  '’': "'",
};

/** Returns the form of `text` that search compares: without case, accents or repeated spaces. */
export function buildSearchKey(text: string): string {
  // Upper-casing first folds ß to ss and Turkish ı to i.
  const foldedText = text.normalize('NFKD').toUpperCase().toLowerCase();
  return Array.from(
    foldedText.replace(ACCENT_PATTERN, '').replace(/\s+/g, ' ').trim(),
    (letter) => LETTER_EQUIVALENTS[letter] ?? letter
  ).join('');
}
