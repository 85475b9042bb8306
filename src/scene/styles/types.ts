import type { SlideLayout } from '@/deck/types';

import type { FontRole } from '../fonts';
import type { BulletType, SceneText, TextField, ThemeColorRole } from '../types';

/** Points on a left-to-right slide. */
export type FrameSpec = [x: number, y: number, width: number, height: number];

/**
 * `accentText` is the accent adjusted for text on `background` or `surface`. `inverseAccent` is
 * the accent adjusted for a shape on the `text` color.
 */
export type ColorRole = ThemeColorRole | 'accentText' | 'inverseAccent';

export type FillRole = ColorRole | 'gradient';

export type ShapeSpec = { frame: FrameSpec; opacity?: number } & (
  | { type: 'rectangle'; fill: FillRole; cornerRadius?: number }
  | { type: 'circle'; fill: FillRole }
  | { type: 'ring'; color: ColorRole; strokeWidth: number }
  | { type: 'quoteMark'; color: ColorRole }
);

export interface TextBoxSpec {
  frame: FrameSpec;
  font: FontRole;
  maxFontSize: number;
  color: ColorRole;
  /** Default: `start`. */
  align?: 'start' | 'center' | 'end';
  /** Default: `top`. */
  anchor?: SceneText['anchor'];
  /** Default: 1.25. */
  lineHeightEm?: number;
  bulletType?: BulletType;
  isSingleLine?: boolean;
}

export interface PhotoSpec {
  frame: FrameSpec;
  cornerRadius: number;
}

export interface LayoutSpec {
  background: FillRole;
  shapes: ShapeSpec[];
  photo?: PhotoSpec;
  /** The key order is the reading order. */
  textBoxes: Partial<Record<TextField, TextBoxSpec>>;
}

export type StyleColors = Record<'background' | 'surface' | 'text' | 'mutedText', string>;

export interface StyleSpec {
  colors: StyleColors;
  layouts: Record<SlideLayout, LayoutSpec>;
}
