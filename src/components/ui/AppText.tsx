import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, textVariants, type ColorName, type TextVariant } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
