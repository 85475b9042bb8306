import { SLIDE_LAYOUTS, type SlideLayout } from '@/deck/types';

import type { PartReference } from './package';

export const SLIDE_MASTER = getNumberedReference('slideMaster', 1);
export const NOTES_MASTER = getNumberedReference('notesMaster', 1);
export const SLIDE_THEME: PartReference = { type: 'theme', path: 'ppt/theme/theme1.xml' };
export const NOTES_THEME: PartReference = { type: 'theme', path: 'ppt/theme/theme2.xml' };

export function getNumberedReference(
  type: 'slideMaster' | 'slideLayout' | 'slide' | 'notesMaster' | 'notesSlide',
  partNumber: number
): PartReference {
  return { type, path: `ppt/${type}s/${type}${partNumber}.xml` };
}

export function getLayoutReference(layout: SlideLayout): PartReference {
  return getNumberedReference('slideLayout', SLIDE_LAYOUTS.indexOf(layout) + 1);
}
