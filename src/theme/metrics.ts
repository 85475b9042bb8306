export const SCREEN_MARGIN = 16;
/** Content is centred at this width on foldables and other wide windows. */
export const MAX_SCREEN_WIDTH = 520;
export const MIN_TOUCH_SIZE = 44;

export const radii = {
  thumbnail: 8,
  iconTile: 12,
  button: 14,
  slide: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;
