import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SlidePreview } from '@/components/slide/SlidePreview';
import type { DeckDocument } from '@/deck/types';
import { colors, radii } from '@/theme';

const LAYER_OFFSET = 16;
const LAYER_INSET = 18;
/** Front to back. */
const SHADE_OPACITIES = [0, 0.35, 0.62];

interface Props {
  deckDocument: DeckDocument;
  width: number;
}

/** The deck's first slides, each behind the previous one. */
export function SlideStack({ deckDocument: { deck, slides }, width }: Props): ReactElement {
  const stackedSlides = slides.slice(0, SHADE_OPACITIES.length);

  return (
    <View
      aria-hidden
      style={[styles.stack, { marginTop: (stackedSlides.length - 1) * LAYER_OFFSET }]}>
      {stackedSlides.map((slide, index) => (
        <View
          key={slide.id}
          style={[
            index > 0 && styles.backLayer,
            { top: -index * LAYER_OFFSET, zIndex: stackedSlides.length - index },
          ]}>
          <SlidePreview
            variant="large"
            slide={slide}
            appearance={deck}
            slideNumber={index + 1}
            width={width - 2 * index * LAYER_INSET}
          />
          <View style={[styles.shade, { opacity: SHADE_OPACITIES[index] }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center' },
  backLayer: { position: 'absolute' },
  shade: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.slide,
    backgroundColor: colors.background,
  },
});
