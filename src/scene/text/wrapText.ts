import { LineBreaker } from 'linebreak';

import type { FontName } from '../fonts';
import { EMOJI_WIDTH_EM, measureText } from './measureText';

/** The text between two positions at which every renderer can break a line. Widths are in em. */
export interface Word {
  width: number;
  trailingSpaceWidth: number;
  /** The widest part that a renderer keeps together if the word is wider than a line. */
  maxFragmentWidth: number;
}

interface WrappedLines {
  lineCount: number;
  lastLineWordCount: number;
}

// Unicode permits a break after these, but Android has none after a hyphen or an en dash,
// browsers have none after a slash, and PowerPoint has none between Hangul syllables.
const UNRELIABLE_BREAK_PATTERN = /[-/|!\u00AD\u2010\u2013\uAC00-\uD7A3]$/;
// Thai has no spaces between words: renderers find them in a dictionary.
const THAI_PATTERN = /[\u0E01-\u0E5B]/;
const THAI_WORD_WIDTH_EM = 3;

export function measureWords(paragraph: string, fontName: FontName): Word[] {
  const spaceWidth = measureText(' ', fontName);
  const lineBreaker = new LineBreaker(paragraph);
  const words: Word[] = [];
  let startIndex = 0;
  let width = 0;
  let maxFragmentWidth = 0;

  for (let lineBreak = lineBreaker.nextBreak(); lineBreak; lineBreak = lineBreaker.nextBreak()) {
    const fragment = paragraph.slice(startIndex, lineBreak.position);
    const trailingSpaceWidth = fragment.endsWith(' ') ? spaceWidth : 0;
    const fragmentWidth = measureText(fragment, fontName) - trailingSpaceWidth;
    startIndex = lineBreak.position;
    width += fragmentWidth;
    maxFragmentWidth = Math.max(maxFragmentWidth, fragmentWidth);
    if (startIndex < paragraph.length && UNRELIABLE_BREAK_PATTERN.test(fragment)) continue;

    if (THAI_PATTERN.test(fragment)) {
      words.push(...estimateThaiWords(width, trailingSpaceWidth));
    } else {
      // A word of one fragment is broken between glyphs.
      if (maxFragmentWidth === width) maxFragmentWidth = EMOJI_WIDTH_EM;
      words.push({ width, trailingSpaceWidth, maxFragmentWidth });
    }
    width = 0;
    maxFragmentWidth = 0;
  }
  return words;
}

function estimateThaiWords(phraseWidth: number, trailingSpaceWidth: number): Word[] {
  const wordCount = Math.max(1, Math.round(phraseWidth / THAI_WORD_WIDTH_EM));
  const width = phraseWidth / wordCount;
  return Array.from({ length: wordCount }, (_, index) => ({
    width,
    trailingSpaceWidth: index === wordCount - 1 ? trailingSpaceWidth : 0,
    maxFragmentWidth: width,
  }));
}

/** Wraps `words` greedily into lines of `lineWidth` em. */
export function wrapWords(words: Word[], lineWidth: number): WrappedLines {
  let lineCount = 1;
  let lastLineWordCount = 0;
  let usedWidth = 0;

  for (const word of words) {
    if (lastLineWordCount > 0 && usedWidth + word.width > lineWidth) {
      lineCount += 1;
      lastLineWordCount = 0;
      usedWidth = 0;
    }
    usedWidth += word.width;
    if (usedWidth > lineWidth) {
      // Wherever a renderer breaks the word, its lines hold at least this much on average.
      const filledWidth = Math.max(lineWidth - word.maxFragmentWidth, lineWidth / 2);
      const filledLineCount = Math.ceil((usedWidth - lineWidth) / filledWidth);
      lineCount += filledLineCount;
      usedWidth -= filledLineCount * filledWidth;
    }
    usedWidth += word.trailingSpaceWidth;
    lastLineWordCount += 1;
  }
  return { lineCount, lastLineWordCount };
}
