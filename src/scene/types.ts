import type { LanguageCode } from '@/deck/languages';
import type { SlideContent, SlideLayout } from '@/deck/types';

import type { FontName } from './fonts';

/** Slide size in points. Every length in a scene has this unit. */
export const SLIDE_WIDTH = 960;
export const SLIDE_HEIGHT = 540;

/** The input of a scene: a stored slide, or generated content that has no photo yet. */
export type SceneSlide = SlideContent & { photoUri?: string | null };

export interface Size {
  width: number;
  height: number;
}

/** `x` is measured from the slide's left edge, also in a right-to-left deck. */
export interface Frame extends Size {
  x: number;
  y: number;
}

export type Direction = 'ltr' | 'rtl';

/** The colors that an exported file stores in its theme. */
export type ThemeColorRole =
  'background' | 'surface' | 'text' | 'mutedText' | 'accent' | 'highlight' | 'onAccent';

/** `hex` is the theme color `role` after `hueOffset` and `lightnessShift` are applied. */
export interface SceneColor {
  hex: string;
  role: ThemeColorRole;
  /** Degrees. The sum with the hue of `role` is between 0 and 360. */
  hueOffset?: number;
  /** Percentage of the distance to black (negative) or to white (positive) in HSL. */
  lightnessShift?: number;
}

/** A gradient runs diagonally from the top corner at which `direction` starts. */
export type Fill =
  | { type: 'solid'; color: SceneColor }
  | { type: 'gradient'; startColor: SceneColor; endColor: SceneColor; direction: Direction };

/** An SVG path command, with coordinates from 0 to `PATH_SIZE` on both axes of the frame. */
export interface PathCommand {
  type: 'M' | 'L' | 'Q' | 'Z';
  coordinates: number[];
}

export const PATH_SIZE = 1000;

export type SceneShape = { frame: Frame; opacity: number } & (
  | { type: 'rectangle'; fill: Fill; cornerRadius: number }
  | { type: 'circle'; fill: Fill }
  /** The stroke lies inside the frame. */
  | { type: 'ring'; color: SceneColor; strokeWidth: number }
  | { type: 'quoteMark'; color: SceneColor; path: PathCommand[] }
);

export type TextField =
  | 'heading'
  | 'subheading'
  | 'points'
  | 'statValue'
  | 'statLabel'
  | 'quoteText'
  | 'quoteAuthor'
  | 'deckTitle'
  | 'slideNumber';

export type BulletType = 'dot' | 'dash' | 'number';

export interface SceneBullet {
  type: BulletType;
  color: SceneColor;
  /** Width of the marker column, on the side at which the text's `direction` starts. */
  indent: number;
}

/** Text that is fitted to its frame. */
export interface SceneText {
  frame: Frame;
  /** Non-empty, single-line strings. An empty field has none. */
  paragraphs: string[];
  fontName: FontName;
  /** Whether the text has a script that `fontName` lacks, which a system font then draws. */
  usesSystemFont: boolean;
  fontSize: number;
  /** Distance between baselines. */
  lineHeight: number;
  paragraphGap: number;
  color: SceneColor;
  align: 'left' | 'center' | 'right';
  anchor: 'top' | 'middle' | 'bottom';
  direction: Direction;
  /** The deck's language, unless the text is in a script that this language does not use. */
  language: LanguageCode;
  bullet: SceneBullet | null;
}

export interface SceneTextBox extends SceneText {
  field: TextField;
}

export interface ScenePhoto {
  frame: Frame;
  cornerRadius: number;
  /** The slide's `photoUri`. */
  uri: string | null;
  altText: string;
  /** The color of the block that an exported file has instead of a missing photo. */
  blockColor: SceneColor;
  /** What the app draws instead of a missing photo. */
  placeholder: { backgroundHex: string; iconHex: string; iconFrame: Frame; label: SceneText };
}

/** Renderers draw the background, the shapes in order, the photo and then the text boxes. */
export interface SlideScene {
  layout: SlideLayout;
  background: Fill;
  shapes: SceneShape[];
  photo: ScenePhoto | null;
  /** Every text box of the layout in reading order, including the empty ones. */
  textBoxes: SceneTextBox[];
}
