import { LineBreaker } from 'linebreak';

import type { FontName } from '../fonts';
import { EMOJI_WIDTH_EM, measureText, substituteContextualGlyphs } from './measureText';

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
// and browsers have none after a slash.
const UNRELIABLE_BREAK_PATTERN = /[-/|!\u00AD\u2010\u2013]/;
// Unicode permits a break on both sides of a Hangul syllable, but the renderers keep words whole.
const HANGUL_PATTERN = /[\uAC00-\uD7A3]/;
const THAI_PATTERN = /[\u0E01-\u0E5B]/;
// Renderers find Thai words in a dictionary. Five letters with their marks approximate one.
const THAI_WORD_PATTERN = /(?:[\u0E01-\u0E5B]\p{Mn}*){1,5} ?|[^\u0E01-\u0E5B]+/gu;
// Text without a match breaks exactly after its spaces. It has only Latin, Greek or Cyrillic
// letters, digits, and sentence punctuation that is attached to the preceding word.
const COMPLEX_BREAK_PATTERN = /[^ .,:;'’0-9A-Za-zÀ-žΑ-ώА-џ]|[ .,:;][.,:;'’]|[.,:;]\d/;
const SPACE_SEPARATED_WORD_PATTERN = /[^ ]+ */g;
const MAX_CACHED_PARAGRAPH_COUNT = 256;

// A keystroke changes one paragraph, and the pickers lay out the same text several times.
const wordCache = new Map<string, Word[]>();

export function measureWords(paragraph: string, fontName: FontName): Word[] {
  const cacheKey = `${fontName} ${paragraph}`;
  let words = wordCache.get(cacheKey);
  if (!words) {
    words = splitWords(substituteContextualGlyphs(paragraph), fontName);
    if (wordCache.size >= MAX_CACHED_PARAGRAPH_COUNT) wordCache.clear();
    wordCache.set(cacheKey, words);
  }
  return words;
}

function splitWords(paragraph: string, fontName: FontName): Word[] {
  // The line breaker takes most of the time of a scene, so ordinary sentences bypass it.
  if (!COMPLEX_BREAK_PATTERN.test(paragraph)) {
    const words = paragraph.match(SPACE_SEPARATED_WORD_PATTERN) ?? [];
    return words.map((word) => measureWord([word], fontName));
  }

  const lineBreaker = new LineBreaker(paragraph);
  const words: Word[] = [];
  let fragments: string[] = [];
  let startIndex = 0;

  for (let lineBreak = lineBreaker.nextBreak(); lineBreak; lineBreak = lineBreaker.nextBreak()) {
    fragments.push(paragraph.slice(startIndex, lineBreak.position));
    startIndex = lineBreak.position;
    if (!isReliableBreak(paragraph, startIndex)) continue;

    const text = fragments.join('');
    const thaiWords = THAI_PATTERN.test(text) && text.match(THAI_WORD_PATTERN);
    if (thaiWords) words.push(...thaiWords.map((word) => measureWord([word], fontName)));
    else words.push(measureWord(fragments, fontName));
    fragments = [];
  }
  return words;
}

function measureWord(fragments: string[], fontName: FontName): Word {
  const widths = fragments.map((fragment) => measureText(fragment, fontName));
  const hasTrailingSpace = fragments[fragments.length - 1].endsWith(' ');
  const trailingSpaceWidth = hasTrailingSpace ? measureText(' ', fontName) : 0;
  return {
    width: widths.reduce((sum, width) => sum + width) - trailingSpaceWidth,
    trailingSpaceWidth,
    // A word of one fragment is broken between glyphs.
    maxFragmentWidth: widths.length > 1 ? Math.max(...widths) : EMOJI_WIDTH_EM,
  };
}

function isReliableBreak(paragraph: string, index: number): boolean {
  const previousCharacter = paragraph[index - 1];
  if (index === paragraph.length || previousCharacter === ' ') return true;

  return (
    !UNRELIABLE_BREAK_PATTERN.test(previousCharacter) &&
    !HANGUL_PATTERN.test(previousCharacter + paragraph[index])
  );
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
