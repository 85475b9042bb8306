import { MAX_POINT_COUNT, TEXT_LIMITS } from '@/deck/limits';
import { truncateText } from '@/deck/text';
import { SLIDE_LAYOUTS, type SlideContent } from '@/deck/types';

import { SAMPLE_TEXTS, type SampleLanguage } from './sampleTexts';

/** Returns one slide of each layout, with text of ordinary length. */
export function buildOrdinarySlides(language: SampleLanguage): SlideContent[] {
  const { heading, sentences, statValue, author } = SAMPLE_TEXTS[language];
  return SLIDE_LAYOUTS.map((layout) => ({
    layout,
    heading,
    subheading: sentences[0],
    points: sentences,
    statValue,
    statLabel: sentences[1],
    quoteText: sentences[sentences.length - 1],
    quoteAuthor: author,
    photoKeyword: null,
    speakerNotes: sentences.join('\n'),
  }));
}

/** Returns one slide of each layout, with every field at its limit. */
export function buildLimitSlides(language: SampleLanguage): SlideContent[] {
  const { sentences, longStatValue } = SAMPLE_TEXTS[language];
  return buildRepeatedTextSlides(`${sentences.join(' ')} `).map((slide) => ({
    ...slide,
    statValue: longStatValue,
  }));
}

/** Returns one slide of each layout, with `text` repeated up to the limit of every field. */
export function buildRepeatedTextSlides(text: string): SlideContent[] {
  const fillField = (field: keyof typeof TEXT_LIMITS): string =>
    truncateText(text.repeat(TEXT_LIMITS[field]), TEXT_LIMITS[field]);

  return SLIDE_LAYOUTS.map((layout) => ({
    layout,
    heading: fillField('heading'),
    subheading: fillField('subheading'),
    points: Array.from({ length: MAX_POINT_COUNT }, () => fillField('point')),
    statValue: fillField('statValue'),
    statLabel: fillField('statLabel'),
    quoteText: fillField('quoteText'),
    quoteAuthor: fillField('quoteAuthor'),
    photoKeyword: fillField('photoKeyword'),
    speakerNotes: fillField('speakerNotes'),
  }));
}
