import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gradients, MAX_COMPACT_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';

interface Props {
  label: string;
}

export function Badge({ label }: Props): ReactElement {
  return (
    <LinearGradient
      colors={gradients.badge}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.badge}>
      <AppText
        variant="micro"
        color="white"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: 6 },
  label: { letterSpacing: 0.5, textTransform: 'uppercase' },
});
