import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Fill } from '@/scene/types';

interface Props {
  fill: Fill;
  style: StyleProp<ViewStyle>;
}

export const SlideFill = memo(function SlideFill({ fill, style }: Props): ReactElement {
  if (fill.type === 'solid') return <View style={[style, { backgroundColor: fill.color.hex }]} />;

  const startX = fill.direction === 'rtl' ? 1 : 0;
  return (
    <LinearGradient
      colors={[fill.startColor.hex, fill.endColor.hex]}
      start={{ x: startX, y: 0 }}
      end={{ x: 1 - startX, y: 1 }}
      style={style}
    />
  );
});
