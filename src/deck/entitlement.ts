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

export interface SubscriptionTerm {
  /** `unverified` means that the paid period is over, and the store has not said what followed. */
  type: 'renews' | 'ends' | 'unverified';
  endDate: Date;
}

function getGracePeriodEnd({ expiresAt, lastVerifiedAt }: Entitlement): Date {
  return dayjs(expiresAt ?? lastVerifiedAt)
    .add(UNVERIFIED_GRACE_DAYS, 'day')
    .toDate();
}

/** Returns whether a stored `entitlement` grants Pro while the store has not confirmed it. */
export function isStoredEntitlementValid(entitlement: Entitlement | null, now: Date): boolean {
  return entitlement !== null && entitlement.isPro && now <= getGracePeriodEnd(entitlement);
}

/** Returns what happens next to a Pro `entitlement`, or null if it has no `expiresAt`. */
export function getSubscriptionTerm(entitlement: Entitlement, now: Date): SubscriptionTerm | null {
  if (!entitlement.expiresAt) return null;

  const endDate = new Date(entitlement.expiresAt);
  if (endDate < now) return { type: 'unverified', endDate: getGracePeriodEnd(entitlement) };
  return { type: entitlement.willRenew ? 'renews' : 'ends', endDate };
}
