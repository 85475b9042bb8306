import type { StoreEntitlement } from '@/deck/entitlement';

export const PRO_PRODUCT_ID = 'deckbeam_pro_monthly';

export interface Product {
  /** The localized price, as the store formats it. */
  price: string;
  /** ISO 8601 duration, such as P1M. */
  billingPeriod: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** Every asynchronous method rejects when the store is unreachable. */
export interface BillingService {
  getProduct(): Promise<Product>;
  purchase(): Promise<PurchaseOutcome>;
  /** Resolves to `cancelled` if the presenter dismisses the store's sign-in prompt. */
  restore(): Promise<StoreEntitlement | 'cancelled'>;
  getEntitlement(): Promise<StoreEntitlement>;
  /**
   * Calls `listener` after a transaction outside `purchase()`, such as a renewal or an approved
   * pending purchase. Returns a function that removes the listener.
   */
  addTransactionListener(listener: () => void): () => void;
}
