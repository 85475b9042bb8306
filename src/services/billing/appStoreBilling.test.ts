import { FREE_ENTITLEMENT } from '@/deck/entitlement';

import { createAppStoreBilling } from './appStoreBilling';

const SUBSCRIPTION = {
  isVerified: true,
  signedTransaction: 'header.payload.signature',
  expirationTime: Date.parse('2027-02-08T09:00:00.000Z'),
  willAutoRenew: true,
};

function createBilling(subscription, overrides = {}) {
  return createAppStoreBilling({ getSubscription: async () => subscription, ...overrides });
}

it('converts a verified subscription to Pro', async () => {
  expect(await createBilling(SUBSCRIPTION).getEntitlement()).toEqual({
    isPro: true,
    productId: 'deckbeam_pro_monthly',
    expiresAt: '2027-02-08T09:00:00.000Z',
    willRenew: true,
    purchaseProof: 'AppStore header.payload.signature',
  });
});

it('reports no subscription as free', async () => {
  expect(await createBilling(null).getEntitlement()).toEqual(FREE_ENTITLEMENT);
});

it('rejects an unverified subscription', async () => {
  const billing = createBilling({ ...SUBSCRIPTION, isVerified: false });

  await expect(billing.getEntitlement()).rejects.toThrow('could not verify');
});

it.each([
  [false, false],
  [undefined, true],
])('converts willAutoRenew %s to willRenew %s', async (willAutoRenew, willRenew) => {
  const billing = createBilling({ ...SUBSCRIPTION, willAutoRenew });

  expect(await billing.getEntitlement()).toMatchObject({ isPro: true, willRenew });
});

it('extends Pro to the end of a billing grace period', async () => {
  const expiresAt = '2027-02-24T09:00:00.000Z';
  const billing = createBilling({
    ...SUBSCRIPTION,
    gracePeriodExpirationTime: Date.parse(expiresAt),
  });

  expect(await billing.getEntitlement()).toMatchObject({
    isPro: true,
    expiresAt,
    willRenew: false,
  });
});

it.each([
  ['success', 'purchased'],
  ['pending', 'pending'],
  ['userCancelled', 'cancelled'],
  ['purchaseError', 'refused'],
])('converts purchase result %s to %s', async (purchaseResult, expectedOutcome) => {
  const billing = createBilling(null, { purchaseProduct: async () => purchaseResult });

  expect(await billing.purchase()).toBe(expectedOutcome);
});

it('restores a subscription that only a sync reveals', async () => {
  const getSubscription = jest.fn(async () => null);
  async function syncTransactions() {
    getSubscription.mockResolvedValue(SUBSCRIPTION);
    return 'success';
  }

  const response = await createAppStoreBilling({ getSubscription, syncTransactions }).restore();

  expect(response.isPro).toBe(true);
});

it('reports a dismissed sign-in prompt as a cancelled restore', async () => {
  const billing = createBilling(null, { syncTransactions: async () => 'userCancelled' });

  expect(await billing.restore()).toBe('cancelled');
});
