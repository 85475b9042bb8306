import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, gradients, radii } from '@/theme';

interface Props {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
}

export function ProgressBar({ progress, label }: Props): ReactElement {
  const percentage = Math.round(progress * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: 200 }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <Animated.View style={fillStyle}>
        <LinearGradient
          colors={gradients.progress}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.fill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: 6, borderRadius: radii.pill },
});
