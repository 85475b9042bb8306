import type { LucideIcon } from 'lucide-react-native';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, MAX_FONT_SCALE, textVariants } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';

interface Props extends Omit<TextInputProps, 'style' | 'multiline' | 'onFocus' | 'onBlur'> {
  ref?: Ref<Pick<TextInput, 'focus'>>;
  /** Read by screen readers. */
  label: string;
  value: string;
  icon?: LucideIcon;
  /** The field grows with its text up to this many lines. Return always submits. */
  maxLineCount?: number;
  /** A counter or button at the trailing edge. */
  children?: ReactNode;
}

export function TextField({
  ref,
  label,
  value,
  icon: Icon,
  maxLineCount = 1,
  children,
  ...inputProps
}: Props): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isMultiline = maxLineCount > 1;

  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <Card isHighlighted={isFocused} style={styles.field}>
      {Icon && (
        <View aria-hidden>
          <Icon size={20} color={colors.secondaryText} />
        </View>
      )}
      <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.inputArea}>
        {/* This invisible copy sets the height, in whole lines at any system font scale. */}
        <AppText aria-hidden variant="input" numberOfLines={maxLineCount} style={styles.sizer}>
          {isMultiline && (value || inputProps.placeholder)}
          {'\u00A0'}
        </AppText>
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={value}
          multiline={isMultiline}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          keyboardAppearance="dark"
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primary}
          cursorColor={colors.glow}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isMultiline && styles.multilineInput]}
          {...inputProps}
        />
      </Pressable>
      {children}
    </Card>
  );
}

const INPUT_PADDING = 14;

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16 },
  inputArea: { flex: 1, paddingVertical: INPUT_PADDING },
  sizer: { opacity: 0 },
  input: {
    ...StyleSheet.absoluteFill,
    ...textVariants.input,
    padding: 0,
    color: colors.text,
    // The card's gradient border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Inset instead of padded, because text scrolls through padding and would touch the border.
  multilineInput: { top: INPUT_PADDING, bottom: INPUT_PADDING, paddingTop: 0 },
});
