import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { fontAssets } from '@/theme/fonts';

/** Returns the content of a bundled font file as base64. */
export type FontFileReader = (fontName: keyof typeof fontAssets) => Promise<string>;

export const readBundledFontFile: FontFileReader = async (fontName) => {
  const { localUri } = await Asset.fromModule(fontAssets[fontName]).downloadAsync();
  if (!localUri) throw new Error(`Font asset ${fontName} has no localUri`);
  return new File(localUri).base64();
};
