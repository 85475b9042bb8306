import { getBulletMarker } from '@/scene/bullets';
import { FONT_FACES } from '@/scene/fonts';
import type { Direction, SceneBullet, SceneText } from '@/scene/types';

import { buildColorXml, buildSolidFillXml } from './drawing';
import { buildThemeFontXml, getStandardTypeface } from './typefaces';
import { toCentipoints, toEmu, toPercentage } from './xml';

/** The attributes, each with a leading space, and the child elements of an XML element. */
export interface ElementParts {
  attributes: string[];
  children: string[];
}

const ALIGNMENTS = { left: 'l', center: 'ctr', right: 'r' };
/** The line height that PowerPoint calls 100%. */
const SINGLE_SPACING_EM = 1.2;
const DEFAULT_FONT_SIZE = 18;

/** `algn` is physical: `rtl` alone does not move a paragraph to the right. */
function buildAlignmentAttributes(text: Pick<SceneText, 'align' | 'direction'>): string {
  return ` algn="${ALIGNMENTS[text.align]}" rtl="${Number(text.direction === 'rtl')}"`;
}

export function buildStartAlignmentAttributes(direction: Direction): string {
  return buildAlignmentAttributes({ direction, align: direction === 'rtl' ? 'right' : 'left' });
}

/** Returns the formatting of text outside the slide placeholders, such as a new text box. */
export function buildDefaultTextStyleXml(
  direction: Direction,
  fontSize = DEFAULT_FONT_SIZE
): string {
  return (
    `<a:lvl1pPr${buildStartAlignmentAttributes(direction)}>` +
    `<a:defRPr sz="${toCentipoints(fontSize)}"><a:solidFill><a:schemeClr val="tx1"/></a:solidFill>` +
    `${buildThemeFontXml('mn')}</a:defRPr></a:lvl1pPr>`
  );
}

/** Returns the formatting of `text` as a list level that slides inherit. `level` starts at 1. */
export function buildLevelPropertiesXml(text: SceneText, level = 1, typefaceXml = ''): string {
  const paragraph = getParagraphParts(text, level);
  return (
    `<a:lvl${level}pPr${paragraph.attributes.join('')}${buildAlignmentAttributes(text)}>` +
    `${paragraph.children.join('')}<a:defRPr${getFontAttributes(text).join('')} kern="1200">` +
    `${buildSolidFillXml(text.color)}${typefaceXml}</a:defRPr></a:lvl${level}pPr>`
  );
}

/** Returns the direction of `text`, and the formatting that differs from `inheritedText`. */
export function buildParagraphPropertiesXml(text: SceneText, inheritedText: SceneText): string {
  const own = getParagraphParts(text);
  const inherited = getParagraphParts(inheritedText);
  const attributes = omitInherited(own.attributes, inherited.attributes).join('');
  const children = omitInherited(own.children, inherited.children).join('');
  return `<a:pPr${attributes}${buildAlignmentAttributes(text)}>${children}</a:pPr>`;
}

export function getRunOverrides(text: SceneText, inheritedText: SceneText): ElementParts {
  return {
    attributes: omitInherited(getFontAttributes(text), getFontAttributes(inheritedText)),
    children: omitInherited([buildTypefaceXml(text)], [buildTypefaceXml(inheritedText)]),
  };
}

function omitInherited(values: string[], inheritedValues: string[]): string[] {
  return values.filter((value) => !inheritedValues.includes(value));
}

function getParagraphParts(text: SceneText, level = 1): ElementParts {
  const indent = toEmu(text.bullet?.indent ?? 0);
  return {
    attributes: [` marL="${indent * level}"`, ` indent="${-indent}"`],
    children: [
      `<a:lnSpc>${buildLineSpacingXml(text)}</a:lnSpc>`,
      `<a:spcBef><a:spcPts val="${toCentipoints(text.paragraphGap)}"/></a:spcBef>`,
      buildBulletXml(text.bullet),
    ],
  };
}

/**
 * Relative spacing follows a font size that the presenter changes later. It depends on the font's
 * own line height, though, which is unknown for a system font: there the spacing is exact.
 */
function buildLineSpacingXml({ lineHeight, fontSize, usesSystemFont }: SceneText): string {
  return usesSystemFont
    ? `<a:spcPts val="${toCentipoints(lineHeight)}"/>`
    : `<a:spcPct val="${toPercentage(lineHeight / fontSize / SINGLE_SPACING_EM)}"/>`;
}

function buildBulletXml(bullet: SceneBullet | null): string {
  if (!bullet) return '<a:buNone/>';

  const marker =
    bullet.type === 'number'
      ? '<a:buAutoNum type="arabicPeriod"/>'
      : `<a:buChar char="${getBulletMarker(bullet.type, 0)}"/>`;
  return `<a:buClr>${buildColorXml(bullet.color)}</a:buClr><a:buFont typeface="+mn-lt"/>${marker}`;
}

function getFontAttributes({ fontName, fontSize }: SceneText): string[] {
  const { isBold, isItalic } = FONT_FACES[fontName];
  return [` sz="${toCentipoints(fontSize)}"`, ` b="${Number(isBold)}"`, ` i="${Number(isItalic)}"`];
}

function buildTypefaceXml({ fontName }: SceneText): string {
  return `<a:latin typeface="${getStandardTypeface(fontName)}"/>`;
}
