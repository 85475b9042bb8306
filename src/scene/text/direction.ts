import { isRightToLeft, type LanguageCode } from '@/deck/languages';

import type { Direction } from '../types';

/** Invisible characters that have a strong direction in the Unicode Bidirectional Algorithm. */
export const DIRECTION_MARKS: Record<Direction, string> = { ltr: '\u200E', rtl: '\u200F' };

const RIGHT_TO_LEFT_PATTERN = /[\u0591-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const WORD_PATTERN = /\p{L}[\p{L}\p{M}]*/gu;
const STRONG_CHARACTER_PATTERN = /[\p{L}\u200E\u200F]/u;

export function getLanguageDirection(language: LanguageCode): Direction {
  return isRightToLeft(language) ? 'rtl' : 'ltr';
}

/**
 * Returns the base direction of `text`. In a right-to-left deck, one right-to-left character
 * decides, since a sentence often starts with a Latin name. In another deck, the majority of the
 * words decides, and the first word breaks a tie.
 */
export function detectDirection(text: string, deckLanguage: LanguageCode): Direction {
  if (!RIGHT_TO_LEFT_PATTERN.test(text)) return 'ltr';
  if (isRightToLeft(deckLanguage)) return 'rtl';

  const wordDirections = (text.match(WORD_PATTERN) ?? [text]).map((word): Direction =>
    RIGHT_TO_LEFT_PATTERN.test(word) ? 'rtl' : 'ltr'
  );
  const rightToLeftCount = wordDirections.filter((direction) => direction === 'rtl').length;
  const leftToRightCount = wordDirections.length - rightToLeftCount;
  if (rightToLeftCount === leftToRightCount) return wordDirections[0];
  return rightToLeftCount > leftToRightCount ? 'rtl' : 'ltr';
}

/**
 * Prepends a direction mark if the first letter of `text` does not have `direction`. Android takes
 * a paragraph's direction from that letter and ignores the `writingDirection` style.
 */
export function forceDirection(text: string, direction: Direction): string {
  const firstStrongCharacter = STRONG_CHARACTER_PATTERN.exec(text)?.[0] ?? '';
  const isRightToLeftFirst =
    firstStrongCharacter === DIRECTION_MARKS.rtl ||
    RIGHT_TO_LEFT_PATTERN.test(firstStrongCharacter);
  return isRightToLeftFirst === (direction === 'rtl') ? text : DIRECTION_MARKS[direction] + text;
}
