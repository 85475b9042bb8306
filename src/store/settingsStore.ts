import { createStore, type StoreApi } from 'zustand';

import type { Settings, SettingsRepository } from '@/database/settingsRepository';
import { matchDeviceLanguage } from '@/deck/languageMatching';
import type { AppServices } from '@/services/appServices';

export interface SettingsState {
  settings: Settings;
  /** Applies `changes` at once. If the write fails, restores the stored settings and rejects. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

async function insertInitialSettings(
  repository: SettingsRepository,
  services: AppServices
): Promise<Settings> {
  const settings: Settings = {
    installId: services.createId(),
    reminderEnabled: true,
    lastOpenedAt: new Date().toISOString(),
    defaultStyle: 'minimal',
    defaultLanguage: matchDeviceLanguage(services.getDeviceLocales()),
    scheduledReminderId: null,
  };
  await repository.saveSettings(settings);
  return settings;
}

export async function loadSettingsStore(
  repository: SettingsRepository,
  services: AppServices
): Promise<SettingsStore> {
  let storedSettings =
    (await repository.loadSettings()) ?? (await insertInitialSettings(repository, services));

  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings,

    async updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      try {
        await repository.saveSettings(settings);
        storedSettings = settings;
      } catch (error) {
        // A later update that is still pending writes these changes too.
        if (get().settings === settings) set({ settings: storedSettings });
        throw error;
      }
    },
  }));
}
