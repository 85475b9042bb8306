import { requireOptionalNativeModule } from 'expo';

import type { BillingService } from './billingService';

async function rejectAsUnavailable(): Promise<never> {
  throw new Error('Native module StoreBilling is not part of this build');
}

const unavailableBilling: BillingService = {
  getProduct: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  addTransactionListener: () => () => undefined,
};

export function createStoreBilling(): BillingService {
  return requireOptionalNativeModule<BillingService>('StoreBilling') ?? unavailableBilling;
}
