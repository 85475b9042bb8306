import { createGenerationClient } from '@/api/generationClient';
import { DeckRepository } from '@/database/deckRepository';
import type { DeckDocument } from '@/deck/types';
import type { AppServices } from '@/services/appServices';
import { createDeviceServices } from '@/services/deviceServices';
import { isRunningInExpoGo } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Storage } from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { getApiUrl } from './apiUrl';
import { loadBrowserServices } from './browser/browserServices';
import { FakeBilling, type FakeBillingState } from './FakeBilling';
import { FakeReminders } from './FakeReminders';
import { createFaultInjectingFetch, type GenerationFault } from './generationFaults';

const BILLING_STATE_KEY = 'billingState';

export interface DevEnvironment {
  services: AppServices;
  billing: FakeBilling;
  faultStore: StoreApi<GenerationFault>;
  /** Deletes every row, so that the next launch is a first launch and removes the files. */
  deleteInstallData(): Promise<void>;
  insertDocuments(documents: DeckDocument[]): Promise<void>;
}

/** Returns a FakeBilling whose state survives a restart, as a store account's does. */
async function loadFakeBilling(): Promise<FakeBilling> {
  const storedState = (await Storage.getItemAsync(BILLING_STATE_KEY)) as FakeBillingState | null;
  const billing = new FakeBilling(randomUUID(), storedState ?? 'free');
  billing.stateStore.subscribe((state) => Storage.setItemAsync(BILLING_STATE_KEY, state));
  return billing;
}

export async function loadDevEnvironment(): Promise<DevEnvironment> {
  const apiUrl = getApiUrl();
  const billing = await loadFakeBilling();
  const faultStore = createStore<GenerationFault>(() => 'none');

  const services: AppServices = {
    ...createDeviceServices(apiUrl),
    billing,
    generation: createGenerationClient(apiUrl, createFaultInjectingFetch(faultStore)),
    // Expo Go on Android cannot create notification channels.
    ...(Platform.OS === 'android' && isRunningInExpoGo() && { reminders: new FakeReminders() }),
    ...(Platform.OS === 'web' && (await loadBrowserServices())),
  };

  async function deleteInstallData(): Promise<void> {
    faultStore.setState('none');
    billing.stateStore.setState('free');
    const connection = await services.openDatabase();
    await connection.execAsync(`
      DELETE FROM slides; DELETE FROM decks; DELETE FROM settings;
      DELETE FROM entitlement; DELETE FROM usageCounters;
    `);
  }

  async function insertDocuments(documents: DeckDocument[]): Promise<void> {
    const connection = await services.openDatabase();
    const repository = new DeckRepository({
      queryRows: (sql, ...parameters) => connection.getAllAsync(sql, parameters),
      // The running app shares this connection, and SQLite rejects a nested transaction.
      async runTransaction(...statements) {
        for (const { sql, parameters } of statements) await connection.runAsync(sql, parameters);
      },
    });
    for (const document of documents) await repository.saveDocument(document);
  }

  return { services, billing, faultStore, deleteInstallData, insertDocuments };
}
