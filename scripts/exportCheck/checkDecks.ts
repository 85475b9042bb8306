import type { LanguageCode } from '@/deck/languages';
import { DECK_STYLES, type DeckAppearance, type DeckStyle, type SlideContent } from '@/deck/types';
import {
  buildLimitSlides,
  buildOrdinarySlides,
  buildRepeatedTextSlides,
} from '@/scene/testing/sampleSlides';
import { SAMPLE_LANGUAGES } from '@/scene/testing/sampleTexts';
import type { SceneSlide } from '@/scene/types';

export interface CheckDeck {
  /** The base name of the deck's files. */
  name: string;
  appearance: DeckAppearance;
  slides: SceneSlide[];
}

const ACCENTS: Record<DeckStyle, string> = {
  minimal: '#2563EB',
  bold: '#F97316',
  editorial: '#BE123C',
  vibrant: '#7C3AED',
};
/** Unbreakable text, and scripts other than that of the deck's language. */
const EDGE_CASE_TEXTS = [
  'W',
  '鑫',
  'https://example.com/reports/urban-canopy?year=2027&',
  'Широколиственные деревья ',
  'خطة خمسية لتظليل الشوارع ',
];

export function buildCheckDecks(): CheckDeck[] {
  return DECK_STYLES.flatMap((style) => [
    ...SAMPLE_LANGUAGES.flatMap((language) => [
      buildCheckDeck(style, language, 'ordinary', buildOrdinarySlides(language), 'photo.jpg'),
      buildCheckDeck(style, language, 'limit', buildLimitSlides(language)),
    ]),
    buildCheckDeck(style, 'en', 'edge-cases', EDGE_CASE_TEXTS.flatMap(buildRepeatedTextSlides)),
  ]);
}

function buildCheckDeck(
  style: DeckStyle,
  language: LanguageCode,
  variant: string,
  slides: SlideContent[],
  photoUri?: string
): CheckDeck {
  return {
    name: `${style}-${language}-${variant}`,
    appearance: { title: slides[0].heading, language, style, accentHex: ACCENTS[style] },
    slides: slides.map((slide) => ({ ...slide, photoUri })),
  };
}
