import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, MAX_CONTROL_FONT_SCALE, radii, tones, type Tone } from '@/theme';

import { AppText } from './AppText';

interface Props {
  icon: LucideIcon;
  tone: Tone;
  message: string;
  /** An action at the trailing edge. */
  children?: ReactNode;
}

export function Banner({ icon: Icon, tone, message, children }: Props): ReactElement {
  const { color, fill, border } = tones[tone];
  useAnnouncement(message);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: fill, borderColor: border }]}>
      <Icon size={18} color={colors[color]} />
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: radii.iconTile,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: 10 },
});
