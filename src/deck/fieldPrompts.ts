import { getFieldTexts, LAYOUT_FIELDS, type SlideField } from './slideText';
import type { SlideContent } from './types';

/** What the editor shows in an empty field. Prompts are never stored, presented or exported. */
export const FIELD_PROMPTS: Record<SlideField, string> = {
  heading: 'Add a heading',
  subheading: 'Add a subheading',
  points: 'Add a point',
  statValue: '00%',
  statLabel: 'Say what it measures',
  quoteText: 'Add a quote',
  quoteAuthor: 'Who said it?',
  speakerNotes: 'What will you say on this slide?',
};

/** Puts a prompt in each empty field of the layout. Returns `slide` itself if it has none. */
export function fillEmptyFields(slide: SlideContent): SlideContent {
  const prompts = LAYOUT_FIELDS[slide.layout]
    .filter((field) => getFieldTexts(slide, field)[0] === '')
    .map((field) => [field, field === 'points' ? [FIELD_PROMPTS.points] : FIELD_PROMPTS[field]]);
  return prompts.length > 0 ? { ...slide, ...Object.fromEntries(prompts) } : slide;
}
