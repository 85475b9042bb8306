import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDocumentStore } from './useEditorStores';

const ACTIVATION_DISTANCE = 12;
const MAX_VERTICAL_DISTANCE = 20;
/** A swipe that starts this near the left edge is the system's back gesture. */
const BACK_GESTURE_WIDTH = 28;
/** The part of a page that a swipe, with its momentum, must cover to change the slide. */
const PAGE_THRESHOLD = 0.25;
const MOMENTUM_SECONDS = 0.15;
const OVERSCROLL_RATIO = 0.25;
const SETTLE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

interface SlideSwipe {
  gesture: PanGesture;
  /** The fractional index of the slide in the middle of the pager. */
  position: SharedValue<number>;
  /** A mouse drag ends with a click on the dragged slide, which must not count as a press. */
  isSwiping: SharedValue<boolean>;
}

export function useSlideSwipe(pageWidth: number): SlideSwipe {
  const slideIndex = useDocumentStore((state) => state.slideIndex);
  const lastIndex = useDocumentStore((state) => state.document.slides.length - 1);
  const selectSlide = useDocumentStore((state) => state.selectSlide);
  const position = useSharedValue(slideIndex);
  const isSwiping = useSharedValue(false);

  useEffect(() => {
    position.set(clamp(position.get(), slideIndex - 1, slideIndex + 1));
    position.set(withTiming(slideIndex, SETTLE_TIMING));
  }, [position, slideIndex]);

  function finishSwipe(index: number): void {
    selectSlide(index);
    setTimeout(() => isSwiping.set(false));
  }

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .onStart(() => isSwiping.set(true))
    .onUpdate(({ translationX }) => {
      const draggedPosition = slideIndex - translationX / pageWidth;
      const boundedPosition = clamp(draggedPosition, 0, lastIndex);
      position.set(boundedPosition + (draggedPosition - boundedPosition) * OVERSCROLL_RATIO);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const pageCount = -(translationX + velocityX * MOMENTUM_SECONDS) / pageWidth;
      const step = isCompleted && Math.abs(pageCount) > PAGE_THRESHOLD ? Math.sign(pageCount) : 0;
      const index = clamp(slideIndex + step, 0, lastIndex);
      position.set(withTiming(index, SETTLE_TIMING));
      scheduleOnRN(finishSwipe, index);
    });

  return { gesture, position, isSwiping };
}
