import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useDocumentStore, useTextStore } from '@/hooks/editor/useEditorStores';
import { useSlideSwipe } from '@/hooks/editor/useSlideSwipe';
import { useContentWidth } from '@/hooks/useContentWidth';
import { SLIDE_HEIGHT, SLIDE_WIDTH } from '@/scene/types';
import { SCREEN_MARGIN } from '@/theme';

import { SlidePage } from './SlidePage';
import { SlideTouchLayer } from './SlideTouchLayer';

/** The slide's glow extends this far below it, behind the caption. */
const GLOW_HEIGHT = 40;

/** The large slide. Only it and its two neighbours are mounted, whatever the deck's length. */
export function SlidePager(): ReactElement {
  const slideWidth = useContentWidth();
  const scale = slideWidth / SLIDE_WIDTH;
  const currentIndex = useDocumentStore((state) => state.slideIndex);
  const isEditingText = useTextStore((state) => state.target !== null);
  const { gesture, position, isSwiping } = useSlideSwipe(slideWidth + 2 * SCREEN_MARGIN);
  // The inline editor draws the slide itself, so a keystroke need not also draw it here.
  const pageIndices = isEditingText ? [] : [currentIndex - 1, currentIndex, currentIndex + 1];

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[styles.pager, { height: SLIDE_HEIGHT * scale + GLOW_HEIGHT }]}>
        {pageIndices.map((index) => (
          <SlidePage
            key={index}
            index={index}
            currentIndex={currentIndex}
            position={position}
            slideWidth={slideWidth}>
            {index === currentIndex && <SlideTouchLayer scale={scale} isSwiping={isSwiping} />}
          </SlidePage>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { marginBottom: -GLOW_HEIGHT, overflow: 'hidden' },
});
