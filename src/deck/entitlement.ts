import dayjs from 'dayjs';

const UNVERIFIED_GRACE_DAYS = 7;

/** The subscription state that the app store reports. */
export interface StoreEntitlement {
  isPro: boolean;
  productId: string | null;
  /** ISO 8601 timestamp of the next renewal or, if `willRenew` is false, the end of access. */
  expiresAt: string | null;
  willRenew: boolean;
  /** The `Authorization` header value with which the server verifies the purchase. */
  purchaseProof: string | null;
}

export interface Entitlement extends StoreEntitlement {
  /** ISO 8601 timestamp. */
  lastVerifiedAt: string;
}

export const FREE_ENTITLEMENT: StoreEntitlement = {
  isPro: false,
  productId: null,
  expiresAt: null,
  willRenew: false,
  purchaseProof: null,
};

/** Returns whether a stored `entitlement` grants Pro while the store has not confirmed it. */
export function isStoredEntitlementValid(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro) return false;

  const expiresAt = dayjs(entitlement.expiresAt ?? entitlement.lastVerifiedAt);
  return !expiresAt.add(UNVERIFIED_GRACE_DAYS, 'day').isBefore(now);
}
