import { splitGraphemes } from 'unicode-segmenter/grapheme';

const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
// With the `u` flag, the surrogate range matches only unpaired surrogates.
const INVALID_CHARACTER_PATTERN =
  /[\u0000-\u0008\u000E-\u001F\u007F-\u009F\uD800-\uDFFF\uFEFF\uFFFE\uFFFF]/gu;

/** Converts every line break to `\n`, and removes control characters and unpaired surrogates. */
export function sanitizeText(text: string): string {
  return text.replace(LINE_BREAK_PATTERN, '\n').replace(INVALID_CHARACTER_PATTERN, '');
}

/** Returns sanitized `text` as one trimmed line. No-break and ideographic spaces are retained. */
export function normalizeLine(text: string): string {
  return sanitizeText(text)
    .replace(/[ \t\n]+/g, ' ')
    .trim();
}

/** Ignores spaces and format characters, such as the zero-width space and direction marks. */
export function hasVisibleCharacter(text: string): boolean {
  return /[^\s\p{Cf}]/u.test(text);
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the longest prefix of at most `maxLength` code points that splits no grapheme. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;

  let prefix = '';
  let prefixLength = 0;
  for (const grapheme of splitGraphemes(text)) {
    prefixLength += countCodePoints(grapheme);
    if (prefixLength > maxLength) break;
    prefix += grapheme;
  }
  return prefix;
}

/** Like `truncateText`, but ends at a space unless that would discard half of the prefix. */
export function truncateAtWordBoundary(text: string, maxLength: number): string {
  const prefix = truncateText(text, maxLength);
  if (prefix === text || text[prefix.length] === ' ') return prefix;

  const lastSpaceIndex = prefix.lastIndexOf(' ');
  return lastSpaceIndex > prefix.length / 2 ? prefix.slice(0, lastSpaceIndex) : prefix;
}
