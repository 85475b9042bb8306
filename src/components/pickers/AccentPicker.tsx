import { colord } from 'colord';
import Check from 'lucide-react-native/icons/check';
import Hash from 'lucide-react-native/icons/hash';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectionRing } from '@/components/ui/SelectionRing';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { playSelectionHaptic } from '@/services/haptics';
import { ACCENT_PRESETS, colors, MIN_TOUCH_SIZE } from '@/theme';

import { CustomAccentDialog } from './CustomAccentDialog';

const SWATCH_SIZE = 30;

function getIconColor(backgroundHex: string): string {
  return colord(backgroundHex).isLight() ? colors.black : colors.white;
}

interface Props {
  accentHex: string;
  onSelect: (accentHex: string) => void;
}

export const AccentPicker = memo(function AccentPicker({
  accentHex,
  onSelect,
}: Props): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isCustom = !Object.values<string>(ACCENT_PRESETS).includes(accentHex);
  const customSwatchHex = isCustom ? accentHex : colors.raisedSurface;

  function selectAccent(selectedHex: string): void {
    playSelectionHaptic();
    setIsDialogVisible(false);
    onSelect(selectedHex);
  }

  return (
    <View role="radiogroup" aria-label="Accent colour" style={styles.row}>
      {Object.entries(ACCENT_PRESETS).map(([name, presetHex]) => (
        <SpringPressable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={presetHex === accentHex}
          onPress={() => selectAccent(presetHex)}
          style={styles.touchTarget}>
          <View style={[styles.swatch, { backgroundColor: presetHex }]}>
            {presetHex === accentHex && (
              <>
                <Check size={16} strokeWidth={3} color={getIconColor(presetHex)} />
                <SelectionRing cornerRadius={SWATCH_SIZE / 2} />
              </>
            )}
          </View>
        </SpringPressable>
      ))}
      <SpringPressable
        aria-label={isCustom ? `Custom colour, ${accentHex}` : 'Custom colour'}
        onPress={() => setIsDialogVisible(true)}
        style={styles.touchTarget}>
        <View style={[styles.swatch, styles.customSwatch, { backgroundColor: customSwatchHex }]}>
          <Hash size={16} color={getIconColor(customSwatchHex)} />
          {isCustom && <SelectionRing cornerRadius={SWATCH_SIZE / 2} />}
        </View>
      </SpringPressable>
      {isDialogVisible && (
        <CustomAccentDialog
          initialHex={accentHex}
          onConfirm={selectAccent}
          onCancel={() => setIsDialogVisible(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -4 },
  touchTarget: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SWATCH_SIZE / 2,
  },
  customSwatch: { borderWidth: 1, borderColor: colors.strongBorder },
});
