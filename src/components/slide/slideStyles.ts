import type { TextProps, TextStyle, ViewStyle } from 'react-native';

import { JUSTIFY_CONTENT } from '@/scene/anchors';
import { FONT_FACES } from '@/scene/fonts';
import type { Frame, SceneText } from '@/scene/types';

/** The props with which a `Text` or `TextInput` wraps as the scene predicts. */
export const SLIDE_TEXT_PROPS = {
  allowFontScaling: false,
  textBreakStrategy: 'simple',
  lineBreakStrategyIOS: 'hangul-word',
} satisfies TextProps;

/** Positions `frame` in a left-to-right parent. `scale` is the drawn width over `SLIDE_WIDTH`. */
export function getFrameStyle(frame: Frame, scale: number): ViewStyle {
  return {
    position: 'absolute',
    left: frame.x * scale,
    top: frame.y * scale,
    width: frame.width * scale,
    height: frame.height * scale,
  };
}

/** Returns the style of the view that positions, anchors and spaces the paragraphs of `text`. */
export function getTextContainerStyle(text: SceneText, scale: number): ViewStyle {
  return {
    ...getFrameStyle(text.frame, scale),
    justifyContent: JUSTIFY_CONTENT[text.anchor],
    rowGap: text.paragraphGap * scale,
  };
}

export function getTextStyle(text: SceneText, scale: number): TextStyle {
  return {
    fontFamily: text.fontName,
    // The weight of a bundled font is in its file. A system font has to be asked for it.
    // app.json registers the bold files with their weight, so that Android still uses them then.
    fontWeight: text.usesSystemFont && FONT_FACES[text.fontName].isBold ? 'bold' : undefined,
    fontSize: text.fontSize * scale,
    lineHeight: text.lineHeight * scale,
    color: text.color.hex,
    textAlign: text.align,
    writingDirection: text.direction,
    includeFontPadding: false,
  };
}
