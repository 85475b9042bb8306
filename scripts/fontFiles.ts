import { readFile } from 'node:fs/promises';

import { FONT_FACES, type FontName } from '@/scene/fonts';

export const FONT_NAMES = Object.keys(FONT_FACES) as FontName[];

/** Returns the path of the TrueType file that the app bundles as `fontName`. */
export function getFontPath(fontName: FontName): string {
  const { family } = FONT_FACES[fontName];
  const variant = fontName.slice(family.length + 1);
  return require.resolve(`@expo-google-fonts/${family.toLowerCase()}/${variant}/${fontName}.ttf`);
}

export function readFontBase64(fontName: FontName): Promise<string> {
  return readFile(getFontPath(fontName), 'base64');
}
