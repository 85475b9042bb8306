import { TEXT_LIMITS } from './limits';
import { createSlideContent } from './slideContent';
import { normalizeLine, truncateAtWordBoundary } from './text';
import type { ClaimType, Deck, DeckDocument, Slide, SlideContent } from './types';

/** The presenter's choices on Home. */
type DeckOptions = Pick<Deck, 'topic' | 'language' | 'style' | 'length' | 'accentHex'>;

export function convertTopicToTitle(topic: string): string {
  return truncateAtWordBoundary(normalizeLine(topic), TEXT_LIMITS.deckTitle);
}

/** Returns the title slide that represents `topic` until the generator has written one. */
export function createTopicSlide(topic: string): SlideContent {
  return createSlideContent({ layout: 'title', heading: convertTopicToTitle(topic) });
}

export function createPendingDeck(options: DeckOptions, id: string, now: Date): Deck {
  return {
    ...options,
    id,
    title: convertTopicToTitle(options.topic),
    status: 'generating',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    generationCount: 0,
  };
}

export function createGeneratedSlide(content: SlideContent, id: string): Slide {
  const uncheckedClaims: ClaimType[] = [];
  if (content.statValue) uncheckedClaims.push('statistic');
  if (content.quoteText && content.quoteAuthor) uncheckedClaims.push('quote');
  return { ...content, id, photoUri: null, uncheckedClaims };
}

/** Returns `deck` after its first successful generation. */
export function completeDeck(deck: Deck, slides: Slide[], now: Date): DeckDocument {
  // A failed deck can be renamed before it is retried.
  const isRenamed = deck.title !== convertTopicToTitle(deck.topic);
  return {
    deck: {
      ...deck,
      title: isRenamed ? deck.title : slides[0].heading || deck.title,
      status: 'ready',
      updatedAt: now.toISOString(),
      generationCount: 1,
    },
    slides,
  };
}
