import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { SLIDE_HEIGHT, SLIDE_WIDTH } from '@/scene/types';
import { boxShadows, colors, radii } from '@/theme';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.3 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};
const PULSE_STAGGER_MS = 90;

interface Props {
  position: number;
  /** Undefined until the outline has arrived. */
  heading: string | undefined;
  /** Whether this is the next slide to appear. */
  isNext: boolean;
}

export const SlidePlaceholder = memo(function SlidePlaceholder({
  position,
  heading,
  isNext,
}: Props): ReactElement {
  return (
    <View style={[styles.placeholder, isNext && styles.nextPlaceholder]}>
      {heading !== undefined && (
        <AppText
          variant="micro"
          color={isNext ? 'text' : 'secondaryText'}
          numberOfLines={2}
          allowFontScaling={false}>
          {heading}
        </AppText>
      )}
      <Animated.View
        style={[styles.bars, PULSE_ANIMATION, { animationDelay: position * PULSE_STAGGER_MS }]}>
        {heading === undefined && <View style={[styles.bar, styles.headingBar]} />}
        <View style={styles.bar} />
        {heading === undefined && <View style={[styles.bar, styles.shortBar]} />}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  placeholder: {
    aspectRatio: SLIDE_WIDTH / SLIDE_HEIGHT,
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 9,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  nextPlaceholder: { borderColor: colors.primary, boxShadow: boxShadows.highlight },
  bars: { gap: 7 },
  bar: { width: '85%', height: 5, borderRadius: radii.pill, backgroundColor: colors.skeleton },
  headingBar: { width: '68%', height: 8 },
  shortBar: { width: '52%' },
});
