export const PHOTO_ASPECT_RATIO = 4 / 3;
export const MAX_PHOTO_WIDTH = 1600;
const MAX_ZOOM = 5;

export interface ImageSize {
  width: number;
  height: number;
}

/** `zoom` 1 is the largest 4:3 area of the image. The center is in image pixels. */
export interface Crop {
  zoom: number;
  centerX: number;
  centerY: number;
}

export interface CropRectangle extends ImageSize {
  originX: number;
  originY: number;
}

/** Returns the width in image pixels of the 4:3 area at `zoom`. */
export function getCropWidth(image: ImageSize, zoom: number): number {
  'worklet';
  return Math.min(image.width, image.height * PHOTO_ASPECT_RATIO) / zoom;
}

export function createCenteredCrop(image: ImageSize): Crop {
  return { zoom: 1, centerX: image.width / 2, centerY: image.height / 2 };
}

/** Returns the crop nearest to `crop` that lies inside the image. */
export function clampCrop(crop: Crop, image: ImageSize): Crop {
  'worklet';
  const zoom = Math.min(Math.max(crop.zoom, 1), MAX_ZOOM);
  const halfWidth = getCropWidth(image, zoom) / 2;
  const halfHeight = halfWidth / PHOTO_ASPECT_RATIO;
  return {
    zoom,
    centerX: Math.min(Math.max(crop.centerX, halfWidth), image.width - halfWidth),
    centerY: Math.min(Math.max(crop.centerY, halfHeight), image.height - halfHeight),
  };
}

/** Returns integer bounds inside the image, because the native crop throws on any others. */
export function getCropRectangle(crop: Crop, image: ImageSize): CropRectangle {
  const { zoom, centerX, centerY } = clampCrop(crop, image);
  const width = Math.max(1, Math.floor(getCropWidth(image, zoom)));
  const height = Math.round(width / PHOTO_ASPECT_RATIO);
  return {
    originX: Math.min(Math.max(Math.round(centerX - width / 2), 0), image.width - width),
    originY: Math.min(Math.max(Math.round(centerY - height / 2), 0), image.height - height),
    width,
    height,
  };
}
