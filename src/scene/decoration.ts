import { QUOTE_MARK_PATHS } from './quoteMark';
import { resolveFill, resolveFrame, type SceneContext } from './sceneContext';
import type { LayoutSpec, ShapeSpec } from './styles/types';
import type { SceneShape, SlideScene } from './types';

type Decoration = Pick<SlideScene, 'background' | 'shapes'>;

const decorationCache = new Map<LayoutSpec, { context: SceneContext; decoration: Decoration }>();

/** Returns the same objects while `context` is unchanged, so that typing redraws only text. */
export function getDecoration(layoutSpec: LayoutSpec, context: SceneContext): Decoration {
  const entry = decorationCache.get(layoutSpec);
  if (entry?.context === context) return entry.decoration;

  const decoration = {
    background: resolveFill(layoutSpec.background, context),
    shapes: layoutSpec.shapes.map((spec) => buildSceneShape(spec, context)),
  };
  decorationCache.set(layoutSpec, { context, decoration });
  return decoration;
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
