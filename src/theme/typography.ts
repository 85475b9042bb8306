import type { TextStyle } from 'react-native';

import type { fontAssets } from './fonts';

const fontFamilies = {
  regular: 'Arimo_400Regular',
  bold: 'Arimo_700Bold',
  script: 'DancingScript_700Bold',
} satisfies Record<string, keyof typeof fontAssets>;

export const textVariants = {
  script: { fontFamily: fontFamilies.script, fontSize: 34, lineHeight: 46 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 23, lineHeight: 29 },
  title: { fontFamily: fontFamilies.bold, fontSize: 21, lineHeight: 27 },
  subtitle: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22, letterSpacing: 0.3 },
  largeBody: { fontFamily: fontFamilies.regular, fontSize: 21, lineHeight: 30 },
  input: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  strongBody: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  strongCaption: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 3,
    textTransform: 'uppercase',
  },
  label: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** App text follows the system font scale up to this factor (WCAG 1.4.4). */
export const MAX_FONT_SCALE = 2;
/** The limit for buttons, banners and other text that takes its space from scrolling content. */
export const MAX_CONTROL_FONT_SCALE = 1.5;
/** The limit for text in fixed-width cells, such as tab labels and captions under thumbnails. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
