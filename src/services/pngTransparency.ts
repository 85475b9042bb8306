import { decode, toRGBA8 } from 'upng-js';

/** Resampling can leave an opaque pixel slightly below 255. */
const MIN_OPAQUE_ALPHA = 250;

export function hasTransparentPixel(pngBase64: string): boolean {
  const bytes = Uint8Array.from(atob(pngBase64), (character) => character.charCodeAt(0));
  const rgbaValues = new Uint8Array(toRGBA8(decode(bytes.buffer))[0]);
  return rgbaValues.some((value, index) => index % 4 === 3 && value < MIN_OPAQUE_ALPHA);
}
