import { normalizeLine } from '@/deck/text';

import { buildSceneText } from './buildSceneText';
import { blendColors } from './palette';
import { resolveFrame, type SceneContext } from './sceneContext';
import type { PhotoSpec, TextBoxSpec } from './styles/types';
import type { ScenePhoto, SceneSlide } from './types';

const PLACEHOLDER_OPACITY = 0.18;
const ICON_SIZE = 64;
const ICON_OFFSET_Y = -52;
const LABEL_OFFSET_Y = 24;
const LABEL_MARGIN = 32;
const LABEL_HEIGHT = 96;
const DEFAULT_ALT_TEXT = 'Photo';

export function buildScenePhoto(
  slide: SceneSlide,
  spec: PhotoSpec,
  context: SceneContext
): ScenePhoto {
  const { palette } = context;
  const [x, y, width, height] = spec.frame;
  const centerY = y + height / 2;
  const description = normalizeLine(slide.photoKeyword ?? '') || normalizeLine(slide.heading);
  const labelSpec: TextBoxSpec = {
    frame: [x + LABEL_MARGIN, centerY + LABEL_OFFSET_Y, width - 2 * LABEL_MARGIN, LABEL_HEIGHT],
    font: 'sans',
    maxFontSize: 22,
    color: 'text',
    align: 'center',
  };

  return {
    frame: resolveFrame(spec.frame, context),
    cornerRadius: spec.cornerRadius,
    uri: slide.photoUri ?? null,
    altText: description || DEFAULT_ALT_TEXT,
    blockColor: palette.accent,
    placeholder: {
      backgroundHex: blendColors(palette.background.hex, palette.accent.hex, PLACEHOLDER_OPACITY),
      iconHex: palette.accentText.hex,
      iconFrame: resolveFrame(
        [x + (width - ICON_SIZE) / 2, centerY + ICON_OFFSET_Y, ICON_SIZE, ICON_SIZE],
        context
      ),
      label: buildSceneText([description], labelSpec, context),
    },
  };
}
