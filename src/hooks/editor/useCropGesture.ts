import type { ViewStyle } from 'react-native';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';

import {
  clampCrop,
  createCenteredCrop,
  getCropWidth,
  type Crop,
  type ImageSize,
} from '@/deck/photoCrop';

export interface CropGesture {
  gesture: SimultaneousGesture;
  /** The drawn size of the image at zoom 1. */
  imageSize: ImageSize;
  /** The transform of an image that is laid out centered on the crop frame. */
  imageStyle: AnimatedStyle<ViewStyle>;
  getCrop(): Crop;
  /** Moves the image by a distance in screen points. */
  moveImage(deltaX: number, deltaY: number): void;
  zoomImage(factor: number): void;
}

/** Pans and pinches an image behind a 4:3 frame that is `frameWidth` points wide. */
export function useCropGesture({ width, height }: ImageSize, frameWidth: number): CropGesture {
  const crop = useSharedValue(createCenteredCrop({ width, height }));
  const baseScale = frameWidth / getCropWidth({ width, height }, 1);

  const moveImage = (deltaX: number, deltaY: number): void => {
    'worklet';
    const { zoom, centerX, centerY } = crop.get();
    const scale = baseScale * zoom;
    const center = { centerX: centerX - deltaX / scale, centerY: centerY - deltaY / scale };
    crop.set(clampCrop({ zoom, ...center }, { width, height }));
  };

  const zoomImage = (factor: number): void => {
    'worklet';
    crop.set(clampCrop({ ...crop.get(), zoom: crop.get().zoom * factor }, { width, height }));
  };

  const imageStyle = useAnimatedStyle(() => {
    const { zoom, centerX, centerY } = crop.get();
    return {
      transform: [
        { translateX: (width / 2 - centerX) * baseScale * zoom },
        { translateY: (height / 2 - centerY) * baseScale * zoom },
        { scale: zoom },
      ],
    };
  });

  return {
    gesture: Gesture.Simultaneous(
      Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => moveImage(changeX, changeY)),
      Gesture.Pinch().onChange(({ scaleChange }) => zoomImage(scaleChange))
    ),
    imageSize: { width: width * baseScale, height: height * baseScale },
    imageStyle,
    getCrop: () => crop.get(),
    moveImage,
    zoomImage,
  };
}
