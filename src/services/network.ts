import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface NetworkService {
  checkOnline(): Promise<boolean>;
  /** Returns a function that removes the listener. */
  addOnlineListener(listener: (isOnline: boolean) => void): () => void;
}

/** An undefined field means "not determined", so only `false` counts as offline. */
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false && state.isInternetReachable !== false;
}

export const deviceNetwork: NetworkService = {
  checkOnline: async () => isOnline(await getNetworkStateAsync()),

  addOnlineListener(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
