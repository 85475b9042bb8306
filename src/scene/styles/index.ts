import type { DeckStyle } from '@/deck/types';

import { BOLD_STYLE } from './bold';
import { EDITORIAL_STYLE } from './editorial';
import { MINIMAL_STYLE } from './minimal';
import type { StyleSpec } from './types';
import { VIBRANT_STYLE } from './vibrant';

export const STYLE_SPECS: Record<DeckStyle, StyleSpec> = {
  minimal: MINIMAL_STYLE,
  bold: BOLD_STYLE,
  editorial: EDITORIAL_STYLE,
  vibrant: VIBRANT_STYLE,
};
