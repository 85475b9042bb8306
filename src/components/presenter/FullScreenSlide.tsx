import { StatusBar } from 'expo-status-bar';
import Minimize from 'lucide-react-native/icons/minimize';
import Pointer from 'lucide-react-native/icons/pointer';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SlideView } from '@/components/slide/SlideView';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import type { DeckDocument } from '@/deck/types';
import { usePhotoSourceUri } from '@/hooks/usePhotoSourceUri';
import { buildSlideScene } from '@/scene/buildSlideScene';
import { SLIDE_HEIGHT, SLIDE_WIDTH } from '@/scene/types';
import { colors, SCREEN_MARGIN } from '@/theme';

import { SlideStepper } from './SlideStepper';

const HINT_DURATION_MS = 3000;
/** Inconspicuous on a projector, and still 3:1 against the black margin. */
const DIMMED_BUTTON_OPACITY = 0.4;

interface Props {
  deckDocument: DeckDocument;
  slideIndex: number;
  onStep: (offset: number) => void;
  onExit: () => void;
}

/** The slide alone, as large as the window allows in either orientation. */
export function FullScreenSlide({ deckDocument, slideIndex, onStep, onExit }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hintOpacity = useSharedValue(1);

  const scene = buildSlideScene(deckDocument.slides[slideIndex], deckDocument.deck, slideIndex + 1);
  const photoSourceUri = usePhotoSourceUri(scene);
  const safeWidth = width - 2 * Math.max(insets.left, insets.right);
  const slideWidth = Math.min(safeWidth, (height * SLIDE_WIDTH) / SLIDE_HEIGHT);

  useEffect(() => {
    // By default, Reduce Motion would also skip the delay and so hide the hint at once.
    hintOpacity.set(withDelay(HINT_DURATION_MS, withTiming(0), ReduceMotion.Never));
  }, [hintOpacity]);

  const hintStyle = useAnimatedStyle(() => ({ opacity: hintOpacity.get() }));
  const exitStyle = useAnimatedStyle(() => ({
    opacity: Math.max(hintOpacity.get(), DIMMED_BUTTON_OPACITY),
  }));

  return (
    <View collapsable={false} style={styles.screen} onAccessibilityEscape={onExit}>
      <StatusBar hidden style="light" />
      <SlideStepper
        deckDocument={deckDocument}
        slideIndex={slideIndex}
        width={width}
        onStep={onStep}
        style={styles.stepper}>
        <SlideView isPresenting scene={scene} width={slideWidth} photoSourceUri={photoSourceUri} />
      </SlideStepper>
      <Animated.View
        aria-hidden
        style={[styles.hint, { bottom: insets.bottom + SCREEN_MARGIN }, hintStyle]}>
        <Chip icon={Pointer} label="Tap or swipe to change slides" />
      </Animated.View>
      <Animated.View style={[styles.exit, { top: insets.top + SCREEN_MARGIN }, exitStyle]}>
        <IconButton icon={Minimize} label="Exit full screen" onPress={onExit} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  stepper: { flex: 1 },
  hint: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
  // In the corner, the button clears a landscape cutout and, on most phones, the slide.
  exit: { position: 'absolute', right: SCREEN_MARGIN },
});
