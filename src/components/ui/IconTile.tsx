import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones, type Tone } from '@/theme';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function IconTile({ icon: Icon, tone = 'info', size = 'regular' }: Props): ReactElement {
  const { color, fill, border } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.tile, styles[size], { backgroundColor: fill, borderColor: border }]}>
      <Icon size={size === 'large' ? 30 : 21} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  regular: { width: 44, height: 44, borderRadius: radii.iconTile },
  large: { width: 68, height: 68, borderRadius: 20 },
});
