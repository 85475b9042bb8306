import { createStore, type StoreApi } from 'zustand';

import type { NetworkService } from '@/services/network';

export interface ConnectivityState {
  isOnline: boolean;
  setOnline(isOnline: boolean): void;
  refreshOnline(): Promise<void>;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

export function createConnectivityStore(network: NetworkService): ConnectivityStore {
  // A slow check must not overwrite an event that arrived while it was pending.
  let eventCount = 0;

  return createStore<ConnectivityState>((set) => ({
    isOnline: true,

    setOnline(isOnline) {
      eventCount += 1;
      set({ isOnline });
    },

    async refreshOnline() {
      const initialEventCount = eventCount;
      const isOnline = await network.checkOnline();
      if (initialEventCount === eventCount) set({ isOnline });
    },
  }));
}
