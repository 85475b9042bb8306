/** The text for each outcome of a purchase or a restore that needs one. */
export const BILLING_MESSAGES = {
  unavailable: 'Store unavailable, try later.',
  pending: 'Purchase pending. Pro starts once approved.',
  refused: 'Purchase refused. Check your store account.',
  unconfirmed: 'Not confirmed yet. Tap Restore in a moment.',
  nothingToRestore: 'Nothing to restore on this store account.',
  restored: 'Deckbeam Pro is restored.',
};
