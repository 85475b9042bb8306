import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { AppContainer } from '@/store/appContainer';

export const AppContainerContext = createContext<AppContainer | null>(null);

export function useAppContainer(): AppContainer {
  const container = use(AppContainerContext);
  if (!container) throw new Error('useAppContainer was called outside AppContainerContext');
  return container;
}

type StoreHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

function createStoreHook<State>(
  selectStore: (container: AppContainer) => StoreApi<State>
): StoreHook<State> {
  return function useSelection(selector) {
    return useStore(selectStore(useAppContainer()), selector);
  };
}

export const useConnectivityStore = createStoreHook((container) => container.connectivityStore);
export const useDeckListStore = createStoreHook((container) => container.deckListStore);
export const useEntitlementStore = createStoreHook((container) => container.entitlementStore);
export const useGenerationStore = createStoreHook((container) => container.generationStore);
export const useReminderStore = createStoreHook((container) => container.reminderStore);
export const useSettingsStore = createStoreHook((container) => container.settingsStore);
export const useSheetStore = createStoreHook((container) => container.sheetStore);
export const useToastStore = createStoreHook((container) => container.toastStore);
export const useUsageStore = createStoreHook((container) => container.usageStore);
