import { colord, extend, type Colord } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { findLargestInteger } from './binarySearch';
import type { ColorRole, StyleColors } from './styles/types';
import type { SceneColor } from './types';

extend([a11yPlugin]);

/** `baseAccent` is the presenter's color. `accent` differs only if that would be invisible. */
export type Palette = Record<ColorRole | 'baseAccent' | 'gradientEnd', SceneColor>;

/** The opacity of an accent shape that may lie behind text. */
export const ACCENT_TINT_OPACITY = 0.07;

/** WCAG's 4.5, plus a margin for the rounding of interpolated and transformed colors. */
const MIN_TEXT_CONTRAST = 4.55;
const MIN_SHAPE_CONTRAST = 1.35;
const WHITE = '#FFFFFF';
const BLACK = '#000000';
const PALE_YELLOW = '#FFE98A';
// The middle of a gradient can be darker than both of its ends.
const GRADIENT_SAMPLE_POSITIONS = [1, 0.75, 0.5, 0.25, 0.1];

/** Derives every slide color from a style's fixed colors and the presenter's accent. */
export function buildPalette(colors: StyleColors, accentHex: string): Palette {
  const baseAccent = colord(accentHex);
  const background = colord(colors.background);
  const accent = ensureContrast(baseAccent, [background], MIN_SHAPE_CONTRAST);
  const accentTint = colord(blendColors(colors.background, accent.hex, ACCENT_TINT_OPACITY));
  const isAccentDark = colord(accent.hex).contrast(WHITE) >= MIN_TEXT_CONTRAST;
  const onAccentHex = isAccentDark ? WHITE : BLACK;

  return {
    background: { role: 'background', hex: colors.background },
    surface: { role: 'surface', hex: colors.surface },
    text: { role: 'text', hex: colors.text },
    mutedText: { role: 'mutedText', hex: colors.mutedText },
    highlight: { role: 'highlight', hex: isAccentDark ? PALE_YELLOW : WHITE },
    onAccent: { role: 'onAccent', hex: onAccentHex },
    baseAccent: { role: 'accent', hex: accentHex },
    accent,
    inverseAccent: ensureContrast(baseAccent, [colord(colors.text)], MIN_SHAPE_CONTRAST),
    accentText: ensureContrast(baseAccent, [colord(colors.surface), accentTint], MIN_TEXT_CONTRAST),
    gradientEnd: deriveGradientEnd(baseAccent, colord(accent.hex), colord(onAccentHex)),
  };
}

/** Returns the color of `overlayHex` drawn at `opacity` over `baseHex`. */
export function blendColors(baseHex: string, overlayHex: string, opacity: number): string {
  return formatHex(interpolateRgb(colord(baseHex), colord(overlayHex), opacity));
}

// colord's mix plugin interpolates in CIE LAB, whereas every renderer interpolates in sRGB.
function interpolateRgb(startColor: Colord, endColor: Colord, position: number): Colord {
  const start = startColor.toRgb();
  const end = endColor.toRgb();
  return colord({
    r: start.r + (end.r - start.r) * position,
    g: start.g + (end.g - start.g) * position,
    b: start.b + (end.b - start.b) * position,
  });
}

function ensureContrast(accent: Colord, backdrops: Colord[], minContrast: number): SceneColor {
  return shiftLightnessUntil(accent, backdrops[0], (candidate) =>
    backdrops.every((backdrop) => candidate.contrast(backdrop) >= minContrast)
  );
}

function deriveGradientEnd(accent: Colord, startColor: Colord, textColor: Colord): SceneColor {
  const hue = accent.hue();
  const endHue = (hue + (hue >= 90 && hue <= 300 ? 50 : -45) + 360) % 360;
  const endColor = shiftLightnessUntil(accent.hue(endHue), textColor, (candidate) =>
    GRADIENT_SAMPLE_POSITIONS.every(
      (position) =>
        interpolateRgb(startColor, candidate, position).contrast(textColor) >= MIN_TEXT_CONTRAST
    )
  );
  return { ...endColor, hueOffset: endHue - hue };
}

/** Moves the lightness of `accent` away from `reference` as little as `isAcceptable` permits. */
function shiftLightnessUntil(
  accent: Colord,
  reference: Colord,
  isAcceptable: (candidate: Colord) => boolean
): SceneColor {
  const { r, g, b } = accent.toRgb();
  // toHsl() rounds the lightness to whole percent.
  const lightness = (Math.max(r, g, b) + Math.min(r, g, b)) / 2 / 255;
  const sign = reference.isDark() ? 1 : -1;
  const range = sign > 0 ? 1 - lightness : lightness;
  const applyShift = (percentage: number): Colord =>
    colord(accent.lighten((sign * range * percentage) / 100).toRgb());

  const percentage =
    100 - findLargestInteger(0, 100, (retained) => isAcceptable(applyShift(100 - retained)));
  return {
    role: 'accent',
    hex: formatHex(applyShift(percentage)),
    lightnessShift: sign * percentage,
  };
}

function formatHex(color: Colord): string {
  return color.toHex().toUpperCase();
}
