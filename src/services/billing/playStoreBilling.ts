import { computeNextRenewal } from '@/deck/billingPeriod';
import { FREE_ENTITLEMENT, type StoreEntitlement } from '@/deck/entitlement';

import { PRO_PRODUCT_ID, type BillingService, type PurchaseOutcome } from './billingService';
import type {
  PlayStoreModule,
  PlayStoreOffer,
  PlayStorePurchase,
} from '../../../modules/store-billing';

/** A purchase does not state its period, and the product query that does fails offline. */
const PRO_BILLING_PERIOD = 'P1M';

const RESPONSE_CODES = { ok: 0, userCanceled: 1, billingUnavailable: 3, itemAlreadyOwned: 7 };
const PURCHASE_STATES = { purchased: 1, pending: 2 };

function findProPurchase(
  purchases: PlayStorePurchase[],
  purchaseState: number
): PlayStorePurchase | undefined {
  return purchases.find(
    (purchase) =>
      purchase.productIds.includes(PRO_PRODUCT_ID) && purchase.purchaseState === purchaseState
  );
}

function convertPurchase(purchase: PlayStorePurchase): StoreEntitlement {
  const purchaseTime = new Date(purchase.purchaseTime);
  return {
    isPro: true,
    productId: PRO_PRODUCT_ID,
    // Play Billing reports no expiry date.
    expiresAt: computeNextRenewal(purchaseTime, PRO_BILLING_PERIOD, new Date()).toISOString(),
    willRenew: purchase.isAutoRenewing,
    purchaseProof: `PlayStore ${purchase.purchaseToken}`,
  };
}

/** Ignores promotional offers, so that the price on the Paywall is the price that is charged. */
async function queryBasePlan(nativeModule: PlayStoreModule): Promise<PlayStoreOffer> {
  const offers = await nativeModule.queryOffers(PRO_PRODUCT_ID);
  const basePlan = offers.find((offer) => !offer.offerId);
  if (!basePlan) throw new Error(`productId ${PRO_PRODUCT_ID} has no base plan`);
  return basePlan;
}

async function purchaseBasePlan(nativeModule: PlayStoreModule): Promise<PurchaseOutcome> {
  const { offerToken } = await queryBasePlan(nativeModule);
  const responseCode = await nativeModule.launchBillingFlow(PRO_PRODUCT_ID, offerToken);

  switch (responseCode) {
    case RESPONSE_CODES.ok:
    case RESPONSE_CODES.itemAlreadyOwned: {
      const purchases = await nativeModule.queryPurchases();
      if (findProPurchase(purchases, PURCHASE_STATES.purchased)) return 'purchased';
      if (findProPurchase(purchases, PURCHASE_STATES.pending)) return 'pending';
      // A subscription that is owned but not listed is paused, or on hold after a failed payment.
      return responseCode === RESPONSE_CODES.ok ? 'purchased' : 'refused';
    }
    case RESPONSE_CODES.userCanceled:
      return 'cancelled';
    // Google Play uses this code for a declined payment and for an account that may not buy.
    case RESPONSE_CODES.billingUnavailable:
      return 'refused';
    default:
      throw new Error(`launchBillingFlow returned responseCode ${responseCode}`);
  }
}

async function queryEntitlement(nativeModule: PlayStoreModule): Promise<StoreEntitlement> {
  const purchase = findProPurchase(await nativeModule.queryPurchases(), PURCHASE_STATES.purchased);
  if (!purchase) return FREE_ENTITLEMENT;

  // Google refunds a purchase that is unacknowledged after 3 days. Every verification retries.
  if (!purchase.isAcknowledged) {
    nativeModule
      .acknowledgePurchase(purchase.purchaseToken)
      .catch((error: unknown) => console.warn('acknowledgePurchase failed', error));
  }
  return convertPurchase(purchase);
}

export function createPlayStoreBilling(nativeModule: PlayStoreModule): BillingService {
  return {
    async getProduct() {
      const [{ formattedPrice, billingPeriod }] = (await queryBasePlan(nativeModule)).pricingPhases;
      return { price: formattedPrice, billingPeriod };
    },

    purchase: () => purchaseBasePlan(nativeModule),
    restore: () => queryEntitlement(nativeModule),
    getEntitlement: () => queryEntitlement(nativeModule),

    addTransactionListener(listener) {
      const subscription = nativeModule.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}
