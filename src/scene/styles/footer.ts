import type { TextBoxSpec } from './types';

export const DECK_TITLE: TextBoxSpec = {
  frame: [64, 492, 600, 28],
  font: 'sans',
  maxFontSize: 12,
  color: 'mutedText',
  anchor: 'middle',
};

export const SLIDE_NUMBER: TextBoxSpec = { ...DECK_TITLE, frame: [836, 492, 60, 28], align: 'end' };
