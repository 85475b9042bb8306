import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { SlidePreview } from '@/components/slide/SlidePreview';
import { useDocumentStore } from '@/hooks/editor/useEditorStores';
import { SCREEN_MARGIN } from '@/theme';

interface Props {
  /** Nothing is drawn for an index outside the deck. */
  index: number;
  currentIndex: number;
  position: SharedValue<number>;
  slideWidth: number;
  /** The buttons over the slide. Screen readers read the slide's text from their labels. */
  children: ReactNode;
}

export function SlidePage({
  index,
  currentIndex,
  position,
  slideWidth,
  children,
}: Props): ReactElement | null {
  const slide = useDocumentStore((state) => state.document.slides[index]);
  const deck = useDocumentStore((state) => state.document.deck);
  // The neighbours are off screen, so they can follow a change of theme later.
  const deferredDeck = useDeferredValue(deck);

  const pageStyle = useAnimatedStyle(() => {
    // After a jump to a distant slide, `position` follows one frame later.
    const pageOffset = index - clamp(position.get(), currentIndex - 1, currentIndex + 1);
    return { transform: [{ translateX: pageOffset * (slideWidth + 2 * SCREEN_MARGIN) }] };
  });

  if (!slide) return null;
  return (
    <Animated.View style={[styles.page, pageStyle]}>
      <View aria-hidden style={styles.preview}>
        <SlidePreview
          variant="large"
          slide={slide}
          slideNumber={index + 1}
          appearance={index === currentIndex ? deck : deferredDeck}
          width={slideWidth}
        />
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', left: SCREEN_MARGIN },
  preview: { pointerEvents: 'none' },
});
