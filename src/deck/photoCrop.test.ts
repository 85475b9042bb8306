import * as fc from 'fast-check';

import { createCenteredCrop, getCropRectangle } from './photoCrop';

it.each([
  [3000, 600, { originX: 1100, originY: 0, width: 800, height: 600 }],
  [600, 3000, { originX: 0, originY: 1275, width: 600, height: 450 }],
  [1, 1, { originX: 0, originY: 0, width: 1, height: 1 }],
])('starts with the largest centered 4:3 area of %i x %i', (width, height, expectedRectangle) => {
  const image = { width, height };

  expect(getCropRectangle(createCenteredCrop(image), image)).toEqual(expectedRectangle);
});

it('returns whole 4:3 bounds inside the image for any crop', () => {
  const edge = fc.integer({ min: 1, max: 4096 });
  const coordinate = fc.double({ min: -9000, max: 9000, noNaN: true });
  const zoom = fc.double({ min: 0.1, max: 20, noNaN: true });

  fc.assert(
    fc.property(
      fc.record({ zoom, centerX: coordinate, centerY: coordinate }),
      fc.record({ width: edge, height: edge }),
      (crop, image) => {
        const { originX, originY, width, height } = getCropRectangle(crop, image);

        expect([originX, originY, width, height].every(Number.isInteger)).toBe(true);
        expect(Math.min(originX, originY)).toBeGreaterThanOrEqual(0);
        expect(originX + width).toBeLessThanOrEqual(image.width);
        expect(originY + height).toBeLessThanOrEqual(image.height);
        expect(Math.abs(height - width * 0.75)).toBeLessThanOrEqual(0.5);
      }
    ),
    { seed: 43, numRuns: 500 }
  );
});
