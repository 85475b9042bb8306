import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SelectionRing } from '@/components/ui/SelectionRing';
import { SpringPressable } from '@/components/ui/SpringPressable';
import type { DeckAppearance } from '@/deck/types';
import type { SceneSlide } from '@/scene/types';
import { playSelectionHaptic } from '@/services/haptics';
import { MAX_COMPACT_FONT_SCALE, radii } from '@/theme';

import { SlidePreview } from './SlidePreview';

interface Props {
  label: string;
  slide: SceneSlide;
  appearance: DeckAppearance;
  width: number;
  slideNumber?: number;
  /** Undefined makes the option a button instead of a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

/** A labelled slide thumbnail in a style, layout or template picker. */
export function SlideOption({ label, isSelected, onPress, ...previewProps }: Props): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <SpringPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.option, { width: previewProps.width }]}>
      <View>
        <SlidePreview {...previewProps} />
        {isSelected && <SelectionRing cornerRadius={radii.thumbnail} />}
      </View>
      <AppText
        variant={isSelected ? 'strongCaption' : 'caption'}
        color={isSelected ? 'text' : 'secondaryText'}
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  option: { gap: 8 },
});
