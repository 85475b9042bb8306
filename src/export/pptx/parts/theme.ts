import { colord } from 'colord';

import type { Palette } from '@/scene/palette';

import type { Part, PartReference } from '../package';
import { getTemplateTextBox, type Template } from '../template';
import { buildFontCollectionXml } from '../typefaces';
import { DRAWING_NAMESPACE } from '../xml';

export const MASTER_BACKGROUND_XML =
  '<p:bg><p:bgRef idx="1001"><a:schemeClr val="bg1"/></p:bgRef></p:bg>';

const THEME_NAME = 'Deckbeam';
const STYLE_FILL_XML = '<a:solidFill><a:schemeClr val="phClr"/></a:solidFill>';
/** The schema requires a subtle, a moderate and an intense style in each list. */
const STYLE_COUNT = 3;
const FORMAT_SCHEME_XML = Object.entries({
  fillStyleLst: STYLE_FILL_XML,
  lnStyleLst: `<a:ln w="12700">${STYLE_FILL_XML}</a:ln>`,
  effectStyleLst: '<a:effectStyle><a:effectLst/></a:effectStyle>',
  bgFillStyleLst: STYLE_FILL_XML,
})
  .map(([list, styleXml]) => `<a:${list}>${styleXml.repeat(STYLE_COUNT)}</a:${list}>`)
  .join('');

export function buildThemePart(reference: PartReference, template: Template): Part {
  const { fontName } = getTemplateTextBox(template, 'bullets', 'points');
  const fonts = buildFontCollectionXml(fontName, template.language);
  return {
    ...reference,
    content:
      `<a:theme ${DRAWING_NAMESPACE} name="${THEME_NAME}"><a:themeElements>` +
      `<a:clrScheme name="${THEME_NAME}">${buildColorSlotsXml(template.palette)}</a:clrScheme>` +
      `<a:fontScheme name="${THEME_NAME}"><a:majorFont>${fonts}</a:majorFont>` +
      `<a:minorFont>${fonts}</a:minorFont></a:fontScheme>` +
      `<a:fmtScheme name="${THEME_NAME}">${FORMAT_SCHEME_XML}</a:fmtScheme>` +
      '</a:themeElements><a:objectDefaults/><a:extraClrSchemeLst/></a:theme>',
  };
}

export function getColorScheme(palette: Palette): 'light' | 'dark' {
  return colord(palette.background.hex).isDark() ? 'dark' : 'light';
}

/** Returns a master's mapping of background and text to the theme's light and dark slots. */
export function buildColorMapXml(colorScheme: 'light' | 'dark'): string {
  const [background, text] = colorScheme === 'dark' ? ['dk', 'lt'] : ['lt', 'dk'];
  return (
    `<p:clrMap bg1="${background}1" tx1="${text}1" bg2="${background}2" tx2="${text}2" ` +
    'accent1="accent1" accent2="accent2" accent3="accent3" accent4="accent4" ' +
    'accent5="accent5" accent6="accent6" hlink="hlink" folHlink="folHlink"/>'
  );
}

function buildColorSlotsXml(palette: Palette): string {
  const { background, surface, text, mutedText } = palette;
  const colorsBySlot = {
    ...(getColorScheme(palette) === 'dark'
      ? { dk1: background, lt1: text, dk2: surface, lt2: mutedText }
      : { dk1: text, lt1: background, dk2: mutedText, lt2: surface }),
    accent1: palette.baseAccent,
    accent2: palette.accentText,
    accent3: palette.gradientEnd,
    accent4: palette.highlight,
    accent5: palette.onAccent,
    accent6: mutedText,
    hlink: palette.accentText,
    folHlink: mutedText,
  };
  return Object.entries(colorsBySlot)
    .map(([slot, { hex }]) => `<a:${slot}><a:srgbClr val="${hex.slice(1)}"/></a:${slot}>`)
    .join('');
}
