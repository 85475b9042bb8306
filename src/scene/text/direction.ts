import { isRightToLeft, type LanguageCode } from '@/deck/languages';

import type { Direction } from '../types';

/** Invisible characters that have a strong direction in the Unicode Bidirectional Algorithm. */
const DIRECTION_MARKS: Record<Direction, string> = { ltr: '\u200E', rtl: '\u200F' };
const RIGHT_TO_LEFT_EMBEDDING = '\u202B';
const POP_DIRECTIONAL_FORMATTING = '\u202C';

const RIGHT_TO_LEFT_RANGES = '\u0591-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC';
/** The letters of the left-to-right deck languages, without spaces or shared punctuation. */
const LEFT_TO_RIGHT_RANGES = 'A-Za-zÀ-ÖØ-öø-\u024F\u0370-\u052F\u0900-\u1FFF\u3041-\uD7A3';
const RIGHT_TO_LEFT_PATTERN = new RegExp(`[${RIGHT_TO_LEFT_RANGES}]`);
/** Each pattern captures a run of its direction, with the spaces and punctuation inside it. */
const RUN_PATTERNS: Record<Direction, RegExp> = {
  ltr: new RegExp(
    `([${LEFT_TO_RIGHT_RANGES}](?:[^${RIGHT_TO_LEFT_RANGES}]*[${LEFT_TO_RIGHT_RANGES}0-9])?)`
  ),
  rtl: new RegExp(
    `([${RIGHT_TO_LEFT_RANGES}](?:[^${LEFT_TO_RIGHT_RANGES}]*[${RIGHT_TO_LEFT_RANGES}])?)`
  ),
};
const WORD_PATTERN = /\p{L}[\p{L}\p{M}]*/gu;
const STRONG_CHARACTER_PATTERN = /[\p{L}\u200E\u200F]/u;

export interface DirectionalRun {
  text: string;
  direction: Direction;
}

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
 * Keeps a paragraph in its own order inside a list of the other direction. English in a Hebrew
 * list needs marks only for its outer punctuation. Hebrew in an English list needs an embedding,
 * because it can itself contain Latin words.
 */
export function markOppositeDirection(
  paragraph: string,
  listDirection: Direction,
  deckLanguage: LanguageCode
): string {
  if (detectDirection(paragraph, deckLanguage) === listDirection) return paragraph;

  return listDirection === 'rtl'
    ? DIRECTION_MARKS.ltr + paragraph + DIRECTION_MARKS.ltr
    : RIGHT_TO_LEFT_EMBEDDING + paragraph + POP_DIRECTIONAL_FORMATTING;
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

/** Splits `text` around the runs whose direction is opposite to `baseDirection`. */
export function splitByDirection(text: string, baseDirection: Direction): DirectionalRun[] {
  if (text !== '' && !RIGHT_TO_LEFT_PATTERN.test(text)) return [{ text, direction: 'ltr' }];

  const oppositeDirection = baseDirection === 'rtl' ? 'ltr' : 'rtl';
  return text
    .split(RUN_PATTERNS[oppositeDirection])
    .map((run, index) => ({
      text: run,
      direction: index % 2 === 0 ? baseDirection : oppositeDirection,
    }))
    .filter((run) => run.text !== '');
}
