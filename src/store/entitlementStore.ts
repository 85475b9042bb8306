import { createStore, type StoreApi } from 'zustand';

import type { EntitlementRepository } from '@/database/entitlementRepository';
import {
  isStoredEntitlementValid,
  type Entitlement,
  type StoreEntitlement,
} from '@/deck/entitlement';
import type { BillingService } from '@/services/billing/billingService';

import { runInBackground } from './backgroundTask';

export interface EntitlementState {
  /** Null until the store has answered once. */
  entitlement: Entitlement | null;
  isPro: boolean;
  /** Asks the store. If it is unreachable, the stored entitlement holds for its grace period. */
  verifyEntitlement(): Promise<void>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export async function loadEntitlementStore(
  repository: EntitlementRepository,
  billing: BillingService
): Promise<EntitlementStore> {
  const storedEntitlement = await repository.loadEntitlement();

  return createStore<EntitlementState>((set, get) => {
    function applyStoreEntitlement(storeEntitlement: StoreEntitlement): void {
      const entitlement = { ...storeEntitlement, lastVerifiedAt: new Date().toISOString() };
      set({ entitlement, isPro: entitlement.isPro });
      runInBackground('save entitlement', repository.saveEntitlement(entitlement));
    }

    return {
      entitlement: storedEntitlement,
      isPro: isStoredEntitlementValid(storedEntitlement, new Date()),

      async verifyEntitlement() {
        try {
          applyStoreEntitlement(await billing.getEntitlement());
        } catch {
          set({ isPro: isStoredEntitlementValid(get().entitlement, new Date()) });
        }
      },
    };
  });
}
