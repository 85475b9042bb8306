import type { SlideLayout } from './types';

/** The names of the layouts, in the app and in an exported file. */
export const LAYOUT_LABELS: Record<SlideLayout, string> = {
  title: 'Title',
  bullets: 'Bullets',
  bigStat: 'Big stat',
  quote: 'Quote',
  photoSplit: 'Photo split',
  closing: 'Closing',
};
