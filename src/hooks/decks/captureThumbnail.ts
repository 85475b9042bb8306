import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PixelRatio, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Size } from '@/scene/types';
import { renderImage } from '@/services/renderImage';

const JPEG_QUALITY = 0.95;
const JPEG_START_OF_SCAN_MARKER = '\xFF\xDA';
const JPEG_BLOCK_PIXEL_COUNT = 64;
/** JPEG encodes a block of a single-color image in at most 14 bits, plus restart markers. */
const MAX_BLANK_BYTES_PER_BLOCK = 3;

function isBlankJpeg(dataUri: string, pixelCount: number): boolean {
  const bytes = atob(dataUri.split(',')[1]);
  const scanByteCount = bytes.length - bytes.lastIndexOf(JPEG_START_OF_SCAN_MARKER);
  return scanByteCount <= (pixelCount / JPEG_BLOCK_PIXEL_COUNT) * MAX_BLANK_BYTES_PER_BLOCK;
}

/**
 * Captures `slideView`, whose `size` is in points, and returns the URI of a temporary JPEG.
 * Returns null for a blank image, which iOS can report as a successful capture.
 */
export async function captureThumbnail(slideView: View, size: Size): Promise<string | null> {
  const dataUri = await captureRef(slideView, {
    format: 'jpg',
    quality: JPEG_QUALITY,
    result: 'data-uri',
  });
  if (isBlankJpeg(dataUri, size.width * size.height * PixelRatio.get() ** 2)) return null;

  const { uri } = await renderImage(ImageManipulator.manipulate(dataUri), (image) =>
    image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  );
  return uri;
}
