import type { DeckLength, DeckStyle } from '@/deck/types';

export const STYLE_LABELS: Record<DeckStyle, string> = {
  minimal: 'Minimal',
  bold: 'Bold',
  editorial: 'Editorial',
  vibrant: 'Vibrant',
};

export const LENGTH_LABELS: Record<DeckLength, string> = {
  short: 'Short',
  medium: 'Medium',
  long: 'Long',
};

export const FORMAT_LABELS = { pptx: '.pptx', pdf: 'PDF' } as const;
