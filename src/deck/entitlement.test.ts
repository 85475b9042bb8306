import { getSubscriptionTerm, isStoredEntitlementValid } from './entitlement';

const PRO_ENTITLEMENT = {
  isPro: true,
  expiresAt: '2027-01-08T09:00:00.000Z',
  willRenew: true,
  lastVerifiedAt: '2026-12-20T09:00:00.000Z',
};

describe('isStoredEntitlementValid', () => {
  it.each([
    ['before expiresAt', '2027-01-07T09:00:00.000Z', true],
    ['exactly 7 days past expiresAt', '2027-01-15T09:00:00.000Z', true],
    ['more than 7 days past expiresAt', '2027-01-15T09:00:00.001Z', false],
  ])('%s (%s) returns %s', (_case, now, expectedValidity) => {
    expect(isStoredEntitlementValid(PRO_ENTITLEMENT, new Date(now))).toBe(expectedValidity);
  });

  it.each([
    ['2026-12-27T09:00:00.000Z', true],
    ['2026-12-28T09:00:00.000Z', false],
  ])('counts from lastVerifiedAt without expiresAt: %s is %s', (now, expectedValidity) => {
    const entitlement = { ...PRO_ENTITLEMENT, expiresAt: null };

    expect(isStoredEntitlementValid(entitlement, new Date(now))).toBe(expectedValidity);
  });

  it.each([
    ['no entitlement', null],
    ['a free entitlement', { ...PRO_ENTITLEMENT, isPro: false }],
  ])('returns false for %s', (_case, entitlement) => {
    expect(isStoredEntitlementValid(entitlement, new Date('2027-01-01'))).toBe(false);
  });
});

describe('getSubscriptionTerm', () => {
  it.each([
    ['renews', true, '2027-01-01', '2027-01-08T09:00:00.000Z'],
    ['ends', false, '2027-01-01', '2027-01-08T09:00:00.000Z'],
    ['unverified', true, '2027-01-10', '2027-01-15T09:00:00.000Z'],
  ])('returns "%s" for willRenew %s on %s', (expectedType, willRenew, now, expectedEndDate) => {
    const term = getSubscriptionTerm({ ...PRO_ENTITLEMENT, willRenew }, new Date(now));

    expect(term).toEqual({ type: expectedType, endDate: new Date(expectedEndDate) });
  });

  it('returns null without expiresAt', () => {
    expect(getSubscriptionTerm({ ...PRO_ENTITLEMENT, expiresAt: null }, new Date())).toBeNull();
  });
});
