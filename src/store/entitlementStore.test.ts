import { FREE_ENTITLEMENT } from '@/deck/entitlement';
import { createTestServices } from '@/testing/testServices';

import { loadAppContainer } from './appContainer';

async function loadVerifiedStore(services) {
  const { entitlementStore } = await loadAppContainer(services);
  await entitlementStore.getState().verifyEntitlement();
  return entitlementStore;
}

/** Returns services whose database holds a Pro entitlement that expires on 8 February at 12:00. */
async function createSubscribedServices() {
  jest.setSystemTime(new Date('2027-01-08T12:00'));
  const services = await createTestServices({ billingState: 'pro' });
  await loadVerifiedStore(services);
  return services;
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it.each([
  ['2027-02-15T11:00', true],
  ['2027-02-15T13:00', false],
])('with the store unreachable at a launch on %s, isPro is %s', async (now, expectedIsPro) => {
  const services = await createSubscribedServices();
  services.billing.stateStore.setState('unreachable');
  jest.setSystemTime(new Date(now));

  const store = await loadVerifiedStore(services);

  expect(store.getState().isPro).toBe(expectedIsPro);
});

it('ends Pro when the grace period ends while the app is running', async () => {
  const services = await createSubscribedServices();
  services.billing.stateStore.setState('unreachable');
  const store = await loadVerifiedStore(services);
  jest.setSystemTime(new Date('2027-02-16T12:00'));

  await store.getState().verifyEntitlement();

  expect(store.getState().isPro).toBe(false);
});

it('ends Pro at once when the store reports no subscription', async () => {
  const services = await createSubscribedServices();
  services.billing.stateStore.setState('expired');

  const store = await loadVerifiedStore(services);

  expect(store.getState().isPro).toBe(false);
});

it('gives no grace period after the store has reported no subscription', async () => {
  const services = await createSubscribedServices();
  services.billing.stateStore.setState('expired');
  await loadVerifiedStore(services);
  services.billing.stateStore.setState('unreachable');

  const store = await loadVerifiedStore(services);

  expect(store.getState().isPro).toBe(false);
});

it('ignores a verification from before the purchase that resolves after it', async () => {
  const services = await createTestServices();
  const store = await loadVerifiedStore(services);
  let resolveResponse;
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => (resolveResponse = resolve)));
  const staleVerification = store.getState().verifyEntitlement();
  await store.getState().purchasePro();

  resolveResponse(FREE_ENTITLEMENT);
  await staleVerification;

  expect(store.getState().isPro).toBe(true);
});
