import type { LanguageCode } from './languages';

export const SLIDE_LAYOUTS = [
  'title',
  'bullets',
  'bigStat',
  'quote',
  'photoSplit',
  'closing',
] as const;
export type SlideLayout = (typeof SLIDE_LAYOUTS)[number];

export const DECK_STYLES = ['minimal', 'bold', 'editorial', 'vibrant'] as const;
export type DeckStyle = (typeof DECK_STYLES)[number];

export const DECK_LENGTHS = ['short', 'medium', 'long'] as const;
export type DeckLength = (typeof DECK_LENGTHS)[number];

/** A kind of generated statement that the presenter is asked to verify. */
export type ClaimType = 'statistic' | 'quote';

/** The fields that the generator writes. Fields that `layout` does not show are retained. */
export interface SlideContent {
  layout: SlideLayout;
  heading: string;
  subheading: string | null;
  points: string[];
  statValue: string | null;
  statLabel: string | null;
  quoteText: string | null;
  quoteAuthor: string | null;
  photoKeyword: string | null;
  speakerNotes: string | null;
}

/** A slide's position is its index in the deck's `slides` array. */
export interface Slide extends SlideContent {
  id: string;
  /** Relative to the photo directory, because iOS changes the container path on update. */
  photoUri: string | null;
  uncheckedClaims: ClaimType[];
}

/** The deck fields that affect how a slide is drawn. */
export interface DeckAppearance {
  title: string;
  language: LanguageCode;
  style: DeckStyle;
  accentHex: string;
}

export interface Deck extends DeckAppearance {
  id: string;
  topic: string;
  length: DeckLength;
  status: 'generating' | 'ready' | 'failed';
  /** ISO 8601 timestamp. */
  createdAt: string;
  /** ISO 8601 timestamp. */
  updatedAt: string;
  generationCount: number;
}

export interface DeckDocument {
  deck: Deck;
  slides: Slide[];
}
