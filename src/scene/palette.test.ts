import { colord } from 'colord';
import * as fc from 'fast-check';

import { blendColors, buildPalette } from './palette';
import { STYLE_SPECS } from './styles';
import { buildScene, DESIGNS } from './testing/sceneHelpers';
import { SLIDE_HEIGHT, SLIDE_WIDTH } from './types';

const SLIDE_FRAME = { x: 0, y: 0, width: SLIDE_WIDTH, height: SLIDE_HEIGHT };
const SAMPLE_POSITIONS = [0, 0.25, 0.5, 0.75, 1];
const EXTREME_ACCENTS = [
  '#FFFFFF',
  '#000000',
  '#FFFF00',
  '#777777',
  '#FF0000',
  '#0000FF',
  '#008B00',
];
const PROPERTY_PARAMETERS = {
  seed: 1,
  numRuns: 100,
  examples: EXTREME_ACCENTS.map((hex) => [hex]),
};

const channelArbitrary = fc.noBias(fc.integer({ min: 0, max: 255 }));
const accentArbitrary = fc
  .tuple(channelArbitrary, channelArbitrary, channelArbitrary)
  .map(([r, g, b]) => colord({ r, g, b }).toHex().toUpperCase());

function getFillColor(fill, { x, y, width, height }, point) {
  if (fill.type === 'solid') return fill.color.hex;

  const position = ((point.x - x) * width + (point.y - y) * height) / (width ** 2 + height ** 2);
  return blendColors(fill.startColor.hex, fill.endColor.hex, position);
}

function containsPoint({ type, frame }, point) {
  const distanceX = Math.abs((point.x - frame.x) / frame.width - 0.5);
  const distanceY = Math.abs((point.y - frame.y) / frame.height - 0.5);
  return (type === 'circle' ? Math.hypot : Math.max)(distanceX, distanceY) < 0.5;
}

function getBackdropColor(scene, point) {
  return scene.shapes
    .filter((shape) => shape.fill && containsPoint(shape, point))
    .reduce(
      (color, { fill, frame, opacity }) =>
        blendColors(color, getFillColor(fill, frame, point), opacity),
      getFillColor(scene.background, SLIDE_FRAME, point)
    );
}

function getSamplePoints({ x, y, width, height }) {
  return SAMPLE_POSITIONS.flatMap((column) =>
    SAMPLE_POSITIONS.map((row) => ({ x: x + width * column, y: y + height * row }))
  );
}

function getMinTextContrast(scene) {
  const contrasts = scene.textBoxes.flatMap(({ frame, color, bullet }) =>
    getSamplePoints(frame).flatMap((point) => {
      const backdrop = colord(getBackdropColor(scene, point));
      return [color, bullet?.color ?? color].map(({ hex }) => backdrop.contrast(hex));
    })
  );
  return Math.min(...contrasts);
}

it.each(DESIGNS)('gives all text of $style $layout 4.5:1 with any accent', ({ style, layout }) => {
  const property = fc.property(accentArbitrary, (accentHex) => {
    const scene = buildScene({ layout }, { style, accentHex });

    expect(getMinTextContrast(scene)).toBeGreaterThanOrEqual(4.5);
  });

  fc.assert(property, PROPERTY_PARAMETERS);
});

it.each(DESIGNS.filter(({ layout }) => layout === 'photoSplit'))(
  'gives the label of a missing photo in $style 4.5:1 with any accent',
  ({ style, layout }) => {
    const property = fc.property(accentArbitrary, (accentHex) => {
      const { label, backgroundHex } = buildScene({ layout }, { style, accentHex }).photo
        .placeholder;

      expect(colord(label.color.hex).contrast(backgroundHex)).toBeGreaterThanOrEqual(4.5);
    });

    fc.assert(property, PROPERTY_PARAMETERS);
  }
);

it('leaves an accent unchanged that already has enough contrast', () => {
  const { accent, accentText } = buildPalette(STYLE_SPECS.minimal.colors, '#2563EB');

  expect([accent.hex, accentText.hex]).toEqual(['#2563EB', '#2563EB']);
});

it('darkens yellow text no further than its contrast requires', () => {
  const { accentText, surface } = buildPalette(STYLE_SPECS.minimal.colors, '#FACC15');

  expect(colord(accentText.hex).contrast(surface.hex)).toBeLessThan(4.7);
});

it.each([
  ['minimal', '#FFFFFF'],
  ['bold', '#000000'],
  ['editorial', '#F8F4EC'],
  ['vibrant', '#FFFFFF'],
])('keeps the shapes of %s visible with the accent %s', (style, accentHex) => {
  const { accent, background } = buildPalette(STYLE_SPECS[style].colors, accentHex);

  expect(colord(accent.hex).contrast(background.hex)).toBeGreaterThan(1.3);
});

it("keeps a black bookmark visible on Editorial's dark closing slide", () => {
  const scene = buildScene({ layout: 'closing' }, { style: 'editorial', accentHex: '#000000' });

  const bookmarkColor = colord(scene.shapes.at(-1).fill.color.hex);
  expect(bookmarkColor.contrast(scene.background.color.hex)).toBeGreaterThan(1.3);
});

it.each([
  ['#2563EB', 271],
  ['#F97316', 340],
])('ends the gradient of %s at hue %d', (accentHex, expectedHue) => {
  const { gradientEnd } = buildPalette(STYLE_SPECS.vibrant.colors, accentHex);

  expect(colord(gradientEnd.hex).hue()).toBe(expectedHue);
});
