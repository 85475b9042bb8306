import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { DeckDocument } from '@/deck/types';
import { buildSlideScene } from '@/scene/buildSlideScene';
import { isFooterField } from '@/scene/footerFields';

/** A tap in this fraction of the width, from the left edge, goes back. Any other tap advances. */
const PREVIOUS_ZONE_RATIO = 1 / 3;
/** The horizontal distance in points at which a touch becomes a swipe and is no longer a tap. */
const SWIPE_THRESHOLD = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the slide's position and the text that its layout shows, without the footer. */
function describeSlide({ deck, slides }: DeckDocument, slideIndex: number): string {
  const paragraphs = buildSlideScene(slides[slideIndex], deck, slideIndex + 1)
    .textBoxes.filter(({ field }) => !isFooterField(field))
    .flatMap((textBox) => textBox.paragraphs);
  return `${slideIndex + 1} of ${slides.length}: ${paragraphs.join(', ')}`;
}

interface Props {
  deckDocument: DeckDocument;
  slideIndex: number;
  width: number;
  onStep: (offset: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The area around the current slide in which a tap, a swipe or a screen reader changes slides. */
export function SlideStepper({
  deckDocument,
  slideIndex,
  width,
  onStep,
  style,
  children,
}: Props): ReactElement {
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      // Translation is measured from activation, so it is 0 for a flick that ends there.
      if (isSuccessful) onStep(-Math.sign(translationX || velocityX));
    });
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SWIPE_THRESHOLD)
    .onEnd(({ x }, isSuccessful) => {
      if (isSuccessful) onStep(x < width * PREVIOUS_ZONE_RATIO ? -1 : 1);
    });

  return (
    <GestureDetector gesture={Gesture.Race(swipeGesture, tapGesture)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Current slide"
        aria-valuetext={describeSlide(deckDocument, slideIndex)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={[styles.area, { width }, style]}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
});
