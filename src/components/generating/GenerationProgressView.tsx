import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';

import type { GenerationProgress } from '@/api/generationStream';
import { SlidePreview } from '@/components/slide/SlidePreview';
import { AppText } from '@/components/ui/AppText';
import { LabeledProgress } from '@/components/ui/LabeledProgress';
import { createTopicSlide } from '@/deck/generatedDeck';
import { SLIDE_COUNTS } from '@/deck/limits';
import type { Deck, SlideContent } from '@/deck/types';
import { useContentWidth } from '@/hooks/useContentWidth';
import { SCREEN_MARGIN } from '@/theme';

import { describeProgress } from './describeProgress';
import { SlidePlaceholder } from './SlidePlaceholder';

const COLUMN_COUNT = 3;
const GRID_GAP = 10;
const PLACEHOLDER_STAGGER_MS = 70;

interface Props {
  deck: Deck;
  sections: GenerationProgress['sections'];
  /** The finished slides from position 0 onwards. */
  visibleSlides: SlideContent[];
}

export function GenerationProgressView({ deck, sections, visibleSlides }: Props): ReactElement {
  const contentWidth = useContentWidth();
  const cellWidth = Math.floor((contentWidth - GRID_GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT);
  const slideCount = SLIDE_COUNTS[deck.length];
  const visibleCount = visibleSlides.length;
  const outlineSlides = sections.flatMap((section) => section.slides);
  const { label, detail } = describeProgress(sections, visibleCount);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <SlidePreview
        variant="large"
        slide={visibleSlides.at(-1) ?? createTopicSlide(deck.title)}
        appearance={deck}
        slideNumber={Math.max(visibleCount, 1)}
        width={contentWidth}
      />
      <View style={styles.status}>
        <LabeledProgress
          label={label}
          countLabel={`${visibleCount} of ${slideCount} slides`}
          progress={visibleCount / slideCount}
        />
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {detail}
        </AppText>
      </View>
      <View style={styles.grid}>
        {Array.from({ length: slideCount }, (_, position) => {
          const slide = visibleSlides.at(position);
          const delayMs = slide ? 0 : position * PLACEHOLDER_STAGGER_MS;
          return (
            <Animated.View
              key={`${slide ? 'slide' : 'placeholder'}-${position}`}
              entering={FadeIn.delay(delayMs).reduceMotion(ReduceMotion.Never)}
              style={{ width: cellWidth }}>
              {slide ? (
                <SlidePreview
                  slide={slide}
                  appearance={deck}
                  slideNumber={position + 1}
                  width={cellWidth}
                />
              ) : (
                <SlidePlaceholder
                  position={position}
                  heading={outlineSlides.at(position)?.heading}
                  isNext={position === visibleCount}
                />
              )}
            </Animated.View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
  status: { gap: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
});
