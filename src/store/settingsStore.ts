import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { Settings, SettingsRepository } from '@/database/settingsRepository';
import { matchDeviceLanguage } from '@/deck/languageMatching';
import type { AppServices } from '@/services/appServices';

export interface SettingsState {
  settings: Settings;
  /** Applies `changes` at once. If the write fails, reverts those changes alone and rejects. */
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

  const pendingChanges = new Set<Partial<Settings>>();
  const mutex = new Mutex();

  function mergePendingChanges(): Settings {
    return Object.assign({}, storedSettings, ...pendingChanges);
  }

  async function saveChanges(changes: Partial<Settings>): Promise<void> {
    const settings = { ...storedSettings, ...changes };
    await repository.saveSettings(settings);
    storedSettings = settings;
  }

  return createStore<SettingsState>((set) => ({
    settings: storedSettings,

    async updateSettings(changes) {
      pendingChanges.add(changes);
      set({ settings: mergePendingChanges() });
      try {
        await mutex.runExclusive(() => saveChanges(changes));
      } finally {
        pendingChanges.delete(changes);
        set({ settings: mergePendingChanges() });
      }
    },
  }));
}
