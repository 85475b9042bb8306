/** Extracts the advance widths and the quotation mark outline that src/scene/ needs. */
import { readFileSync, writeFileSync } from 'node:fs';

import { create, type Font } from 'fontkit';

import type { FontName } from '@/scene/fonts';
import { PATH_SIZE, type PathCommand } from '@/scene/types';

import { FONT_NAMES, getFontPath } from './fontFiles';

const OUTPUT_DIRECTORY = 'src/scene/generated';
const LEFT_DOUBLE_QUOTATION_MARK = 0x201c;
const CODE_POINT_RANGES = [
  [0x0020, 0x017f], // Basic Latin to Latin Extended-A
  [0x01a0, 0x01b0], // Vietnamese letters with a horn
  [0x0218, 0x021b], // Romanian letters with a comma
  [0x0384, 0x03ce], // Greek
  [0x0400, 0x045f], // Cyrillic
  [0x0490, 0x0491], // Ukrainian ghe
  [0x05be, 0x05f4], // Hebrew
  [0x1ea0, 0x1ef9], // Vietnamese
  [0x2000, 0x203a], // Punctuation
  [0x20a9, 0x20bd], // Currency symbols
  [0x2212, 0x2212], // Minus sign
];
const PATH_COMMAND_TYPES: Record<string, PathCommand['type']> = {
  moveTo: 'M',
  lineTo: 'L',
  quadraticCurveTo: 'Q',
  closePath: 'Z',
};

/** The advance widths of consecutive code points, in thousandths of an em. */
interface WidthRun {
  firstCodePoint: number;
  widths: number[];
}

function openFont(fontName: FontName): Font {
  return create(readFileSync(getFontPath(fontName))) as Font;
}

function extractAdvanceWidths(font: Font): WidthRun[] {
  const runs: WidthRun[] = [];
  for (const [firstCodePoint, lastCodePoint] of CODE_POINT_RANGES) {
    runs.push({ firstCodePoint, widths: [] });
    for (let codePoint = firstCodePoint; codePoint <= lastCodePoint; codePoint++) {
      if (font.hasGlyphForCodePoint(codePoint)) {
        const { advanceWidth } = font.glyphForCodePoint(codePoint);
        runs[runs.length - 1].widths.push(Math.round((advanceWidth / font.unitsPerEm) * 1000));
      } else {
        runs.push({ firstCodePoint: codePoint + 1, widths: [] });
      }
    }
  }
  return runs.filter(({ widths }) => widths.length > 0);
}

function extractOutline(font: Font, codePoint: number): PathCommand[] {
  const { path, bbox } = font.glyphForCodePoint(codePoint);
  return path
    .translate(-bbox.minX, -bbox.maxY)
    .scale(PATH_SIZE / bbox.width, -PATH_SIZE / bbox.height)
    .commands.map(({ command, args }) => ({
      type: PATH_COMMAND_TYPES[command],
      coordinates: args.map(Math.round),
    }));
}

const advanceWidths = Object.fromEntries(
  FONT_NAMES.map((fontName) => [fontName, extractAdvanceWidths(openFont(fontName))])
);
const quoteMarkPath = extractOutline(openFont('Gelasio_700Bold'), LEFT_DOUBLE_QUOTATION_MARK);
writeFileSync(`${OUTPUT_DIRECTORY}/advanceWidths.json`, JSON.stringify(advanceWidths));
writeFileSync(`${OUTPUT_DIRECTORY}/quoteMarkPath.json`, JSON.stringify(quoteMarkPath));
