import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, type ColorName } from '@/theme';

import { SpringPressable } from './SpringPressable';

interface Props {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'filled',
  color = 'text',
  disabled = false,
}: Props): ReactElement {
  return (
    <SpringPressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'filled' && styles.filled]}>
      <Icon size={21} color={colors[color]} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
