import { colord } from 'colord';

import { DECK_STYLES } from '@/deck/types';
import { buildScene, findTextBox } from '@/scene/testing/sceneHelpers';

import { exportPackage } from '../../testing/exportPackage';

const THEME = 'ppt/theme/theme1.xml';
const BULLETS_LAYOUT = 'ppt/slideLayouts/slideLayout2.xml';

it.each(DECK_STYLES)('derives every accent color of %s from accent1', async (style) => {
  const pptx = await exportPackage({ style, accentHex: '#FACC15' });

  const colorNames = pptx.findAttributes('ppt/slide', 'a:schemeClr', 'val');
  expect(colorNames).toContain('accent1');
  expect(colorNames).not.toContain('accent2');
  expect(colorNames).not.toContain('accent3');
  expect(pptx.findElements('ppt/slide', 'a:srgbClr')).toEqual([]);
});

it("stores the presenter's color as accent1, even if shapes take a shade of it", async () => {
  const pptx = await exportPackage({ accentHex: '#FFFFFF' });

  const [accent] = pptx.findElements(THEME, 'a:accent1');
  expect(accent.firstChild.getAttribute('val')).toBe('FFFFFF');
});

it.each([
  ['darkens', 'minimal', '#FACC15'],
  ['lightens', 'bold', '#1E3A8A'],
])('%s accent1 to the bullet color of the scene in %s', async (_, style, accentHex) => {
  const { bullet } = findTextBox(buildScene({}, { style, accentHex }), 'points');

  const pptx = await exportPackage({ style, accentHex });

  const [factor, offset] = ['a:lumMod', 'a:lumOff'].map(
    (tagName) => (pptx.findAttributes(BULLETS_LAYOUT, tagName, 'val')[0] ?? 0) / 100_000
  );
  const lightness = colord(accentHex).toHsl().l * factor + offset * 100;
  expect(Math.abs(lightness - colord(bullet.color.hex).toHsl().l)).toBeLessThan(1);
});

it('has no color transform in the master, which LibreOffice would apply twice', async () => {
  const pptx = await exportPackage({ accentHex: '#FACC15' });

  expect(pptx.findElements('ppt/slideMasters/', 'a:lumMod')).toEqual([]);
});

it('keeps a turned hue within 0 to 360 degrees, at which LibreOffice clamps it', async () => {
  const pptx = await exportPackage({ style: 'vibrant', accentHex: '#F97316' });

  expect(new Set(pptx.findAttributes('ppt/slide', 'a:hueOff', 'val'))).toEqual(
    new Set([String(315 * 60000)])
  );
});

it.each([
  ['minimal', 'lt1'],
  ['bold', 'dk1'],
])('maps the background of %s to %s', async (style, expectedSlot) => {
  const pptx = await exportPackage({ style });

  expect(pptx.findAttributes('ppt/slideMasters/', 'p:clrMap', 'bg1')).toEqual([expectedSlot]);
});

it.each([
  ['minimal', 'en', 'a:latin', 'Arial'],
  ['editorial', 'en', 'a:latin', 'Georgia'],
  ['editorial', 'ru', 'a:latin', 'Times New Roman'],
  ['minimal', 'ja', 'a:ea', 'Yu Gothic'],
  ['editorial', 'ja', 'a:ea', 'Yu Mincho'],
  ['minimal', 'fa', 'a:cs', 'Arial'],
  ['minimal', 'hi', 'a:cs', 'Nirmala UI'],
])('gives %s in %s the theme font %s %s', async (style, language, tagName, expectedTypeface) => {
  const pptx = await exportPackage({ style, language });

  expect(pptx.findAttributes(THEME, tagName, 'typeface')).toEqual([
    expectedTypeface,
    expectedTypeface,
  ]);
});
