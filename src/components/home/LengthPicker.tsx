import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { LENGTH_LABELS } from '@/constants/labels';
import { SLIDE_COUNTS } from '@/deck/limits';
import { isProLength } from '@/deck/quota';
import { DECK_LENGTHS, type DeckLength } from '@/deck/types';
import { playSelectionHaptic } from '@/services/haptics';
import { colors, MAX_COMPACT_FONT_SCALE, radii, tones } from '@/theme';

interface Props {
  selectedLength: DeckLength;
  isPro: boolean;
  onSelect: (length: DeckLength) => void;
}

export const LengthPicker = memo(function LengthPicker({
  selectedLength,
  isPro,
  onSelect,
}: Props): ReactElement {
  function selectLength(length: DeckLength): void {
    playSelectionHaptic();
    onSelect(length);
  }

  return (
    <Card>
      <View role="radiogroup" aria-label="Length" style={styles.segments}>
        {DECK_LENGTHS.map((length) => {
          const slideCountLabel = `${SLIDE_COUNTS[length]} slides`;
          const isLocked = isProLength(length) && !isPro;
          return (
            <SpringPressable
              key={length}
              role="radio"
              aria-label={`${LENGTH_LABELS[length]}, ${slideCountLabel}${isLocked ? ', Pro' : ''}`}
              aria-checked={length === selectedLength}
              onPress={() => selectLength(length)}
              style={[styles.segment, length === selectedLength && styles.selectedSegment]}>
              <View style={styles.nameRow}>
                <AppText variant="strongBody" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                  {LENGTH_LABELS[length]}
                </AppText>
                {isLocked && <Badge label="Pro" />}
              </View>
              <AppText
                variant="caption"
                color="secondaryText"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {slideCountLabel}
              </AppText>
            </SpringPressable>
          );
        })}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', padding: 4 },
  segment: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: radii.iconTile,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selectedSegment: { borderColor: colors.primary, backgroundColor: tones.info.fill },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
