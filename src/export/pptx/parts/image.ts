import type { Size } from '@/scene/types';

import { readJpegSize } from '../jpegSize';
import type { Part } from '../package';

export interface ImagePart extends Part {
  pixelSize: Size;
}

/** Returns null if `bytes` is not a readable JPEG, which would make PowerPoint show an error. */
export function buildImagePart(bytes: Uint8Array, imageNumber: number): ImagePart | null {
  const pixelSize = readJpegSize(bytes);
  const path = `ppt/media/image${imageNumber}.jpeg`;
  return pixelSize && { type: 'image', path, content: bytes, pixelSize };
}
