import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createTopicSlide } from '@/deck/generatedDeck';
import type { DeckAppearance, DeckStyle } from '@/deck/types';
import { ACCENT_PRESETS } from '@/theme';

import { SlidePreview } from './SlidePreview';

const FRONT_WIDTH_RATIO = 0.64;
const SIDE_WIDTH_RATIO = 0.48;
const BLANK_SLIDE = createTopicSlide('');

function createAppearance(style: DeckStyle, accentHex: string): DeckAppearance {
  return { title: '', language: 'en', style, accentHex };
}

interface Props {
  heading: string;
  width: number;
}

/** An illustration of three fanned-out title slides, with `heading` on the front one. */
export function SlideFan({ heading, width }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.fan, { width }]}>
      <View style={styles.leftSlide}>
        <SlidePreview
          slide={BLANK_SLIDE}
          appearance={createAppearance('editorial', ACCENT_PRESETS.Red)}
          width={width * SIDE_WIDTH_RATIO}
        />
      </View>
      <View style={styles.rightSlide}>
        <SlidePreview
          slide={BLANK_SLIDE}
          appearance={createAppearance('bold', ACCENT_PRESETS.Orange)}
          width={width * SIDE_WIDTH_RATIO}
        />
      </View>
      <SlidePreview
        variant="large"
        slide={createTopicSlide(heading)}
        appearance={createAppearance('vibrant', ACCENT_PRESETS.Violet)}
        width={width * FRONT_WIDTH_RATIO}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  leftSlide: { position: 'absolute', left: 10, transform: [{ rotate: '-9deg' }] },
  rightSlide: { position: 'absolute', right: 10, transform: [{ rotate: '9deg' }] },
});
