import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { colors, MAX_COMPACT_FONT_SCALE, type ColorName } from '@/theme';

export const TOOL_BUTTON_HEIGHT = 48;

interface Props {
  icon: LucideIcon;
  label: string;
  iconColor?: ColorName;
  disabled?: boolean;
  onPress: () => void;
}

export function ToolButton({
  icon: Icon,
  label,
  iconColor = 'icon',
  disabled = false,
  onPress,
}: Props): ReactElement {
  return (
    <SpringPressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon size={22} color={colors[iconColor]} />
      <AppText
        variant="caption"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: TOOL_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
