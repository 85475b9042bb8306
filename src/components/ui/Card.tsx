import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { boxShadows, colors, gradients, radii } from '@/theme';

interface Props {
  /** Draws the gradient border of a focused or selected card. */
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ isHighlighted = false, style, children }: Props): ReactElement {
  return (
    // A change in view flattening would re-parent a native text input, which drops its focus.
    <View collapsable={false} style={[styles.card, isHighlighted && styles.highlighted, style]}>
      {isHighlighted && (
        <LinearGradient
          colors={gradients.highlightBorder}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradientBorder}>
          <View style={styles.gradientMask} />
        </LinearGradient>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.transparent, boxShadow: boxShadows.highlight },
  gradientBorder: {
    position: 'absolute',
    inset: -1,
    padding: 1.5,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  gradientMask: { flex: 1, borderRadius: radii.card - 1.5, backgroundColor: colors.surface },
});
