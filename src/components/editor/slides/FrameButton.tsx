import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { getFrameStyle } from '@/components/slide/slideStyles';
import type { Frame } from '@/scene/types';
import { tones } from '@/theme';

interface Props {
  label: string;
  frame: Frame;
  scale: number;
  onPress: () => void;
}

/** An area of a slide that is invisible until it is pressed. */
export function FrameButton({ label, frame, scale, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [getFrameStyle(frame, scale), pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { borderRadius: 4, backgroundColor: tones.info.fill },
});
