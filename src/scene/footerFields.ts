import type { TextField } from './types';

/** A footer field's text comes from the deck, not from the slide. */
export function isFooterField(field: TextField): field is 'deckTitle' | 'slideNumber' {
  return field === 'deckTitle' || field === 'slideNumber';
}
