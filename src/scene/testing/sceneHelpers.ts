import { DECK_STYLES, SLIDE_LAYOUTS } from '@/deck/types';
import { buildDeck, buildSlide } from '@/testing/builders';

import { buildSlideScene } from '../buildSlideScene';

/** The 24 pairs of style and layout. */
export const DESIGNS = DECK_STYLES.flatMap((style) =>
  SLIDE_LAYOUTS.map((layout) => ({ style, layout }))
);

export function buildScene(slideOverrides = {}, deckOverrides = {}) {
  return buildSlideScene(buildSlide(slideOverrides), buildDeck(deckOverrides), 7);
}

export function findTextBox(scene, field) {
  return scene.textBoxes.find((textBox) => textBox.field === field);
}
