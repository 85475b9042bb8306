import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text, View, type TextStyle } from 'react-native';

import { forceDirection } from '@/scene/text/direction';
import type { SceneText } from '@/scene/types';

import { SlideBulletRow } from './SlideBulletRow';
import { getTextContainerStyle, getTextStyle, SLIDE_TEXT_PROPS } from './slideStyles';

/** Below this size, the rounding of glyph advances and line heights changes the layout. */
const MIN_FONT_SIZE_PIXELS = 16;
/** Prevents a floating-point error from being rounded up to the next pixel. */
const PIXEL_EPSILON = 0.001;
/** Native text is clipped to its view, and glyphs extend beyond a tight line height. */
const GLYPH_OVERFLOW_EM = 0.3;

interface Props {
  text: SceneText;
  scale: number;
}

/**
 * Android rounds font sizes and line heights up to whole pixels, which would rewrap small text.
 * The box is therefore laid out at a scale at which its font size is whole, and a transform
 * reduces it to `scale`. Laying out a thumbnail at full size would cost iOS megabytes a box.
 */
export function SlideText({ text, scale }: Props): ReactElement {
  const { bullet, direction, frame } = text;
  const pixelRatio = PixelRatio.get();
  const fontPixels = Math.max(MIN_FONT_SIZE_PIXELS, Math.ceil(text.fontSize * scale * pixelRatio));
  const linePixels = Math.floor((fontPixels * text.lineHeight) / text.fontSize + PIXEL_EPSILON);
  const layoutScale = fontPixels / pixelRatio / text.fontSize;
  const glyphOverflow = Math.ceil(fontPixels * GLYPH_OVERFLOW_EM) / pixelRatio;
  const textStyle: TextStyle = {
    ...getTextStyle(text, layoutScale),
    fontSize: (fontPixels - PIXEL_EPSILON) / pixelRatio,
    lineHeight: (linePixels - PIXEL_EPSILON) / pixelRatio,
    paddingVertical: glyphOverflow,
    marginVertical: -glyphOverflow,
  };

  return (
    <View
      style={[
        styles.container,
        getTextContainerStyle(text, layoutScale),
        {
          left: frame.x * scale,
          top: frame.y * scale,
          transform: [{ scale: scale / layoutScale }],
        },
      ]}>
      {text.paragraphs.map((paragraph, index) => {
        const content = (
          <Text key={index} {...SLIDE_TEXT_PROPS} style={textStyle}>
            {forceDirection(paragraph, direction)}
          </Text>
        );
        return bullet ? (
          <SlideBulletRow
            key={index}
            bullet={bullet}
            direction={direction}
            pointIndex={index}
            scale={layoutScale}
            textStyle={textStyle}>
            {content}
          </SlideBulletRow>
        ) : (
          content
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { transformOrigin: 'top left' },
});
