import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SlidePreview } from '@/components/slide/SlidePreview';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { DeckDocument } from '@/deck/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useContentWidth } from '@/hooks/useContentWidth';
import { SLIDE_HEIGHT, SLIDE_WIDTH } from '@/scene/types';
import { MAX_COMPACT_FONT_SCALE, SCREEN_MARGIN } from '@/theme';

import { NextSlideCard } from './NextSlideCard';
import { SlideStepper } from './SlideStepper';
import { SpeakerNotes } from './SpeakerNotes';

/** Leaves room for the notes in a short window, such as one that has not yet rotated back. */
const MAX_SLIDE_HEIGHT_RATIO = 0.3;
const NEXT_SLIDE_WIDTH_RATIO = 0.32;

interface Props {
  deckDocument: DeckDocument;
  slideIndex: number;
  onStep: (offset: number) => void;
}

/** The current slide with its progress and notes, the next slide, and the buttons that move. */
export function PresenterView({ deckDocument, slideIndex, onStep }: Props): ReactElement {
  const { deck, slides } = deckDocument;
  const slide = slides[slideIndex];
  const slideNumber = slideIndex + 1;
  const progressLabel = `Slide ${slideNumber} of ${slides.length}`;
  const maxSlideHeight = useWindowDimensions().height * MAX_SLIDE_HEIGHT_RATIO;
  const slideWidth = Math.min(useContentWidth(), (maxSlideHeight * SLIDE_WIDTH) / SLIDE_HEIGHT);

  useAnnouncement(progressLabel);

  return (
    <>
      <SlideStepper
        deckDocument={deckDocument}
        slideIndex={slideIndex}
        width={slideWidth}
        onStep={onStep}>
        <SlidePreview
          isPresenting
          variant="large"
          slide={slide}
          slideNumber={slideNumber}
          appearance={deck}
          width={slideWidth}
        />
      </SlideStepper>
      <View style={styles.progress}>
        <View style={styles.fill}>
          <ProgressBar progress={slideNumber / slides.length} label={progressLabel} />
        </View>
        <AppText
          aria-hidden
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {`${slideNumber} of ${slides.length}`}
        </AppText>
      </View>
      {/* The key resets the scroll position for each slide. */}
      <SpeakerNotes key={slide.id} notes={slide.speakerNotes} language={deck.language} />
      <ActionBar>
        <NextSlideCard
          deckDocument={deckDocument}
          nextIndex={slideIndex + 1}
          thumbnailWidth={Math.round(slideWidth * NEXT_SLIDE_WIDTH_RATIO)}
        />
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label="Previous"
            icon={ChevronLeft}
            disabled={slideIndex === 0}
            onPress={() => onStep(-1)}
            style={styles.fill}
          />
          <Button
            label="Next"
            icon={ChevronRight}
            disabled={slideNumber === slides.length}
            onPress={() => onStep(1)}
            style={styles.fill}
          />
        </View>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  buttons: { flexDirection: 'row', gap: 10 },
  fill: { flex: 1 },
});
