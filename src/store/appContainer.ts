import { initializeDatabase } from '@/database/database';
import { DeckRepository } from '@/database/deckRepository';
import { EntitlementRepository } from '@/database/entitlementRepository';
import { PhotoPickRepository } from '@/database/photoPickRepository';
import { SettingsRepository } from '@/database/settingsRepository';
import { UsageRepository } from '@/database/usageRepository';
import type { AppServices } from '@/services/appServices';

import { runInBackground } from './backgroundTask';
import { createConnectivityStore, type ConnectivityStore } from './connectivityStore';
import { createDeckListStore, type DeckListStore } from './deckListStore';
import { PhotoPickRecovery } from './editor/photoPickRecovery';
import { loadEntitlementStore, type EntitlementStore } from './entitlementStore';
import { deleteUnreferencedPhotos } from './fileCleanup';
import { createGenerationStore, type GenerationStore } from './generationStore';
import { createPaywallStore, type PaywallStore } from './paywallStore';
import { createReminderStore, type ReminderStore } from './reminderStore';
import { loadSettingsStore, type SettingsStore } from './settingsStore';
import { createSheetStore, type SheetStore } from './sheetStore';
import { createToastStore, type ToastStore } from './toastStore';
import { loadUsageStore, type UsageStore } from './usageStore';

/** The services and stores of one launch of the app. */
export interface AppContainer {
  services: AppServices;
  deckRepository: DeckRepository;
  photoPickRecovery: PhotoPickRecovery;
  connectivityStore: ConnectivityStore;
  deckListStore: DeckListStore;
  entitlementStore: EntitlementStore;
  generationStore: GenerationStore;
  paywallStore: PaywallStore;
  reminderStore: ReminderStore;
  settingsStore: SettingsStore;
  sheetStore: SheetStore;
  toastStore: ToastStore;
  usageStore: UsageStore;
}

/** Opens the database, repairs what the previous launch left unfinished, and loads the stores. */
export async function loadAppContainer(services: AppServices): Promise<AppContainer> {
  const database = await initializeDatabase(await services.openDatabase());
  const deckRepository = new DeckRepository(database);

  runInBackground('mark interrupted decks failed', deckRepository.markGeneratingDecksFailed());
  runInBackground('delete old exports', services.exportFiles.deleteAllFiles());
  runInBackground(
    'delete unreferenced photos',
    deleteUnreferencedPhotos(deckRepository, services.photoFiles)
  );

  const dependencies = {
    services,
    deckRepository,
    connectivityStore: createConnectivityStore(services.network),
    entitlementStore: await loadEntitlementStore(
      new EntitlementRepository(database),
      services.billing
    ),
    settingsStore: await loadSettingsStore(new SettingsRepository(database), services),
    usageStore: await loadUsageStore(new UsageRepository(database)),
  };

  return {
    ...dependencies,
    photoPickRecovery: new PhotoPickRecovery(new PhotoPickRepository(database), services.photos),
    deckListStore: createDeckListStore(deckRepository, services),
    generationStore: createGenerationStore(dependencies),
    paywallStore: createPaywallStore(),
    reminderStore: createReminderStore(services.reminders, dependencies.settingsStore),
    sheetStore: createSheetStore(),
    toastStore: createToastStore(),
  };
}
