import { createStore, type StoreApi } from 'zustand';

import type { EntitlementRepository } from '@/database/entitlementRepository';
import {
  isStoredEntitlementValid,
  type Entitlement,
  type StoreEntitlement,
} from '@/deck/entitlement';
import type { BillingService, PurchaseOutcome } from '@/services/billing/billingService';

import { runInBackground } from './backgroundTask';

export type BillingRequest = 'purchase' | 'restore';

type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled' | 'unavailable';

/** `unconfirmed`: the store accepted a purchase, but has not reported the subscription. */
export type BillingOutcome = PurchaseOutcome | 'unconfirmed' | RestoreOutcome;

export interface EntitlementState {
  /** Null until the store has answered once. */
  entitlement: Entitlement | null;
  isPro: boolean;
  /** While it is set, `purchasePro` and `restorePurchases` resolve to `cancelled` at once. */
  activeRequest: BillingRequest | null;
  /** Asks the store. If it is unreachable, the stored entitlement holds for its grace period. */
  verifyEntitlement(): Promise<void>;
  purchasePro(): Promise<BillingOutcome>;
  restorePurchases(): Promise<RestoreOutcome>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export async function loadEntitlementStore(
  repository: EntitlementRepository,
  billing: BillingService
): Promise<EntitlementStore> {
  const storedEntitlement = await repository.loadEntitlement();
  // A slow response from before a purchase must not overwrite the response that follows it.
  let lastRequestNumber = 0;
  let appliedRequestNumber = 0;

  return createStore<EntitlementState>((set, get) => {
    function applyStoreEntitlement(response: StoreEntitlement, requestNumber: number): void {
      if (requestNumber < appliedRequestNumber) return;
      appliedRequestNumber = requestNumber;

      const entitlement = { ...response, lastVerifiedAt: new Date().toISOString() };
      set({ entitlement, isPro: entitlement.isPro });
      runInBackground('save entitlement', repository.saveEntitlement(entitlement));
    }

    async function runRequest<Outcome extends BillingOutcome>(
      request: BillingRequest,
      sendRequest: () => Promise<Outcome>
    ): Promise<Outcome | 'cancelled' | 'unavailable'> {
      if (get().activeRequest) return 'cancelled';
      set({ activeRequest: request });
      try {
        return await sendRequest();
      } catch {
        return 'unavailable';
      } finally {
        set({ activeRequest: null });
      }
    }

    return {
      entitlement: storedEntitlement,
      isPro: isStoredEntitlementValid(storedEntitlement, new Date()),
      activeRequest: null,

      async verifyEntitlement() {
        const requestNumber = ++lastRequestNumber;
        try {
          applyStoreEntitlement(await billing.getEntitlement(), requestNumber);
        } catch {
          set({ isPro: isStoredEntitlementValid(get().entitlement, new Date()) });
        }
      },

      purchasePro: () =>
        runRequest('purchase', async () => {
          const outcome = await billing.purchase();
          if (outcome !== 'purchased') return outcome;

          await get().verifyEntitlement();
          return get().isPro ? 'purchased' : 'unconfirmed';
        }),

      restorePurchases: () =>
        runRequest('restore', async () => {
          const response = await billing.restore();
          if (response === 'cancelled') return response;

          applyStoreEntitlement(response, ++lastRequestNumber);
          return response.isPro ? 'restored' : 'nothingToRestore';
        }),
    };
  });
}
