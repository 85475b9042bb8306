import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE } from '@/theme';

import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface Props {
  label: string;
  onPress: () => void;
  /** `link` is small secondary text that opens another screen. */
  variant?: 'action' | 'link';
}

export function TextButton({ label, onPress, variant = 'action' }: Props): ReactElement {
  const isLink = variant === 'link';
  return (
    <SpringPressable
      role={isLink ? 'link' : 'button'}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}>
      <AppText
        variant={isLink ? 'caption' : 'button'}
        color={isLink ? 'secondaryText' : 'icon'}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={isLink && styles.link}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
