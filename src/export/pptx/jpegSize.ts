import type { Size } from '@/scene/types';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
/** Baseline, extended sequential and progressive. */
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const MARKER_LENGTH = 2;
const HEIGHT_OFFSET = 5;
const WIDTH_OFFSET = 7;
const FRAME_HEADER_LENGTH = 9;

/** Returns the pixel size of the JPEG in `bytes`, or null if `bytes` is not a readable JPEG. */
export function readJpegSize(bytes: Uint8Array): Size | null {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== START_OF_IMAGE) return null;

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = MARKER_LENGTH;
  while (offset + FRAME_HEADER_LENGTH <= bytes.length && bytes[offset] === MARKER_PREFIX) {
    if (START_OF_FRAME_MARKERS.includes(bytes[offset + 1])) {
      const width = view.getUint16(offset + WIDTH_OFFSET);
      const height = view.getUint16(offset + HEIGHT_OFFSET);
      return width > 0 && height > 0 ? { width, height } : null;
    }
    offset += MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
  }
  return null;
}
