import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { PHOTO_ASPECT_RATIO } from '@/deck/photoCrop';
import type { CropGesture } from '@/hooks/editor/useCropGesture';
import { colors } from '@/theme';

const MOVE_DISTANCE = 40;
const MOVE_ACTIONS = [
  { name: 'moveLeft', label: 'Move photo left', deltaX: -MOVE_DISTANCE, deltaY: 0 },
  { name: 'moveRight', label: 'Move photo right', deltaX: MOVE_DISTANCE, deltaY: 0 },
  { name: 'moveUp', label: 'Move photo up', deltaX: 0, deltaY: -MOVE_DISTANCE },
  { name: 'moveDown', label: 'Move photo down', deltaX: 0, deltaY: MOVE_DISTANCE },
];

interface Props {
  uri: string;
  frameWidth: number;
  cropGesture: CropGesture;
}

/** The movable photo, dimmed outside the 4:3 frame. */
export function CropArea({ uri, frameWidth, cropGesture }: Props): ReactElement {
  const { gesture, imageSize, imageStyle, moveImage } = cropGesture;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) moveImage(action.deltaX, action.deltaY);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Photo to crop"
        accessibilityActions={MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.area}>
        <Animated.View style={[styles.image, imageSize, imageStyle]}>
          <Image source={{ uri }} allowDownscaling={false} style={StyleSheet.absoluteFill} />
        </Animated.View>
        <View style={styles.mask} />
        <View style={styles.frameRow}>
          <View style={styles.mask} />
          <View style={[styles.frame, { width: frameWidth }]}>
            <View style={[styles.grid, styles.gridColumn]} />
            <View style={[styles.grid, styles.gridRow]} />
          </View>
          <View style={styles.mask} />
        </View>
        <View style={styles.mask} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // A mid-tone behind a transparent image shows both a black and a white logo.
  image: { position: 'absolute', backgroundColor: colors.secondaryText, pointerEvents: 'none' },
  mask: { flex: 1, alignSelf: 'stretch', backgroundColor: colors.backdrop },
  frameRow: { flexDirection: 'row', alignSelf: 'stretch' },
  frame: { aspectRatio: PHOTO_ASPECT_RATIO, borderWidth: 2, borderColor: colors.white },
  grid: { ...StyleSheet.absoluteFill, borderColor: colors.strongBorder },
  gridColumn: { left: '33.3%', right: '33.3%', borderLeftWidth: 1, borderRightWidth: 1 },
  gridRow: { top: '33.3%', bottom: '33.3%', borderTopWidth: 1, borderBottomWidth: 1 },
});
