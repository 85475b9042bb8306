import type { ReactElement } from 'react';
import { PixelRatio, Platform, Text, type TextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, textVariants, type ColorName, type TextVariant } from '@/theme';

/** Layout can round a whole height down by a floating-point error, and iOS then drops a line. */
const LINE_HEIGHT_EPSILON = 0.001;

function getLineHeight(variant: TextVariant, maxFontScale: number): number {
  // Android applies `maxFontSizeMultiplier` to the font size, but not to the line height.
  const limitRatio =
    Platform.OS === 'android' ? Math.min(1, maxFontScale / PixelRatio.getFontScale()) : 1;
  return textVariants[variant].lineHeight * limitRatio - LINE_HEIGHT_EPSILON;
}

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  maxFontSizeMultiplier?: number;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'left',
  allowFontScaling = true,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}: Props): ReactElement {
  const lineHeight = getLineHeight(variant, allowFontScaling ? maxFontSizeMultiplier : Infinity);

  return (
    <Text
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[textVariants[variant], { color: colors[color], textAlign: align, lineHeight }, style]}
      {...textProps}
    />
  );
}
