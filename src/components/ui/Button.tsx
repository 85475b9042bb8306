import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { boxShadows, colors, gradients, MAX_CONTROL_FONT_SCALE, radii, tones } from '@/theme';

import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: LucideIcon;
  disabled?: boolean;
  /** Replaces the icon with a spinner, and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  disabled = false,
  isLoading = false,
  style,
}: Props): ReactElement {
  const displayedVariant = disabled ? 'secondary' : variant;
  const contentColor = displayedVariant === 'danger' ? 'danger' : 'white';

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[displayedVariant], style]}>
      {displayedVariant === 'primary' && (
        <LinearGradient
          colors={gradients.primaryButton}
          start={{ x: 0, y: 0.2 }}
          end={{ x: 1, y: 0.8 }}
          style={styles.gradient}
        />
      )}
      <View style={styles.content}>
        {isLoading && <ActivityIndicator color={colors[contentColor]} />}
        {!isLoading && Icon && <Icon size={20} color={colors[contentColor]} />}
        <AppText
          variant="button"
          color={contentColor}
          align="center"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 52, justifyContent: 'center', borderRadius: radii.button, borderWidth: 1 },
  primary: {
    backgroundColor: gradients.primaryButton[1],
    borderColor: colors.strongBorder,
    boxShadow: boxShadows.primaryButton,
  },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border },
  danger: { backgroundColor: tones.danger.fill, borderColor: tones.danger.border },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radii.button - 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 8,
  },
  label: { flexShrink: 1 },
});
