import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import {
  MAX_PHOTO_WIDTH,
  PHOTO_ASPECT_RATIO,
  type CropRectangle,
  type ImageSize,
} from '@/deck/photoCrop';

import { deleteCacheDirectories } from './fileStorage';
import { hasTransparentPixel } from './pngTransparency';
import { renderImage } from './renderImage';

/** The largest bitmap edge that every supported GPU can draw. */
const MAX_SOURCE_EDGE = 4096;
const SOURCE_QUALITY = 0.95;
const PHOTO_QUALITY = 0.85;
const TRANSPARENCY_SAMPLE_SIZE = { width: 64, height: 64 };

export type PhotoSource = 'gallery' | 'camera';

type PickResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' };

/** A temporary file without an EXIF orientation: a JPEG, or a PNG if it has transparency. */
export interface UprightImage extends ImageSize {
  uri: string;
  fileExtension: 'jpg' | 'png';
}

export interface PhotoService {
  pickImage(source: PhotoSource): Promise<PickResult>;
  /** Returns, once, the URI that was picked while Android had destroyed the app's activity. */
  getInterruptedPick(): Promise<string | null>;
  /** Rejects if the file at `uri` is not a readable image. */
  decodeImage(uri: string): Promise<UprightImage>;
  /** Returns an image that is at most `MAX_PHOTO_WIDTH` pixels wide. */
  cropImage(uri: string, rectangle: CropRectangle): Promise<UprightImage>;
  /** Deletes the uncropped copies that picking and decoding leave in the cache. */
  deleteTemporaryFiles(): Promise<void>;
}

async function detectTransparency(image: ImageRef): Promise<boolean> {
  const context = ImageManipulator.manipulate(image).resize(TRANSPARENCY_SAMPLE_SIZE);
  const { base64 } = await renderImage(context, (sample) =>
    sample.saveAsync({ format: SaveFormat.PNG, base64: true })
  );
  return base64 !== undefined && hasTransparentPixel(base64);
}

async function saveImage(image: ImageRef, jpegQuality: number): Promise<UprightImage> {
  // Android's JPEG encoder turns transparent pixels black, which would erase a black logo.
  if (await detectTransparency(image)) {
    return { ...(await image.saveAsync({ format: SaveFormat.PNG })), fileExtension: 'png' };
  }
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality });
  return { ...jpeg, fileExtension: 'jpg' };
}

export const devicePhotos: PhotoService = {
  async pickImage(source) {
    // The system's gallery picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { canceled, assets } = await launchPicker({ mediaTypes: ['images'] });
    return canceled ? { status: 'cancelled' } : { status: 'picked', uri: assets[0].uri };
  },

  async getInterruptedPick() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result && !result.canceled ? result.assets[0].uri : null;
  },

  decodeImage: (uri) =>
    renderImage(ImageManipulator.manipulate(uri), (image) => {
      const { width, height } = image;
      if (Math.max(width, height) <= MAX_SOURCE_EDGE) return saveImage(image, SOURCE_QUALITY);

      const size = width > height ? { width: MAX_SOURCE_EDGE } : { height: MAX_SOURCE_EDGE };
      return renderImage(ImageManipulator.manipulate(image).resize(size), (resizedImage) =>
        saveImage(resizedImage, SOURCE_QUALITY)
      );
    }),

  async cropImage(uri, rectangle) {
    const context = ImageManipulator.manipulate(uri).crop(rectangle);
    if (rectangle.width > MAX_PHOTO_WIDTH) {
      context.resize({ width: MAX_PHOTO_WIDTH, height: MAX_PHOTO_WIDTH / PHOTO_ASPECT_RATIO });
    }
    return renderImage(context, (image) => saveImage(image, PHOTO_QUALITY));
  },

  deleteTemporaryFiles: () => deleteCacheDirectories(['ImagePicker', 'ImageManipulator']),
};
