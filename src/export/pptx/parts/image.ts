import type { Size } from '@/scene/types';

import { readJpegSize } from '../jpegSize';
import type { Part } from '../package';
import { readPngSize } from '../pngSize';

export interface ImagePart extends Part {
  pixelSize: Size;
}

/** Returns null if `bytes` is not a JPEG or PNG, which would make PowerPoint show an error. */
export function buildImagePart(bytes: Uint8Array, imageNumber: number): ImagePart | null {
  const pngSize = readPngSize(bytes);
  const pixelSize = pngSize ?? readJpegSize(bytes);
  const path = `ppt/media/image${imageNumber}.${pngSize ? 'png' : 'jpeg'}`;
  return pixelSize && { type: 'image', path, content: bytes, pixelSize };
}
