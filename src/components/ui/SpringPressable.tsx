import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { GuardedPressable } from './GuardedPressable';

const AnimatedPressable = Animated.createAnimatedComponent(GuardedPressable);

const SPRING_CONFIG = { damping: 22, stiffness: 420, mass: 0.6 };
const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.4;

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that shrinks while pressed, or fades under Reduce Motion. */
export function SpringPressable({ style, disabled, ...pressableProps }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);

  const pressStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? {
          opacity: disabled
            ? DISABLED_OPACITY
            : interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
        }
      : { transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }] }
  );

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[style, disabled && { opacity: DISABLED_OPACITY }, pressStyle]}
      {...pressableProps}
    />
  );
}
