import { useWindowDimensions } from 'react-native';

import { useContentWidth } from '@/hooks/useContentWidth';
import { SLIDE_HEIGHT, SLIDE_WIDTH, type Size } from '@/scene/types';
import { MAX_FONT_SCALE, textVariants } from '@/theme';

export const DECK_ROW_GAP = 12;
/** The limit for the title, and separately for the caption. */
export const DECK_ROW_LINE_COUNT = 2;

/** The card's borders and padding, and the gap between title and caption. */
const VERTICAL_SPACING = 22;
const TEXT_HEIGHT =
  DECK_ROW_LINE_COUNT * (textVariants.strongBody.lineHeight + textVariants.caption.lineHeight);
const MAX_THUMBNAIL_WIDTH = 136;
const THUMBNAIL_WIDTH_RATIO = 0.38;

interface DeckRowMetrics {
  /** Includes the gap below the card. All rows are equally high, so the list measures none. */
  rowHeight: number;
  /** In whole points: a capture of a fractional size has an unpainted edge. */
  thumbnailSize: Size;
}

/** Large system text makes a row taller, and takes width from its thumbnail. */
export function useDeckRowMetrics(): DeckRowMetrics {
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const baseWidth = Math.min(useContentWidth() * THUMBNAIL_WIDTH_RATIO, MAX_THUMBNAIL_WIDTH);
  const width = Math.round(baseWidth / Math.sqrt(fontScale));

  return {
    rowHeight: Math.ceil(TEXT_HEIGHT * fontScale) + VERTICAL_SPACING + DECK_ROW_GAP,
    thumbnailSize: { width, height: Math.floor((width * SLIDE_HEIGHT) / SLIDE_WIDTH) },
  };
}
