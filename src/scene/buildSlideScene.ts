import type { DeckAppearance } from '@/deck/types';

import { buildScenePhoto } from './buildScenePhoto';
import { buildSceneText } from './buildSceneText';
import { QUOTE_MARK_PATHS } from './quoteMark';
import { getSceneContext, resolveFill, resolveFrame, type SceneContext } from './sceneContext';
import { STYLE_SPECS } from './styles';
import type { ShapeSpec, TextBoxSpec } from './styles/types';
import type { SceneShape, SceneSlide, SlideScene, TextField } from './types';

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
    background: resolveFill(layoutSpec.background, context),
    shapes: layoutSpec.shapes.map((spec) => buildSceneShape(spec, context)),
    photo: layoutSpec.photo ? buildScenePhoto(slide, layoutSpec.photo, context) : null,
    textBoxes: textBoxSpecs.map(([field, spec]) => {
      const paragraphs = field === 'points' ? values.points : [values[field] ?? ''];
      const avoidsWidow = DISPLAY_FIELDS.includes(field);
      return { field, ...buildSceneText(paragraphs, spec, context, { avoidsWidow }) };
    }),
  };
}

function buildSceneShape(spec: ShapeSpec, context: SceneContext): SceneShape {
  const placement = { frame: resolveFrame(spec.frame, context), opacity: spec.opacity ?? 1 };
  switch (spec.type) {
    case 'rectangle': {
      const fill = resolveFill(spec.fill, context);
      return { ...placement, type: 'rectangle', fill, cornerRadius: spec.cornerRadius ?? 0 };
    }
    case 'circle':
      return { ...placement, type: 'circle', fill: resolveFill(spec.fill, context) };
    case 'ring': {
      const color = context.palette[spec.color];
      return { ...placement, type: 'ring', color, strokeWidth: spec.strokeWidth };
    }
    case 'quoteMark': {
      const color = context.palette[spec.color];
      return { ...placement, type: 'quoteMark', color, path: QUOTE_MARK_PATHS[context.direction] };
    }
  }
}
