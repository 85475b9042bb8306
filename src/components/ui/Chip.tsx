import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radii, tones, type Tone } from '@/theme';

import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

const NEUTRAL_TONE = { color: 'text', fill: colors.surface, border: colors.border } as const;

interface Props {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Without it, the chip is a label and not a button. */
  onPress?: () => void;
}

export function Chip({ label, icon: Icon, tone, onPress }: Props): ReactElement {
  const { color, fill, border } = tone ? tones[tone] : NEUTRAL_TONE;
  const chip = (
    <View style={[styles.chip, { backgroundColor: fill, borderColor: border }]}>
      {Icon && <Icon size={15} color={colors[color]} />}
      <AppText
        variant={tone ? 'strongCaption' : 'caption'}
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );

  if (!onPress) return chip;
  return (
    <SpringPressable aria-label={label} onPress={() => onPress()} style={styles.touchTarget}>
      {chip}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
