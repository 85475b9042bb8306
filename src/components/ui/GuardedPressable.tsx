import { useId, useRef, type ReactElement, type Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type View,
} from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 250;
const DOUBLE_TAP_RADIUS = 16;

let previousTouch = { controlId: '', time: 0, pageX: 0, pageY: 0 };

/** Records the touch, and returns whether it completes a double tap begun on another control. */
function recordTouch(controlId: string, { nativeEvent }: GestureResponderEvent): boolean {
  const { pageX, pageY } = nativeEvent;
  const time = Date.now();
  const isSecondTap =
    controlId !== previousTouch.controlId &&
    time - previousTouch.time < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previousTouch.pageX, pageY - previousTouch.pageY) < DOUBLE_TAP_RADIUS;
  previousTouch = { controlId, time, pageX, pageY };
  return isSecondTap;
}

interface Props extends PressableProps {
  ref?: Ref<View>;
}

/** A `Pressable` that ignores the second tap of a double tap if the first tap made it appear. */
export function GuardedPressable({ onPressIn, onPress, ...pressableProps }: Props): ReactElement {
  const controlId = useId();
  const isIgnoredRef = useRef(false);

  function handlePressIn(event: GestureResponderEvent): void {
    isIgnoredRef.current = recordTouch(controlId, event);
    onPressIn?.(event);
  }

  function handlePress(event: GestureResponderEvent): void {
    if (!isIgnoredRef.current) onPress?.(event);
    // A screen reader activates a control without onPressIn.
    isIgnoredRef.current = false;
  }

  return <Pressable {...pressableProps} onPressIn={handlePressIn} onPress={handlePress} />;
}
