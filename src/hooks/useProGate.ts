import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { PaywallTrigger } from '@/navigation/routes';

import { useAppContainer } from './useAppContainer';

type RequirePro = (trigger: PaywallTrigger, action?: () => void) => void;

/** Returns a function that runs `action` now with Pro, or after subscribing on the Paywall. */
export function useProGate(): RequirePro {
  const navigation = useNavigation();
  const { entitlementStore, paywallStore } = useAppContainer();

  return useCallback(
    (trigger, action) => {
      if (entitlementStore.getState().isPro) {
        action?.();
      } else {
        paywallStore.getState().setPendingAction(action ?? null);
        navigation.navigate('Paywall', { trigger });
      }
    },
    [entitlementStore, paywallStore, navigation]
  );
}
