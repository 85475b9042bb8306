import { FONT_FACES, type FontName } from '@/scene/fonts';
import { SLIDE_HEIGHT, SLIDE_WIDTH, type Fill, type Frame, type Size } from '@/scene/types';

import { getGradientAngle } from '../gradientAngle';

/** CSS measures a gradient's angle from the negative y axis. */
const CSS_ANGLE_OFFSET = 90;

// Without print-color-adjust, iOS omits backgrounds.
export const PAGE_CSS = `
@page { size: ${SLIDE_WIDTH}pt ${SLIDE_HEIGHT}pt; margin: 0 }
* { margin: 0; box-sizing: border-box }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
section { position: relative; width: ${SLIDE_WIDTH}pt; height: ${SLIDE_HEIGHT}pt }
section { overflow: hidden; contain: strict; break-inside: avoid }
section + section { break-before: page }
section > * { position: absolute }
img { object-fit: cover }
.text { display: flex; flex-direction: column; overflow-wrap: break-word }
.text:lang(ko) { word-break: keep-all }
.point { display: flex }
.point > span { flex: none }
.point > p { flex: 1; min-width: 0 }
`;

export function buildFrameCss({ x, y, width, height }: Frame): string {
  return `left:${x}pt;top:${y}pt;width:${width}pt;height:${height}pt`;
}

export function buildFillCss(fill: Fill, size: Size): string {
  if (fill.type === 'solid') return `background:${fill.color.hex}`;

  const angle = getGradientAngle(size, fill.direction) + CSS_ANGLE_OFFSET;
  return `background:linear-gradient(${angle}deg,${fill.startColor.hex},${fill.endColor.hex})`;
}

/** The generic family draws the scripts that the embedded font lacks. */
export function buildFontCss(fontName: FontName): string {
  const genericFamily = FONT_FACES[fontName].family === 'Arimo' ? 'sans-serif' : 'serif';
  return `font-family:${fontName},${genericFamily};${buildFontVariantCss(fontName)}`;
}

export function buildFontFaceCss(fontName: FontName, fontBase64: string): string {
  return (
    `@font-face{font-family:${fontName};${buildFontVariantCss(fontName)};` +
    `src:url(data:font/ttf;base64,${fontBase64})}`
  );
}

function buildFontVariantCss(fontName: FontName): string {
  const { isBold, isItalic } = FONT_FACES[fontName];
  return `font-weight:${isBold ? 'bold' : 'normal'};font-style:${isItalic ? 'italic' : 'normal'}`;
}
