import { FONT_FACES, type FontName } from '../fonts';
import { findSystemFontWidth } from './scripts';
import advanceWidthRuns from '../generated/advanceWidths.json';

/** Also the upper bound for the width of any one glyph. */
export const EMOJI_WIDTH_EM = 1.35;
const UNKNOWN_WIDTH_EM = 1;

const EMOJI_PATTERN = /\p{Extended_Pictographic}/u;
const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Me}\p{Cf}]/u;
// These parts of an emoji sequence merge into the preceding glyph.
const EMOJI_CONTINUATION_PATTERN = /\u200D\p{Extended_Pictographic}\uFE0F?|\p{Emoji_Modifier}/gu;
// A flag, or a character with the emoji variation selector, is one glyph.
const EMOJI_PAIR_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|.\uFE0F/gu;
const EAST_ASIAN_PATTERN = /[\u3000-\u9FFF\uAC00-\uD7A3]/;
// In East Asian text, Office draws these with the East Asian font, at full width.
const OPENING_QUOTE_PATTERN = /[‘“]/g;
const TRAILING_SYMBOL_PATTERN = /[’”·°×]/g;

const widthCaches: Partial<Record<FontName, Map<string, number>>> = {};

/**
 * Replaces the characters whose width depends on their neighbors with single characters that
 * have the drawn width and break alike, so that `measureText` can add them up.
 */
export function substituteContextualGlyphs(paragraph: string): string {
  const text = paragraph.replace(EMOJI_CONTINUATION_PATTERN, '').replace(EMOJI_PAIR_PATTERN, '😀');
  return EAST_ASIAN_PATTERN.test(text)
    ? text.replace(OPENING_QUOTE_PATTERN, '「').replace(TRAILING_SYMBOL_PATTERN, '」')
    : text;
}

/** Returns the width of `text` in em. Kerning is ignored, which overestimates slightly. */
export function measureText(text: string, fontName: FontName): number {
  const widthCache = (widthCaches[fontName] ??= new Map<string, number>());
  let textWidth = 0;
  for (const character of text) {
    let width = widthCache.get(character);
    if (width === undefined) {
      width = findAdvanceWidth(character, fontName) ?? estimateWidth(character, fontName);
      widthCache.set(character, width);
    }
    textWidth += width;
  }
  return textWidth;
}

function findAdvanceWidth(character: string, fontName: FontName): number | undefined {
  const codePoint = character.codePointAt(0) ?? 0;
  const run = advanceWidthRuns[fontName].find(
    ({ firstCodePoint, widths }) =>
      codePoint >= firstCodePoint && codePoint < firstCodePoint + widths.length
  );
  return run && run.widths[codePoint - run.firstCodePoint] / 1000;
}

function estimateWidth(character: string, fontName: FontName): number {
  if (ZERO_WIDTH_PATTERN.test(character)) return 0;
  if (EMOJI_PATTERN.test(character)) return EMOJI_WIDTH_EM;

  const weight = FONT_FACES[fontName].isBold ? 'bold' : 'regular';
  return findSystemFontWidth(character)?.[weight] ?? UNKNOWN_WIDTH_EM;
}
