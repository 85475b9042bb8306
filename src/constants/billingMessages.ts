/** The text for each outcome of a purchase or a restore that needs one. */
export const BILLING_MESSAGES = {
  unavailable: 'Store unavailable, try later.',
  pending: 'Your purchase is waiting for approval. Pro starts as soon as the store confirms it.',
  refused: 'The store declined the purchase. Check your payment method and try again.',
  unconfirmed: "The store hasn't confirmed your purchase yet. Tap Restore in a moment.",
  nothingToRestore: 'Nothing to restore. This store account has no active Pro subscription.',
  restored: 'Deckbeam Pro is restored.',
};
