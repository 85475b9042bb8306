import { MAX_POINT_COUNT, TEXT_LIMITS } from './limits';
import { normalizeLine, sanitizeText, truncateText } from './text';
import type { ClaimType, Slide, SlideContent, SlideLayout } from './types';

/** A field that the presenter can type into. */
export type SlideField = Exclude<keyof SlideContent, 'layout' | 'photoKeyword'>;

/** One input's text. `index` is the point's index, and 0 in every other field. */
export interface TextTarget {
  field: SlideField;
  index: number;
}

export const NOTES_TARGET: TextTarget = { field: 'speakerNotes', index: 0 };

/** The fields that each layout draws, in reading order. */
export const LAYOUT_FIELDS: Record<SlideLayout, SlideField[]> = {
  title: ['heading', 'subheading'],
  bullets: ['heading', 'subheading', 'points'],
  bigStat: ['heading', 'statValue', 'statLabel', 'subheading'],
  quote: ['heading', 'quoteText', 'quoteAuthor'],
  photoSplit: ['heading', 'points'],
  closing: ['heading', 'subheading'],
};

const FIELD_CLAIMS: Partial<Record<SlideField, ClaimType>> = {
  statValue: 'statistic',
  quoteText: 'quote',
  quoteAuthor: 'quote',
};

export function listEditableFields(layout: SlideLayout): SlideField[] {
  return [...LAYOUT_FIELDS[layout], 'speakerNotes'];
}

export function canAddPoint({ layout, points }: Pick<SlideContent, 'layout' | 'points'>): boolean {
  return LAYOUT_FIELDS[layout].includes('points') && points.length < MAX_POINT_COUNT;
}

export function getTargetKey({ field, index }: TextTarget): string {
  return `${field}.${index}`;
}

export function getFieldLimit(field: SlideField): number {
  return TEXT_LIMITS[field === 'points' ? 'point' : field];
}

/** Returns one text for each input of `field`. An empty field has one empty text. */
export function getFieldTexts(slide: SlideContent, field: SlideField): string[] {
  if (field !== 'points') return [slide[field] ?? ''];
  return slide.points.length > 0 ? slide.points : [''];
}

function cleanTexts(field: SlideField, texts: string[]): string[] {
  return texts
    .map((text) => (field === 'speakerNotes' ? sanitizeText(text).trim() : normalizeLine(text)))
    .map((text) => truncateText(text, getFieldLimit(field)).trimEnd())
    .filter((text) => text !== '')
    .slice(0, MAX_POINT_COUNT);
}

/**
 * Stores `typedTexts` sanitized, truncated and without blank points, and clears the field's
 * unchecked claim. Returns `slide` itself if its text does not change.
 */
export function setFieldTexts(slide: Slide, field: SlideField, typedTexts: string[]): Slide {
  const texts = cleanTexts(field, typedTexts);
  if (texts.join('\n') === cleanTexts(field, getFieldTexts(slide, field)).join('\n')) return slide;

  const emptyValue = field === 'heading' ? '' : null;
  return {
    ...slide,
    [field]: field === 'points' ? texts : (texts[0] ?? emptyValue),
    uncheckedClaims: slide.uncheckedClaims.filter((claim) => claim !== FIELD_CLAIMS[field]),
  };
}
