import { requireOptionalNativeModule } from 'expo';

import { createStoreBilling } from './storeBilling';
import { deviceNetwork } from '../network';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('../network', () => ({ deviceNetwork: { checkOnline: jest.fn() } }));

const UNSUBSCRIBED_MODULES = {
  AppStoreBilling: {
    getSubscription: async () => null,
    syncTransactions: async () => 'userCancelled',
  },
  PlayStoreBilling: { queryPurchases: async () => [] },
};

function createBilling(nativeModules, { isOnline = true } = {}) {
  requireOptionalNativeModule.mockImplementation((name) => nativeModules[name] ?? null);
  deviceNetwork.checkOnline.mockResolvedValue(isOnline);
  return createStoreBilling();
}

it.each(['getProduct', 'purchase', 'restore', 'getEntitlement'])(
  'rejects %s in a build without the native module',
  async (methodName) => {
    await expect(createBilling({})[methodName]()).rejects.toThrow('not part of this build');
  }
);

it('accepts a cached subscription offline', async () => {
  const AppStoreBilling = { getSubscription: async () => ({ isVerified: true }) };

  const entitlement = await createBilling(
    { AppStoreBilling },
    { isOnline: false }
  ).getEntitlement();

  expect(entitlement.isPro).toBe(true);
});

describe.each(Object.entries(UNSUBSCRIBED_MODULES))('%s', (moduleName, nativeModule) => {
  it('accepts "not subscribed" online', async () => {
    const entitlement = await createBilling({ [moduleName]: nativeModule }).getEntitlement();

    expect(entitlement.isPro).toBe(false);
  });

  it.each(['getEntitlement', 'restore'])('rejects %s offline without Pro', async (methodName) => {
    const billing = createBilling({ [moduleName]: nativeModule }, { isOnline: false });

    await expect(billing[methodName]()).rejects.toThrow('unreachable offline');
  });

  it('reports transaction updates until the listener is removed', () => {
    const listeners = new Map();
    function addListener(eventName, listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    }
    const billing = createBilling({ [moduleName]: { addListener } });
    const listener = jest.fn();

    const removeListener = billing.addTransactionListener(listener);
    listeners.get('onTransactionUpdate')?.();
    removeListener();
    listeners.get('onTransactionUpdate')?.();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
