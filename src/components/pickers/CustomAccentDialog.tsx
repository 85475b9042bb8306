import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1, type ColorPickerRef } from 'reanimated-color-picker';

import { Dialog } from '@/components/ui/Dialog';
import { FieldError } from '@/components/ui/FieldError';
import { TextField } from '@/components/ui/TextField';
import { colors, radii } from '@/theme';
import { accentHexSchema } from '@/validation/inputSchemas';

interface Props {
  initialHex: string;
  onConfirm: (accentHex: string) => void;
  onCancel: () => void;
}

export function CustomAccentDialog({ initialHex, onConfirm, onCancel }: Props): ReactElement {
  const pickerRef = useRef<ColorPickerRef>(null);
  const [hexText, setHexText] = useState(initialHex);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { data: accentHex, error } = accentHexSchema.safeParse(hexText);

  function handleChangeText(text: string): void {
    setHexText(text);
    const typedHex = accentHexSchema.safeParse(text).data;
    if (typedHex) pickerRef.current?.setColor(typedHex);
  }

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (accentHex) onConfirm(accentHex);
  }

  return (
    <Dialog title="Custom colour" confirmLabel="Apply" onConfirm={handleSubmit} onCancel={onCancel}>
      <TextField
        label="Hex colour"
        placeholder="#RRGGBB"
        value={hexText}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus>
        <View style={[styles.sample, { backgroundColor: accentHex }]} />
      </TextField>
      {isSubmitted && error && <FieldError message={error.issues[0].message} />}
      <ColorPicker
        ref={pickerRef}
        value={initialHex}
        boundedThumb
        thumbSize={28}
        sliderThickness={28}
        onChangeJS={({ hex }) => setHexText(hex.toUpperCase())}
        style={styles.picker}>
        <Panel1 accessibilityLabel="Saturation and brightness" style={styles.panel} />
        <HueSlider accessibilityLabel="Hue" style={styles.slider} />
      </ColorPicker>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  sample: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.strongBorder,
  },
  picker: { gap: 16 },
  panel: { height: 160, borderRadius: radii.card },
  slider: { borderRadius: radii.button },
});
