import { FREE_ENTITLEMENT, type StoreEntitlement } from '@/deck/entitlement';

import { PRO_PRODUCT_ID, type BillingService } from './billingService';
import type { AppStoreModule, AppStoreSubscription } from '../../../modules/store-billing';

const PURCHASE_OUTCOMES = {
  success: 'purchased',
  pending: 'pending',
  userCancelled: 'cancelled',
  purchaseError: 'refused',
} as const;

function convertSubscription(subscription: AppStoreSubscription): StoreEntitlement {
  // A wrong device clock also fails the verification, so this is not a clear "not subscribed".
  if (!subscription.isVerified) {
    throw new Error(`StoreKit could not verify the transaction of productId ${PRO_PRODUCT_ID}`);
  }

  const { expirationTime, gracePeriodExpirationTime, willAutoRenew = true } = subscription;
  const accessEndTime = gracePeriodExpirationTime ?? expirationTime;
  return {
    isPro: true,
    productId: PRO_PRODUCT_ID,
    expiresAt: accessEndTime === undefined ? null : new Date(accessEndTime).toISOString(),
    // In a grace period the renewal has already failed, and access ends unless it is paid.
    willRenew: willAutoRenew && gracePeriodExpirationTime === undefined,
    purchaseProof: `AppStore ${subscription.signedTransaction}`,
  };
}

export function createAppStoreBilling(nativeModule: AppStoreModule): BillingService {
  async function getEntitlement(): Promise<StoreEntitlement> {
    const subscription = await nativeModule.getSubscription(PRO_PRODUCT_ID);
    return subscription ? convertSubscription(subscription) : FREE_ENTITLEMENT;
  }

  return {
    getEntitlement,

    getProduct: () => nativeModule.getProduct(PRO_PRODUCT_ID),

    purchase: async () => PURCHASE_OUTCOMES[await nativeModule.purchaseProduct(PRO_PRODUCT_ID)],

    async restore() {
      const syncResult = await nativeModule.syncTransactions();
      return syncResult === 'userCancelled' ? 'cancelled' : getEntitlement();
    },

    addTransactionListener(listener) {
      const subscription = nativeModule.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}
