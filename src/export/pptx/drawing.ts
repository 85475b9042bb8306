import {
  SLIDE_HEIGHT,
  SLIDE_WIDTH,
  type Fill,
  type Frame,
  type SceneColor,
  type Size,
  type ThemeColorRole,
} from '@/scene/types';

import { getGradientAngle } from '../gradientAngle';
import { toAngle, toEmu, toPercentage } from './xml';

const SCHEME_COLOR_NAMES: Record<ThemeColorRole, string> = {
  background: 'bg1',
  text: 'tx1',
  surface: 'bg2',
  mutedText: 'tx2',
  accent: 'accent1',
  highlight: 'accent4',
  onAccent: 'accent5',
};

/** A derived color is written as a transform of its theme color, so that it follows the theme. */
export function buildColorXml(color: SceneColor, opacity = 1): string {
  const { role, hueOffset = 0, lightnessShift = 0 } = color;
  const shiftRatio = Math.abs(lightnessShift) / 100;
  return (
    `<a:schemeClr val="${SCHEME_COLOR_NAMES[role]}">` +
    (hueOffset !== 0 ? `<a:hueOff val="${toAngle(hueOffset)}"/>` : '') +
    (lightnessShift !== 0 ? `<a:lumMod val="${toPercentage(1 - shiftRatio)}"/>` : '') +
    (lightnessShift > 0 ? `<a:lumOff val="${toPercentage(shiftRatio)}"/>` : '') +
    (opacity < 1 ? `<a:alpha val="${toPercentage(opacity)}"/>` : '') +
    '</a:schemeClr>'
  );
}

export function buildSolidFillXml(color: SceneColor, opacity = 1): string {
  return `<a:solidFill>${buildColorXml(color, opacity)}</a:solidFill>`;
}

export function buildFillXml(fill: Fill, size: Size, opacity = 1): string {
  if (fill.type === 'solid') return buildSolidFillXml(fill.color, opacity);

  return (
    '<a:gradFill rotWithShape="1"><a:gsLst>' +
    `<a:gs pos="0">${buildColorXml(fill.startColor, opacity)}</a:gs>` +
    `<a:gs pos="100000">${buildColorXml(fill.endColor, opacity)}</a:gs></a:gsLst>` +
    `<a:lin ang="${toAngle(getGradientAngle(size, fill.direction))}" scaled="0"/></a:gradFill>`
  );
}

export function buildBackgroundXml(fill: Fill): string {
  const fillXml = buildFillXml(fill, { width: SLIDE_WIDTH, height: SLIDE_HEIGHT });
  return `<p:bg><p:bgPr>${fillXml}<a:effectLst/></p:bgPr></p:bg>`;
}

export function buildTransformXml({ x, y, width, height }: Frame): string {
  return (
    `<a:xfrm><a:off x="${toEmu(x)}" y="${toEmu(y)}"/>` +
    `<a:ext cx="${toEmu(width)}" cy="${toEmu(height)}"/></a:xfrm>`
  );
}

/** Returns the transform and the geometry of a rectangle. */
export function buildRectangleXml(frame: Frame, cornerRadius = 0): string {
  const adjustment = toPercentage(cornerRadius / Math.min(frame.width, frame.height));
  const geometry =
    cornerRadius === 0
      ? '<a:prstGeom prst="rect"><a:avLst/></a:prstGeom>'
      : '<a:prstGeom prst="roundRect">' +
        `<a:avLst><a:gd name="adj" fmla="val ${adjustment}"/></a:avLst></a:prstGeom>`;
  return buildTransformXml(frame) + geometry;
}
