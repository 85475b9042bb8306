import { createAppStoreBilling } from './appStoreBilling';
import type { BillingService } from './billingService';
import { createPlayStoreBilling } from './playStoreBilling';
import { getAppStoreModule, getPlayStoreModule } from '../../../modules/store-billing';
import { deviceNetwork } from '../network';

async function rejectAsUnavailable(): Promise<never> {
  throw new Error('The native module store-billing is not part of this build');
}

const unavailableBilling: BillingService = {
  getProduct: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  addTransactionListener: () => () => undefined,
};

function createPlatformBilling(): BillingService {
  const appStoreModule = getAppStoreModule();
  if (appStoreModule) return createAppStoreBilling(appStoreModule);

  const playStoreModule = getPlayStoreModule();
  return playStoreModule ? createPlayStoreBilling(playStoreModule) : unavailableBilling;
}

async function assertOnline(): Promise<void> {
  if (!(await deviceNetwork.checkOnline())) throw new Error('The store is unreachable offline');
}

/**
 * Offline, both stores answer from a cache that can lack a renewal, and StoreKit reports a failed
 * sync as cancelled. Any answer but Pro therefore counts only while the device is online.
 */
export function createStoreBilling(): BillingService {
  const billing = createPlatformBilling();

  return {
    ...billing,

    async getEntitlement() {
      const entitlement = await billing.getEntitlement();
      if (!entitlement.isPro) await assertOnline();
      return entitlement;
    },

    async restore() {
      const response = await billing.restore();
      if (response === 'cancelled' || !response.isPro) await assertOnline();
      return response;
    },
  };
}
