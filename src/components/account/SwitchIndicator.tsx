import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii } from '@/theme';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface Props {
  isOn: boolean;
}

/** Draws the state of a row that is itself the switch. */
export function SwitchIndicator({ isOn }: Props): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: 160 }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.strongBorder,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
