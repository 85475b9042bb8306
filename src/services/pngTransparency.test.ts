import { encode } from 'upng-js';

import { hasTransparentPixel } from './pngTransparency';

const EDGE_LENGTH = 64;

/** Returns a black image that is opaque except for its last pixel. */
function encodeBlackPng(lastPixelAlpha) {
  const rgbaValues = new Uint8Array(EDGE_LENGTH ** 2 * 4).map((_, index) =>
    index % 4 === 3 ? 255 : 0
  );
  rgbaValues[rgbaValues.length - 1] = lastPixelAlpha;
  return Buffer.from(encode([rgbaValues.buffer], EDGE_LENGTH, EDGE_LENGTH, 0)).toString('base64');
}

it.each([
  [255, false],
  [250, false],
  [249, true],
  [0, true],
])('reports one pixel of alpha %i as transparent: %s', (alpha, expectedResult) => {
  expect(hasTransparentPixel(encodeBlackPng(alpha))).toBe(expectedResult);
});
