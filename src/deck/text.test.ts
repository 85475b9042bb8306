import {
  countCodePoints,
  normalizeLine,
  sanitizeText,
  truncateAtWordBoundary,
  truncateText,
} from './text';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('sanitizeText', () => {
  it.each([
    ['a NUL character', 'a\u0000b'],
    ['U+FFFF', 'a\uFFFFb'],
    ['a byte order mark', '\uFEFFab'],
    ['an unpaired surrogate', 'a\uD83Db'],
  ])('removes %s', (_description, text) => {
    expect(sanitizeText(text)).toBe('ab');
  });

  it.each(['\r\n', '\r', '\v', '\u2028'])('converts the line break %j to \\n', (lineBreak) => {
    expect(sanitizeText(`a${lineBreak}b`)).toBe('a\nb');
  });

  it.each([FAMILY_EMOJI, 'می\u200Cخواهم'])('retains the joiners in %s', (text) => {
    expect(sanitizeText(text)).toBe(text);
  });
});

describe('normalizeLine', () => {
  it('joins pasted lines with single spaces', () => {
    expect(normalizeLine('  Quarterly\r\n\r\nsales\treview ')).toBe('Quarterly sales review');
  });

  it('retains a no-break space', () => {
    expect(normalizeLine('Pourquoi\u00A0?')).toBe('Pourquoi\u00A0?');
  });
});

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a😀')).toBe(2);
  });
});

describe('truncateText', () => {
  it('retains text whose code point count equals the limit', () => {
    expect(truncateText('😀😀😀', 3)).toBe('😀😀😀');
  });

  it('drops a grapheme that crosses the limit', () => {
    expect(truncateText(`abc${FAMILY_EMOJI}`, 5)).toBe('abc');
  });
});

describe('truncateAtWordBoundary', () => {
  it.each([
    ['inside a word', 'cooler cities start', 16, 'cooler cities'],
    ['at the end of a word', 'cooler cities start', 13, 'cooler cities'],
    ['in text without spaces', '火山はどのように噴火するのか', 5, '火山はどの'],
  ])('handles a limit that falls %s', (_description, text, maxLength, expected) => {
    expect(truncateAtWordBoundary(text, maxLength)).toBe(expected);
  });
});
