import { findLargestInteger } from '../binarySearch';
import type { FontName } from '../fonts';
import type { Frame } from '../types';
import { measureWords, wrapWords, type Word } from './wrapText';

interface FitConstraints {
  frame: Frame;
  fontName: FontName;
  usesSystemFont: boolean;
  maxFontSize: number;
  lineHeightEm: number;
  indentEm: number;
  isSingleLine: boolean;
  /** Whether to reduce the size slightly if that prevents a last line of one word. */
  avoidsWidow: boolean;
}

/** Renderers differ in kerning and rounding, so text must fit in this part of the frame's width. */
const SAFE_WIDTH_RATIO = 0.97;
/** System fonts are measured by average widths, which one word can exceed by far more. */
const SAFE_SYSTEM_FONT_WORD_RATIO = 0.8;
/** The range of effective frame widths in which a renderer is expected to wrap. */
const LIKELY_WIDTH_RATIOS = [0.995, 1.015];
/** The smallest size that PowerPoint accepts. */
const MIN_FONT_SIZE = 1;
/** A word that needs a smaller size to fit on a line is broken instead. */
const MIN_UNBROKEN_FONT_SIZE = 14;
/** A wider word, such as a URL, is broken at any size. */
const MAX_UNBROKEN_WIDTH_EM = 24;
const MIN_WIDOW_SIZE_RATIO = 0.8;
const PARAGRAPH_GAP_EM = 0.8;
const MIN_FULL_GAP_FONT_SIZE = 18;

export function getParagraphGap(fontSize: number): number {
  const gap = fontSize * PARAGRAPH_GAP_EM;
  return fontSize < MIN_FULL_GAP_FONT_SIZE ? gap / 2 : gap;
}

/** Returns the largest whole font size at which `paragraphs` and their longest word fit. */
export function fitFontSize(paragraphs: string[], constraints: FitConstraints): number {
  // An empty box is sized for the one line that the presenter will type into it.
  const wordsByParagraph = (paragraphs.length > 0 ? paragraphs : ['']).map((paragraph) =>
    measureWords(paragraph, constraints.fontName)
  );
  const maxFontSize = Math.min(
    constraints.maxFontSize,
    getMaxUnbrokenFontSize(wordsByParagraph, constraints)
  );
  const fontSize = findLargestInteger(MIN_FONT_SIZE, maxFontSize, (candidateSize) =>
    fitsFrame(wordsByParagraph, candidateSize, constraints)
  );
  return constraints.avoidsWidow
    ? preventWidow(wordsByParagraph[0], fontSize, constraints)
    : fontSize;
}

function getLineWidthEm(
  fontSize: number,
  { frame, indentEm }: FitConstraints,
  widthRatio = SAFE_WIDTH_RATIO
): number {
  return (frame.width * widthRatio) / fontSize - indentEm;
}

function getMaxUnbrokenFontSize(wordsByParagraph: Word[][], constraints: FitConstraints): number {
  const { frame, indentEm, isSingleLine, usesSystemFont } = constraints;
  const widthRatio = usesSystemFont ? SAFE_SYSTEM_FONT_WORD_RATIO : SAFE_WIDTH_RATIO;
  const widthLimit = Math.min(
    MAX_UNBROKEN_WIDTH_EM,
    getLineWidthEm(MIN_UNBROKEN_FONT_SIZE, constraints, widthRatio)
  );
  const words = wordsByParagraph.flat();
  const unbrokenWidth = isSingleLine
    ? words.reduce((sum, word) => sum + word.width + word.trailingSpaceWidth, 0)
    : words.reduce((max, { width }) => (width > max && width <= widthLimit ? width : max), 0);
  return Math.floor((frame.width * widthRatio) / (unbrokenWidth + indentEm));
}

function fitsFrame(
  wordsByParagraph: Word[][],
  fontSize: number,
  constraints: FitConstraints
): boolean {
  const lineWidth = getLineWidthEm(fontSize, constraints);
  const lineCount = wordsByParagraph.reduce(
    (sum, words) => sum + wrapWords(words, lineWidth).lineCount,
    0
  );
  const gapsHeight = (wordsByParagraph.length - 1) * getParagraphGap(fontSize);
  return lineCount * fontSize * constraints.lineHeightEm + gapsHeight <= constraints.frame.height;
}

function preventWidow(words: Word[], fittedSize: number, constraints: FitConstraints): number {
  const minFontSize = Math.max(fittedSize * MIN_WIDOW_SIZE_RATIO, MIN_UNBROKEN_FONT_SIZE);
  for (let fontSize = fittedSize; fontSize >= minFontSize; fontSize--) {
    if (!hasWidow(words, fontSize, constraints)) return fontSize;
  }
  return fittedSize;
}

function hasWidow(words: Word[], fontSize: number, constraints: FitConstraints): boolean {
  return LIKELY_WIDTH_RATIOS.some((widthRatio) => {
    const lines = wrapWords(words, getLineWidthEm(fontSize, constraints, widthRatio));
    return lines.lineCount > 1 && lines.lastLineWordCount === 1;
  });
}
