import { FREE_ENTITLEMENT, type StoreEntitlement } from '@/deck/entitlement';
import {
  PRO_PRODUCT_ID,
  type BillingService,
  type Product,
  type PurchaseOutcome,
} from '@/services/billing/billingService';
import dayjs from 'dayjs';
import { createStore, type StoreApi } from 'zustand';

export const BILLING_STATE_LABELS = {
  free: 'Free',
  pro: 'Pro',
  proEnding: 'Pro, renewal off',
  expired: 'Expired',
  unreachable: 'Store unreachable',
  unresponsive: 'Store unresponsive',
  purchaseCancelled: 'Purchase cancelled',
  purchaseRefused: 'Purchase refused',
  purchasePending: 'Purchase pending',
};

export type FakeBillingState = keyof typeof BILLING_STATE_LABELS;

/** A store that charges nothing. Only the dev server accepts its purchase proof. */
export class FakeBilling implements BillingService {
  readonly stateStore: StoreApi<FakeBillingState>;

  constructor(
    private readonly subscriptionId: string,
    initialState: FakeBillingState
  ) {
    this.stateStore = createStore(() => initialState);
  }

  async getProduct(): Promise<Product> {
    await this.requestState();
    return { price: '$7.99', billingPeriod: 'P1M' };
  }

  async purchase(): Promise<PurchaseOutcome> {
    const state = await this.requestState();
    if (state === 'purchaseCancelled') return 'cancelled';
    if (state === 'purchaseRefused') return 'refused';
    if (state === 'purchasePending') return 'pending';

    this.stateStore.setState('pro');
    return 'purchased';
  }

  restore(): Promise<StoreEntitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    const state = await this.requestState();
    // Both real stores report an expired subscription as no subscription.
    if (state !== 'pro' && state !== 'proEnding') return FREE_ENTITLEMENT;

    return {
      isPro: true,
      productId: PRO_PRODUCT_ID,
      expiresAt: dayjs().add(1, 'month').toISOString(),
      willRenew: state === 'pro',
      purchaseProof: `AppStore dev-pro:${this.subscriptionId}`,
    };
  }

  addTransactionListener(listener: () => void): () => void {
    return this.stateStore.subscribe(() => listener());
  }

  private waitForStateChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.stateStore.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  /** In state `unresponsive`, a request stays pending until another state is selected. */
  private async requestState(): Promise<FakeBillingState> {
    while (this.stateStore.getState() === 'unresponsive') await this.waitForStateChange();

    const state = this.stateStore.getState();
    if (state === 'unreachable') throw new Error('FakeBilling is in state "unreachable"');
    return state;
  }
}
