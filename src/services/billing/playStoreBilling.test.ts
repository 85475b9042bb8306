import { FREE_ENTITLEMENT } from '@/deck/entitlement';

import { createPlayStoreBilling } from './playStoreBilling';

const MONTHLY_PHASE = { formattedPrice: '7,99 €', billingPeriod: 'P1M' };
const BASE_PLAN = { offerId: null, offerToken: 'base-token', pricingPhases: [MONTHLY_PHASE] };
const TRIAL_OFFER = {
  offerId: 'trial',
  offerToken: 'trial-token',
  pricingPhases: [{ formattedPrice: 'Free', billingPeriod: 'P1W' }, MONTHLY_PHASE],
};
const PURCHASE = {
  productIds: ['deckbeam_pro_monthly'],
  purchaseState: 1,
  purchaseToken: 'purchase-token',
  purchaseTime: new Date('2026-11-20T09:00').getTime(),
  isAcknowledged: false,
  isAutoRenewing: true,
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 2 };

function createBilling({
  purchases = [],
  offers = [TRIAL_OFFER, BASE_PLAN],
  responseCode = 0,
} = {}) {
  const nativeModule = {
    queryOffers: async () => offers,
    queryPurchases: async () => purchases,
    launchBillingFlow: jest.fn(async () => responseCode),
    acknowledgePurchase: jest.fn(async () => {}),
  };
  return { nativeModule, billing: createPlayStoreBilling(nativeModule) };
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('getProduct', () => {
  it('returns the price of the base plan', async () => {
    const { billing } = createBilling();

    expect(await billing.getProduct()).toEqual({ price: '7,99 €', billingPeriod: 'P1M' });
  });

  it('rejects without a base plan', async () => {
    const { billing } = createBilling({ offers: [] });

    await expect(billing.getProduct()).rejects.toThrow('has no base plan');
  });
});

describe('purchase', () => {
  it('buys the base plan', async () => {
    const { billing, nativeModule } = createBilling();

    await billing.purchase();

    expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith(
      'deckbeam_pro_monthly',
      'base-token'
    );
  });

  it.each([
    [0, 'purchased', [PURCHASE]],
    [0, 'pending', [PENDING_PURCHASE]],
    [1, 'cancelled', []],
    [3, 'refused', []],
    [7, 'purchased', [PURCHASE]],
    [7, 'pending', [PENDING_PURCHASE]],
    [7, 'refused', []],
  ])('converts responseCode %i to %s', async (responseCode, expectedOutcome, purchases) => {
    const { billing } = createBilling({ responseCode, purchases });

    expect(await billing.purchase()).toBe(expectedOutcome);
  });

  it.each([-2, -1, 2, 4, 5, 6, 12])('rejects for responseCode %i', async (responseCode) => {
    const { billing } = createBilling({ responseCode });

    await expect(billing.purchase()).rejects.toThrow(`responseCode ${responseCode}`);
  });
});

describe.each(['getEntitlement', 'restore'])('%s', (methodName) => {
  it('converts a purchase to Pro until its next renewal', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-08T12:00') });
    const { billing } = createBilling({ purchases: [PURCHASE] });

    expect(await billing[methodName]()).toEqual({
      isPro: true,
      productId: 'deckbeam_pro_monthly',
      expiresAt: new Date('2027-01-20T09:00').toISOString(),
      willRenew: true,
      purchaseProof: 'PlayStore purchase-token',
    });
  });

  it('keeps Pro after renewal is switched off', async () => {
    const { billing } = createBilling({ purchases: [{ ...PURCHASE, isAutoRenewing: false }] });

    expect(await billing[methodName]()).toMatchObject({ isPro: true, willRenew: false });
  });

  it.each([
    ['no purchase', []],
    ['a pending purchase', [PENDING_PURCHASE]],
    ['another product', [{ ...PURCHASE, productIds: ['other_product'] }]],
  ])('reports %s as free', async (_case, purchases) => {
    const { billing } = createBilling({ purchases });

    expect(await billing[methodName]()).toEqual(FREE_ENTITLEMENT);
  });

  it('acknowledges a new purchase', async () => {
    const { billing, nativeModule } = createBilling({ purchases: [PURCHASE] });

    await billing[methodName]();

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
  });

  it.each([
    ['pending', PENDING_PURCHASE],
    ['already acknowledged', { ...PURCHASE, isAcknowledged: true }],
  ])('does not acknowledge a purchase that is %s', async (_case, purchase) => {
    const { billing, nativeModule } = createBilling({ purchases: [purchase] });

    await billing[methodName]();

    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('grants Pro when the acknowledgement fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { billing, nativeModule } = createBilling({ purchases: [PURCHASE] });
    nativeModule.acknowledgePurchase.mockRejectedValue(new Error('responseCode 12'));

    expect(await billing[methodName]()).toMatchObject({ isPro: true });
  });
});
