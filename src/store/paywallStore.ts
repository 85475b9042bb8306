import { createStore, type StoreApi } from 'zustand';

export interface PaywallState {
  /** The action that opened the Paywall. It runs once the presenter has Pro. */
  pendingAction: (() => void) | null;
  setPendingAction(action: (() => void) | null): void;
}

export type PaywallStore = StoreApi<PaywallState>;

export function createPaywallStore(): PaywallStore {
  return createStore<PaywallState>((set) => ({
    pendingAction: null,
    setPendingAction: (pendingAction) => set({ pendingAction }),
  }));
}
