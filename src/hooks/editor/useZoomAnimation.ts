import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { SLIDE_WIDTH } from '@/scene/types';
import { SCREEN_MARGIN } from '@/theme';

import { useContentWidth } from '../useContentWidth';

const ZOOM_TIMING = {
  duration: 300,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

interface ZoomAnimation {
  /** For a view whose transform origin is its top left corner. */
  zoomStyle: AnimatedStyle<ViewStyle>;
  isZooming(): boolean;
}

/**
 * On mount, grows a slide that is laid out at `scale` and `slideLeft` from its size in the pager.
 * The transform ends as the identity, so it never distorts the caret.
 */
export function useZoomAnimation(scale: number, slideLeft: number): ZoomAnimation {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const startScale = useContentWidth() / (SLIDE_WIDTH * scale);
  const startX = SCREEN_MARGIN - slideLeft * startScale;

  useEffect(() => progress.set(withTiming(1, ZOOM_TIMING)), [progress]);

  const zoomStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: progress.get() }
      : {
          transform: [
            { translateX: interpolate(progress.get(), [0, 1], [startX, 0]) },
            { scale: interpolate(progress.get(), [0, 1], [startScale, 1]) },
          ],
        }
  );
  return { zoomStyle, isZooming: () => progress.get() < 1 };
}
