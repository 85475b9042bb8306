import type { DeckRepository } from '@/database/deckRepository';
import { completeDeck } from '@/deck/generatedDeck';
import type { Deck, Slide } from '@/deck/types';

/** What to generate, and what each outcome stores. A failed job can be started again. */
export interface GenerationJob {
  deck: Deck;
  isRegeneration: boolean;
  onStart?(): Promise<void>;
  onComplete(slides: Slide[]): Promise<void>;
  onFailure?(): Promise<void>;
  onCancel?(): Promise<void>;
}

function createFirstGenerationJob(
  deck: Deck,
  deckRepository: DeckRepository,
  { isRetry }: { isRetry: boolean }
): GenerationJob {
  // Once a deck is listed in My Decks as failed, cancelling a retry must not remove it.
  let hasFailed = isRetry;

  const saveStatus = (status: Deck['status']): Promise<void> =>
    deckRepository.saveDocument({ deck: { ...deck, status }, slides: [] });

  return {
    deck,
    isRegeneration: false,
    onStart: () => saveStatus('generating'),
    onComplete: (slides) => deckRepository.saveDocument(completeDeck(deck, slides, new Date())),
    onFailure() {
      hasFailed = true;
      return saveStatus('failed');
    },
    onCancel: () => (hasFailed ? saveStatus('failed') : deckRepository.deleteDeck(deck.id)),
  };
}

/** Returns the job for a `deck` that is not stored yet. */
export function createInitialJob(deck: Deck, deckRepository: DeckRepository): GenerationJob {
  return createFirstGenerationJob(deck, deckRepository, { isRetry: false });
}

/** Returns the job for a `deck` that My Decks lists as failed, whatever its stored `status`. */
export function createRetryJob(deck: Deck, deckRepository: DeckRepository): GenerationJob {
  return createFirstGenerationJob(deck, deckRepository, { isRetry: true });
}

/** Returns a job that stores nothing itself, so a failure leaves the existing slides intact. */
export function createRegenerationJob(
  deck: Deck,
  applySlides: (slides: Slide[]) => Promise<void>
): GenerationJob {
  return { deck, isRegeneration: true, onComplete: applySlides };
}
