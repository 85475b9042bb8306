import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SlideOption } from '@/components/slide/SlideOption';
import { STYLE_LABELS } from '@/constants/labels';
import { DECK_STYLES, type DeckAppearance, type DeckStyle } from '@/deck/types';
import { useContentWidth } from '@/hooks/useContentWidth';
import type { SceneSlide } from '@/scene/types';

const GAP = 12;

interface Props {
  /** Drawn once in each style. */
  slide: SceneSlide;
  appearance: DeckAppearance;
  columnCount: 2 | 4;
  onSelect: (style: DeckStyle) => void;
}

export const StylePicker = memo(function StylePicker({
  slide,
  appearance,
  columnCount,
  onSelect,
}: Props): ReactElement {
  const optionWidth = Math.floor((useContentWidth() - GAP * (columnCount - 1)) / columnCount);

  return (
    <View role="radiogroup" aria-label="Style" style={styles.grid}>
      {DECK_STYLES.map((style) => (
        <SlideOption
          key={style}
          label={STYLE_LABELS[style]}
          slide={slide}
          appearance={{ ...appearance, style }}
          width={optionWidth}
          isSelected={style === appearance.style}
          onPress={() => onSelect(style)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: GAP },
});
