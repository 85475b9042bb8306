import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeckText } from '@/components/decks/DeckText';
import { SlidePreview } from '@/components/slide/SlidePreview';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LAYOUT_LABELS } from '@/deck/layoutLabels';
import type { DeckDocument, Slide } from '@/deck/types';
import { SLIDE_HEIGHT, SLIDE_WIDTH } from '@/scene/types';
import { colors, MAX_COMPACT_FONT_SCALE, radii } from '@/theme';

function getSlideTitle({ layout, heading, quoteText }: Slide): string {
  return (layout === 'quote' && quoteText?.trim()) || heading.trim() || LAYOUT_LABELS[layout];
}

interface Props {
  deckDocument: DeckDocument;
  /** Equals the slide count while the last slide is shown. */
  nextIndex: number;
  thumbnailWidth: number;
}

export function NextSlideCard({
  deckDocument: { deck, slides },
  nextIndex,
  thumbnailWidth,
}: Props): ReactElement {
  const nextSlide = slides.at(nextIndex);

  return (
    <Card style={styles.card}>
      {nextSlide ? (
        <SlidePreview
          isPresenting
          slide={nextSlide}
          slideNumber={nextIndex + 1}
          appearance={deck}
          width={thumbnailWidth}
        />
      ) : (
        <View aria-hidden style={[styles.endTile, { width: thumbnailWidth }]}>
          <Flag size={21} color={colors.icon} />
        </View>
      )}
      <View accessible style={styles.labels}>
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {nextSlide ? `Next · ${nextIndex + 1} of ${slides.length}` : 'This is the last slide'}
        </AppText>
        <DeckText
          variant="strongBody"
          text={nextSlide ? getSlideTitle(nextSlide) : 'End of the deck'}
          language={deck.language}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10 },
  endTile: {
    aspectRatio: SLIDE_WIDTH / SLIDE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.raisedSurface,
  },
  labels: { flex: 1, alignItems: 'flex-start' },
});
