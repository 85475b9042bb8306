import { MAX_POINT_COUNT } from './limits';
import { removeBulletMarker, removeListMarkers } from './listMarkers';
import { sanitizeText } from './text';

interface PointEdit {
  points: string[];
  /** Where typing continues. Null if the input keeps its text and its caret. */
  caret: { pointIndex: number; offset: number } | null;
  /** What did not fit in `MAX_POINT_COUNT` points. */
  overflow: 'newPoint' | 'pastedLines' | null;
}

interface Insertion {
  prefix: string;
  insertedText: string;
  suffix: string;
}

/** If `text` is not `previousText` with one insertion, all of it counts as inserted. */
function findInsertion(previousText: string, text: string): Insertion {
  const innerOffsets = Array.from({ length: previousText.length }, (_, offset) => offset);
  for (const offset of [previousText.length, ...innerOffsets]) {
    const prefix = previousText.slice(0, offset);
    const suffix = previousText.slice(offset);
    if (text.startsWith(prefix) && text.slice(offset).endsWith(suffix)) {
      return { prefix, insertedText: text.slice(offset, text.length - suffix.length), suffix };
    }
  }
  return { prefix: '', insertedText: text, suffix: '' };
}

function hasText(line: string): boolean {
  return line.trim() !== '';
}

function replacePoint(points: string[], index: number, replacements: string[]): string[] {
  return [...points.slice(0, index), ...replacements, ...points.slice(index + 1)];
}

function splitPoint(points: string[], index: number, [head, tail]: string[]): PointEdit {
  if (points.length >= MAX_POINT_COUNT) {
    return { points, caret: { pointIndex: index, offset: head.length }, overflow: 'newPoint' };
  }
  return {
    points: replacePoint(points, index, [head, tail.trimStart()]),
    caret: { pointIndex: index + 1, offset: 0 },
    overflow: null,
  };
}

/** Only pasted lines are dropped on overflow: the other points and `suffix` are retained. */
function pasteLines(points: string[], index: number, insertion: Insertion): PointEdit {
  const { prefix, insertedText, suffix } = insertion;
  const rawLines = insertedText.split('\n');
  const [firstLine, ...otherLines] = removeListMarkers(rawLines);
  const startsWithMarker = firstLine !== rawLines[0];
  const leadingLines = startsWithMarker ? [prefix, firstLine] : [prefix + firstLine];
  const lines = [...leadingLines, ...otherLines].filter(hasText);

  const earlierPoints = points.slice(0, index).filter(hasText);
  const laterPoints = points.slice(index + 1).filter(hasText);
  const capacity = MAX_POINT_COUNT - earlierPoints.length - laterPoints.length;
  const fittingLines = lines.slice(0, capacity);
  const lastLine = fittingLines.pop() ?? '';
  return {
    points: [...earlierPoints, ...fittingLines, lastLine + suffix, ...laterPoints],
    caret: { pointIndex: earlierPoints.length + fittingLines.length, offset: lastLine.length },
    overflow: lines.length > capacity ? 'pastedLines' : null,
  };
}

/** A marker that arrives together with new text was pasted. One that is typed is retained. */
function isPastedListItem(previousText: string, text: string): boolean {
  const content = removeBulletMarker(text);
  const hadMarker = removeBulletMarker(previousText) !== previousText;
  return content !== text && !hadMarker && !previousText.includes(content);
}

/** Applies the new `inputText` of the point at `index`: typing, Return or a paste. */
export function editPoint(points: string[], index: number, inputText: string): PointEdit {
  const previousText = points[index];
  const text = sanitizeText(inputText);
  const lines = text.split('\n');

  const isReturn =
    lines.length === 2 &&
    previousText.startsWith(lines[0]) &&
    previousText.slice(lines[0].length).endsWith(lines[1]);
  if (isReturn) return splitPoint(points, index, lines);

  if (lines.length > 1 || isPastedListItem(previousText, text)) {
    return pasteLines(points, index, findInsertion(previousText, text));
  }
  return { points: replacePoint(points, index, [inputText]), caret: null, overflow: null };
}
