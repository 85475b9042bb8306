import { createStore, type StoreApi } from 'zustand';

import type { NetworkService } from '@/services/network';

export interface ConnectivityState {
  isOnline: boolean;
  setOnline(isOnline: boolean): void;
  refreshOnline(): Promise<void>;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

export function createConnectivityStore(network: NetworkService): ConnectivityStore {
  return createStore<ConnectivityState>((set) => ({
    isOnline: true,
    setOnline: (isOnline) => set({ isOnline }),
    refreshOnline: async () => set({ isOnline: await network.checkOnline() }),
  }));
}
