import type { LanguageCode } from '@/deck/languages';
import type { DeckAppearance, DeckStyle } from '@/deck/types';

import { buildPalette, type Palette } from './palette';
import { STYLE_SPECS } from './styles';
import type { FillRole, FrameSpec } from './styles/types';
import { getLanguageDirection } from './text/direction';
import { SLIDE_WIDTH, type Direction, type Fill, type Frame } from './types';

/** The deck-wide values with which a layout's roles and frames are resolved. */
export interface SceneContext {
  palette: Palette;
  language: LanguageCode;
  direction: Direction;
}

// One entry a style: the style pickers draw all four with the same accent on each keystroke.
const contextCache = new Map<DeckStyle, SceneContext>();

export function getSceneContext({ style, accentHex, language }: DeckAppearance): SceneContext {
  let context = contextCache.get(style);
  if (context?.language !== language || context.palette.baseAccent.hex !== accentHex) {
    const palette = buildPalette(STYLE_SPECS[style].colors, accentHex);
    context = { palette, language, direction: getLanguageDirection(language) };
    contextCache.set(style, context);
  }
  return context;
}

/** Mirrors the frame in a right-to-left deck. */
export function resolveFrame([x, y, width, height]: FrameSpec, context: SceneContext): Frame {
  return { x: context.direction === 'rtl' ? SLIDE_WIDTH - x - width : x, y, width, height };
}

export function resolveFill(role: FillRole, { palette, direction }: SceneContext): Fill {
  return role === 'gradient'
    ? { type: 'gradient', startColor: palette.accent, endColor: palette.gradientEnd, direction }
    : { type: 'solid', color: palette[role] };
}
