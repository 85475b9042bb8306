import { FONT_FACES, type FontName } from '../fonts';
import { findSystemFontWidth } from './scripts';
import advanceWidthRuns from '../generated/advanceWidths.json';

/** Also the upper bound for the width of any one glyph. */
export const EMOJI_WIDTH_EM = 1.35;
const UNKNOWN_WIDTH_EM = 1;

// These parts of an emoji sequence merge into the preceding glyph.
const EMOJI_CONTINUATION_PATTERN = /\u200D\p{Extended_Pictographic}\uFE0F?|\p{Emoji_Modifier}/gu;
// A flag, or a character with the emoji variation selector, is one glyph.
const EMOJI_PAIR_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|.\uFE0F/gu;
const EMOJI_PATTERN = /\p{Extended_Pictographic}/u;
const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Me}\p{Cf}]/u;

const widthTables = new Map<FontName, Map<string, number>>();

/** Returns the width of `text` in em. Kerning is ignored, which overestimates slightly. */
export function measureText(text: string, fontName: FontName): number {
  const widthTable = getWidthTable(fontName);
  const glyphs = text.replace(EMOJI_CONTINUATION_PATTERN, '').replace(EMOJI_PAIR_PATTERN, '😀');

  let textWidth = 0;
  for (const character of glyphs) {
    let width = widthTable.get(character);
    if (width === undefined) {
      width = estimateWidth(character, fontName);
      widthTable.set(character, width);
    }
    textWidth += width;
  }
  return textWidth;
}

function getWidthTable(fontName: FontName): Map<string, number> {
  const cachedTable = widthTables.get(fontName);
  if (cachedTable) return cachedTable;

  const widthTable = new Map<string, number>();
  for (const [firstCodePoint, widths] of Object.entries(advanceWidthRuns[fontName])) {
    widths.forEach((width, index) => {
      widthTable.set(String.fromCodePoint(Number(firstCodePoint) + index), width / 1000);
    });
  }
  widthTables.set(fontName, widthTable);
  return widthTable;
}

function estimateWidth(character: string, fontName: FontName): number {
  if (ZERO_WIDTH_PATTERN.test(character)) return 0;
  if (EMOJI_PATTERN.test(character)) return EMOJI_WIDTH_EM;

  const weight = FONT_FACES[fontName].isBold ? 'bold' : 'regular';
  return findSystemFontWidth(character)?.[weight] ?? UNKNOWN_WIDTH_EM;
}
