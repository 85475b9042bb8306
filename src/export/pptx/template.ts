import { createSlideContent } from '@/deck/slideContent';
import { SLIDE_LAYOUTS, type DeckAppearance, type SlideLayout } from '@/deck/types';
import { buildSlideScene } from '@/scene/buildSlideScene';
import { getSceneContext, type SceneContext } from '@/scene/sceneContext';
import type { SceneTextBox, SlideScene, TextField } from '@/scene/types';

/** What the theme, the master and the layouts are written from, and what slides inherit. */
export interface Template extends SceneContext {
  /** The scene of an empty slide for each layout, in the order of `SLIDE_LAYOUTS`. */
  layoutScenes: SlideScene[];
}

export function buildTemplate(appearance: DeckAppearance): Template {
  return {
    ...getSceneContext(appearance),
    layoutScenes: SLIDE_LAYOUTS.map((layout) =>
      buildSlideScene(createSlideContent({ layout }), appearance, 1)
    ),
  };
}

export function getTemplateTextBox(
  template: Template,
  layout: SlideLayout,
  field: TextField
): SceneTextBox {
  const { textBoxes } = template.layoutScenes[SLIDE_LAYOUTS.indexOf(layout)];
  const textBox = textBoxes.find((candidate) => candidate.field === field);
  if (!textBox) throw new Error(`Layout "${layout}" has no text box for field "${field}"`);
  return textBox;
}
