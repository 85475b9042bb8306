import { TEXT_LIMITS } from './limits';
import { truncateText } from './text';
import type { DeckDocument } from './types';

const COPY_SUFFIX = ' (copy)';

/** Returns a copy with new ids. Its slides refer to the same photo files as the original's. */
export function copyDocument(
  { deck, slides }: DeckDocument,
  createId: () => string,
  now: Date
): DeckDocument {
  const titlePrefix = truncateText(deck.title, TEXT_LIMITS.deckTitle - COPY_SUFFIX.length);
  return {
    deck: {
      ...deck,
      id: createId(),
      title: titlePrefix.trimEnd() + COPY_SUFFIX,
      createdAt: now.toISOString(),
      updatedAt: now.toISOString(),
    },
    slides: slides.map((slide) => ({ ...slide, id: createId() })),
  };
}
