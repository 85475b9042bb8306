import { measureWords, wrapWords } from '@/scene/text/wrapText';
import type { Frame, SceneText } from '@/scene/types';

const ANCHOR_RATIOS = { top: 0, middle: 0.5, bottom: 1 };

/** Divides the frame of `text` between its paragraphs, in the middle of the gaps. */
export function getParagraphFrames(text: SceneText): Frame[] {
  const { frame, paragraphGap } = text;
  const lineWidthEm = (frame.width - (text.bullet?.indent ?? 0)) / text.fontSize;
  const rowHeights = text.paragraphs.map((paragraph) => {
    const { lineCount } = wrapWords(measureWords(paragraph, text.fontName), lineWidthEm);
    return lineCount * text.lineHeight + paragraphGap;
  });
  const textHeight = rowHeights.reduce((sum, rowHeight) => sum + rowHeight, -paragraphGap);
  const textTop = frame.y + (frame.height - textHeight) * ANCHOR_RATIOS[text.anchor];

  let rowBottom = textTop - paragraphGap / 2;
  return rowHeights.map((rowHeight, index) => {
    const top = index === 0 ? frame.y : rowBottom;
    rowBottom += rowHeight;
    const bottom = index === rowHeights.length - 1 ? frame.y + frame.height : rowBottom;
    return { ...frame, y: top, height: bottom - top };
  });
}

/** Extends `frame` vertically towards `minHeight`, at most halfway to each of `otherFrames`. */
export function extendFrame(frame: Frame, otherFrames: Frame[], minHeight: number): Frame {
  let topMargin = Math.max(0, (minHeight - frame.height) / 2);
  let bottomMargin = topMargin;
  for (const other of otherFrames) {
    if (other.x >= frame.x + frame.width || frame.x >= other.x + other.width) continue;
    if (other.y < frame.y) topMargin = Math.min(topMargin, (frame.y - other.y - other.height) / 2);
    if (other.y > frame.y) {
      bottomMargin = Math.min(bottomMargin, (other.y - frame.y - frame.height) / 2);
    }
  }
  return { ...frame, y: frame.y - topMargin, height: frame.height + topMargin + bottomMargin };
}
