import {
  getFieldLimit,
  getFieldTexts,
  listEditableFields,
  type SlideField,
  type TextTarget,
} from './slideText';
import { truncateText } from './text';
import type { SlideContent, SlideLayout } from './types';

/**
 * The text of a slide's inputs exactly as typed, with blank points and over-long text. Rewriting a
 * focused input's value would interrupt Chinese or Japanese composition.
 */
export type TextDraft = Record<SlideField, string[]>;

export function createTextDraft(slide: SlideContent): TextDraft {
  return {
    heading: getFieldTexts(slide, 'heading'),
    subheading: getFieldTexts(slide, 'subheading'),
    points: getFieldTexts(slide, 'points'),
    statValue: getFieldTexts(slide, 'statValue'),
    statLabel: getFieldTexts(slide, 'statLabel'),
    quoteText: getFieldTexts(slide, 'quoteText'),
    quoteAuthor: getFieldTexts(slide, 'quoteAuthor'),
    speakerNotes: getFieldTexts(slide, 'speakerNotes'),
  };
}

/** Returns `draft` itself if every text of `field` is within its limit. */
export function truncateDraftField(draft: TextDraft, field: SlideField): TextDraft {
  const trimmedTexts = draft[field].map((text) => text.trim());
  const texts = trimmedTexts.map((text) => truncateText(text, getFieldLimit(field)));
  const isTruncated = texts.some((text, index) => text !== trimmedTexts[index]);
  return isTruncated ? { ...draft, [field]: texts } : draft;
}

/** Converts `slideTarget`, whose index skips blank points as the slide does, to its input. */
export function findDraftTarget(draft: TextDraft, slideTarget: TextTarget): TextTarget {
  const { field } = slideTarget;
  const drawnIndices = draft[field].flatMap((text, index) => (text.trim() === '' ? [] : index));
  return { field, index: drawnIndices[slideTarget.index] ?? 0 };
}

/** Returns the input before (-1) or after (1) `target` in reading order, or null at either end. */
export function getAdjacentTarget(
  draft: TextDraft,
  layout: SlideLayout,
  target: TextTarget,
  step: -1 | 1
): TextTarget | null {
  const targets = listEditableFields(layout).flatMap((field) =>
    draft[field].map((_, index) => ({ field, index }))
  );
  const targetIndex = targets.findIndex(
    ({ field, index }) => field === target.field && index === target.index
  );
  return targets[targetIndex + step] ?? null;
}
