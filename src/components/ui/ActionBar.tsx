import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradients, SCREEN_MARGIN } from '@/theme';

interface Props {
  children: ReactNode;
}

/** The buttons at the bottom of a screen, below its scrolling content. */
export function ActionBar({ children }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <LinearGradient colors={gradients.scrollEdge} style={styles.scrollEdge} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingTop: 10 },
  // Fades out the content that scrolls behind the bar.
  scrollEdge: {
    position: 'absolute',
    top: -8,
    right: 0,
    left: 0,
    height: 8,
    pointerEvents: 'none',
  },
});
