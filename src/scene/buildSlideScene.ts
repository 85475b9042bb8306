import type { DeckAppearance } from '@/deck/types';

import { buildScenePhoto } from './buildScenePhoto';
import { buildSceneText } from './buildSceneText';
import { getDecoration } from './decoration';
import { getSceneContext } from './sceneContext';
import { STYLE_SPECS } from './styles';
import type { TextBoxSpec } from './styles/types';
import type { SceneSlide, SlideScene, TextField } from './types';

/** The fields that are large enough for a last line of one word to stand out. */
const DISPLAY_FIELDS: TextField[] = ['heading', 'statLabel', 'quoteText'];

/** Lays out `slide` for every renderer. `slideNumber` starts at 1. */
export function buildSlideScene(
  slide: SceneSlide,
  appearance: DeckAppearance,
  slideNumber: number
): SlideScene {
  const context = getSceneContext(appearance);
  const layoutSpec = STYLE_SPECS[appearance.style].layouts[slide.layout];
  const textBoxSpecs = Object.entries(layoutSpec.textBoxes) as [TextField, TextBoxSpec][];
  const values = { ...slide, deckTitle: appearance.title, slideNumber: String(slideNumber) };

  return {
    layout: slide.layout,
    ...getDecoration(layoutSpec, context),
    photo: layoutSpec.photo ? buildScenePhoto(slide, layoutSpec.photo, context) : null,
    textBoxes: textBoxSpecs.map(([field, spec]) => {
      const paragraphs = field === 'points' ? values.points : [values[field] ?? ''];
      const avoidsWidow = DISPLAY_FIELDS.includes(field);
      return { field, ...buildSceneText(paragraphs, spec, context, { avoidsWidow }) };
    }),
  };
}
