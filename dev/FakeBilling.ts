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
  expired: 'Expired',
  unreachable: 'Store unreachable',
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
    this.requestState();
    return { price: '$7.99', billingPeriod: 'P1M' };
  }

  async purchase(): Promise<PurchaseOutcome> {
    const state = this.requestState();
    if (state === 'purchaseRefused') return 'refused';
    if (state === 'purchasePending') return 'pending';

    this.stateStore.setState('pro');
    return 'purchased';
  }

  restore(): Promise<StoreEntitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    if (this.requestState() !== 'pro') return FREE_ENTITLEMENT;
    return {
      isPro: true,
      productId: PRO_PRODUCT_ID,
      expiresAt: dayjs().add(1, 'month').toISOString(),
      willRenew: true,
      purchaseProof: `AppStore dev-pro:${this.subscriptionId}`,
    };
  }

  addTransactionListener(listener: () => void): () => void {
    return this.stateStore.subscribe(() => listener());
  }

  private requestState(): FakeBillingState {
    const state = this.stateStore.getState();
    if (state === 'unreachable') throw new Error('FakeBilling is in state "unreachable"');
    return state;
  }
}
