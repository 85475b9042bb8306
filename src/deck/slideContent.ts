import type { SlideContent } from './types';

/** Returns slide content in which every field that `fields` omits is empty. */
export function createSlideContent(
  fields: Pick<SlideContent, 'layout'> & Partial<SlideContent>
): SlideContent {
  return {
    heading: '',
    subheading: null,
    points: [],
    statValue: null,
    statLabel: null,
    quoteText: null,
    quoteAuthor: null,
    photoKeyword: null,
    speakerNotes: null,
    ...fields,
  };
}
