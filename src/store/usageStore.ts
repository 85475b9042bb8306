import { createStore, type StoreApi } from 'zustand';

import type { UsageCounter, UsageRepository } from '@/database/usageRepository';
import { formatLocalDate } from '@/deck/quota';

export interface UsageState {
  counter: UsageCounter;
  /** Loads the counter of the current local day. */
  refreshCounter(): Promise<void>;
  recordGeneration(date: string): Promise<void>;
  /** Raises the count of `date` to `dailyLimit`, after the server has reported that limit. */
  recordLimitReached(date: string, dailyLimit: number): Promise<void>;
}

export type UsageStore = StoreApi<UsageState>;

export async function loadUsageStore(repository: UsageRepository): Promise<UsageStore> {
  const loadCurrentCounter = (): Promise<UsageCounter> =>
    repository.loadCounter(formatLocalDate(new Date()));
  const counter = await loadCurrentCounter();

  return createStore<UsageState>((set, get) => {
    async function updateCount(date: string, getCount: (count: number) => number): Promise<void> {
      const { generationsUsed } = await repository.loadCounter(date);
      await repository.saveCounter({ date, generationsUsed: getCount(generationsUsed) });
      await get().refreshCounter();
    }

    return {
      counter,
      refreshCounter: async () => set({ counter: await loadCurrentCounter() }),
      recordGeneration: (date) => updateCount(date, (count) => count + 1),
      recordLimitReached: (date, dailyLimit) =>
        updateCount(date, (count) => Math.max(count, dailyLimit)),
    };
  });
}
