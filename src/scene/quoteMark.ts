import quoteMarkPath from './generated/quoteMarkPath.json';
import { PATH_SIZE, type Direction, type PathCommand } from './types';

const LEFT_QUOTE_PATH = quoteMarkPath as PathCommand[];

/**
 * The opening quotation mark as an outline, because renderers position a large glyph differently.
 * Right-to-left text opens with the same mark rotated by 180 degrees.
 */
export const QUOTE_MARK_PATHS: Record<Direction, PathCommand[]> = {
  ltr: LEFT_QUOTE_PATH,
  rtl: LEFT_QUOTE_PATH.map(({ type, coordinates }) => ({
    type,
    coordinates: coordinates.map((coordinate) => PATH_SIZE - coordinate),
  })),
};

export function formatSvgPath(path: PathCommand[]): string {
  return path.map(({ type, coordinates }) => type + coordinates.join(' ')).join('');
}
