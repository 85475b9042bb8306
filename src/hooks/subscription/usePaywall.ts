import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAppContainer, useEntitlementStore } from '@/hooks/useAppContainer';
import { playSuccessHaptic } from '@/services/haptics';
import type { BillingOutcome, BillingRequest } from '@/store/entitlementStore';

import { useProduct, type ProductState } from './useProduct';

/** Also lets the store's sheet close, because iOS cannot present the share sheet until it has. */
const SUCCESS_DURATION_MS = 1200;

interface Paywall {
  product: ProductState;
  isPro: boolean;
  activeRequest: BillingRequest | null;
  outcome: BillingOutcome | null;
  reloadProduct(): void;
  purchasePro(): void;
  restorePurchases(): void;
}

/** Once `isPro` is true, whatever the cause, closes the Paywall and runs the pending action. */
function usePendingAction(isPro: boolean): void {
  const navigation = useNavigation();
  const { paywallStore } = useAppContainer();

  // Losing focus, to Close or to Terms, clears the timeout.
  useFocusEffect(
    useCallback(() => {
      if (!isPro) return;
      playSuccessHaptic();
      const timeoutId = setTimeout(() => {
        // The action may navigate, so the Paywall leaves the stack first.
        navigation.goBack();
        paywallStore.getState().pendingAction?.();
      }, SUCCESS_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }, [isPro, navigation, paywallStore])
  );
}

export function usePaywall(): Paywall {
  const { isPro, activeRequest, purchasePro, restorePurchases } = useEntitlementStore(
    (state) => state
  );
  const { product, reloadProduct } = useProduct();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  // The same message already replaces the price.
  const isOutcomeRedundant = outcome === 'unavailable' && product === 'unavailable';

  usePendingAction(isPro);

  return {
    product,
    isPro,
    activeRequest,
    outcome: activeRequest || isOutcomeRedundant ? null : outcome,
    reloadProduct() {
      setOutcome(null);
      reloadProduct();
    },
    purchasePro: () => void purchasePro().then(setOutcome),
    restorePurchases: () => void restorePurchases().then(setOutcome),
  };
}
