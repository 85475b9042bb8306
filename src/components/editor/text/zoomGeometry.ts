import type { Fill, Frame, SceneText, SlideScene } from '@/scene/types';

/** The smallest on-screen size of the focused text, in points. */
const MIN_INPUT_FONT_SIZE = 16;
/** The distance from each side of the screen to the focused text. */
export const TEXT_MARGIN = 24;

interface Zoom {
  /** Screen points for each slide point. */
  scale: number;
  /** The position of the slide's left edge on screen. */
  slideLeft: number;
  /** The scale of the focused text. It exceeds `scale` if the text would be too small to read. */
  textScale: number;
}

/** Returns the zoom at which the frame of `text` fills `viewportWidth`. */
export function getZoom(text: SceneText, viewportWidth: number): Zoom {
  const scale = (viewportWidth - 2 * TEXT_MARGIN) / text.frame.width;
  return {
    scale,
    slideLeft: TEXT_MARGIN - text.frame.x * scale,
    textScale: Math.max(scale, MIN_INPUT_FONT_SIZE / text.fontSize),
  };
}

/** Returns the fill of the topmost opaque rectangle behind the center of `frame`. */
export function findFillBehind({ shapes, background }: SlideScene, frame: Frame): Fill {
  const centerX = frame.x + frame.width / 2;
  const centerY = frame.y + frame.height / 2;
  return shapes.reduce((fill, shape) => {
    const { x, y, width, height } = shape.frame;
    const isBehind = centerX > x && centerX < x + width && centerY > y && centerY < y + height;
    return isBehind && shape.type === 'rectangle' && shape.opacity === 1 ? shape.fill : fill;
  }, background);
}
