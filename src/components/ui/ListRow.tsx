import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

import { AppText } from './AppText';
import { GuardedPressable } from './GuardedPressable';

interface Props {
  icon: LucideIcon;
  label: string;
  description?: string;
  /** The current setting, shown at the trailing edge. */
  value?: string;
  trailingIcon?: LucideIcon;
  isDestructive?: boolean;
  /** Without it, the row is not a button, and screen readers reach the control in `children`. */
  onPress?: () => void;
  children?: ReactNode;
}

export function ListRow({
  icon: Icon,
  label,
  description,
  value,
  trailingIcon: TrailingIcon,
  isDestructive = false,
  onPress,
  children,
}: Props): ReactElement {
  const content = (
    <View style={styles.row}>
      <Icon size={20} color={isDestructive ? colors.danger : colors.icon} />
      <View style={styles.texts}>
        <View style={styles.labels}>
          <AppText color={isDestructive ? 'danger' : 'text'}>{label}</AppText>
          {description !== undefined && (
            <AppText variant="caption" color="secondaryText">
              {description}
            </AppText>
          )}
        </View>
        {value !== undefined && <AppText color="secondaryText">{value}</AppText>}
      </View>
      {children}
      {TrailingIcon && <TrailingIcon size={18} color={colors.secondaryText} />}
    </View>
  );

  if (!onPress) return content;
  return (
    <GuardedPressable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={({ pressed }) => pressed && styles.pressed}>
      {content}
    </GuardedPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    marginLeft: 4,
  },
  labels: { flexShrink: 1 },
  pressed: { backgroundColor: colors.pressedOverlay },
});
