import type { LanguageCode } from '@/deck/languages';
import { FONT_FACES, type FontFamily, type FontName } from '@/scene/fonts';

/** The standard font that has the same advance widths as each bundled family. */
const STANDARD_TYPEFACES: Record<FontFamily, string> = {
  Arimo: 'Arial',
  Gelasio: 'Georgia',
  Tinos: 'Times New Roman',
};

interface ScriptTypefaces {
  /** ISO 15924 code. */
  script: string;
  language: LanguageCode;
  sans: string;
  serif: string;
}

// The first entry of each list is the default for a deck in any other language.
const EAST_ASIAN_TYPEFACES: ScriptTypefaces[] = [
  { script: 'Hans', language: 'zh-Hans', sans: 'Microsoft YaHei', serif: 'SimSun' },
  { script: 'Hant', language: 'zh-Hant', sans: 'Microsoft JhengHei', serif: 'PMingLiU' },
  { script: 'Jpan', language: 'ja', sans: 'Yu Gothic', serif: 'Yu Mincho' },
  { script: 'Hang', language: 'ko', sans: 'Malgun Gothic', serif: 'Batang' },
];
const COMPLEX_SCRIPT_TYPEFACES: ScriptTypefaces[] = [
  { script: 'Arab', language: 'ar', sans: 'Arial', serif: 'Times New Roman' },
  { script: 'Hebr', language: 'he', sans: 'Arial', serif: 'Times New Roman' },
  { script: 'Deva', language: 'hi', sans: 'Nirmala UI', serif: 'Nirmala UI' },
  { script: 'Beng', language: 'bn', sans: 'Nirmala UI', serif: 'Nirmala UI' },
  { script: 'Thai', language: 'th', sans: 'Leelawadee UI', serif: 'Leelawadee UI' },
];

export function getStandardTypeface(fontName: FontName): string {
  return STANDARD_TYPEFACES[FONT_FACES[fontName].family];
}

/** Returns the content of a theme's `a:majorFont` or `a:minorFont`. */
export function buildFontCollectionXml(fontName: FontName, language: LanguageCode): string {
  const category = FONT_FACES[fontName].family === 'Arimo' ? 'sans' : 'serif';
  const selectTypeface = (entries: ScriptTypefaces[]): string =>
    (entries.find((entry) => entry.language === language) ?? entries[0])[category];

  return (
    `<a:latin typeface="${getStandardTypeface(fontName)}"/>` +
    `<a:ea typeface="${selectTypeface(EAST_ASIAN_TYPEFACES)}"/>` +
    `<a:cs typeface="${selectTypeface(COMPLEX_SCRIPT_TYPEFACES)}"/>` +
    [...EAST_ASIAN_TYPEFACES, ...COMPLEX_SCRIPT_TYPEFACES]
      .map((entry) => `<a:font script="${entry.script}" typeface="${entry[category]}"/>`)
      .join('')
  );
}

/** Returns references to the theme's major (heading) or minor (body) fonts. */
export function buildThemeFontXml(collection: 'mj' | 'mn'): string {
  return (
    `<a:latin typeface="+${collection}-lt"/><a:ea typeface="+${collection}-ea"/>` +
    `<a:cs typeface="+${collection}-cs"/>`
  );
}
