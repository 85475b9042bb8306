import { randomUUID } from 'node:crypto';

import { initializeDatabase } from '@/database/database';
import { DeckRepository } from '@/database/deckRepository';
import { UsageRepository } from '@/database/usageRepository';
import { SLIDE_COUNTS } from '@/deck/limits';
import { formatLocalDate } from '@/deck/quota';
import { deviceBackButton } from '@/services/backButton';

import { buildGeneratedSlides } from './builders';
import { createMemoryFileStorage } from './memoryFileStorage';
import { createPhotoServiceMock } from './photoServiceMock';
import { openSqlJsConnection } from './sqlJsConnection';
import { FakeBilling } from '../../dev/FakeBilling';
import { FakeReminders } from '../../dev/FakeReminders';

function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;

  return {
    checkOnline: async () => isOnline,
    addOnlineListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** Returns `AppServices` on real SQLite. The database outlives a restart of the app. */
export async function createTestServices({
  billingState = 'free',
  documents = [],
  generationsUsed = 0,
  reminderPermission = 'undetermined',
} = {}) {
  const connection = await openSqlJsConnection();
  const database = await initializeDatabase(connection);
  for (const document of documents) await new DeckRepository(database).saveDocument(document);
  const date = formatLocalDate(new Date());
  await new UsageRepository(database).saveCounter({ date, generationsUsed });
  const reminders = new FakeReminders();
  reminders.stateStore.setState({ permission: reminderPermission });

  return {
    openDatabase: jest.fn(async () => connection),
    createId: randomUUID,
    getDeviceLocales: jest.fn(() => [{ languageCode: 'en' }]),
    readFontFile: jest.fn(async (fontName) => btoa(fontName)),
    generation: {
      generateSlides: jest.fn(async ({ body }) => buildGeneratedSlides(SLIDE_COUNTS[body.length])),
    },
    network: createFakeNetwork(),
    billing: new FakeBilling('test-subscription', billingState),
    reminders,
    links: { openUrl: jest.fn(async () => {}), openAppSettings: jest.fn(async () => {}) },
    backButton: deviceBackButton,
    display: { lockOrientation: jest.fn(async () => {}), setKeepAwake: jest.fn(async () => {}) },
    photos: createPhotoServiceMock(),
    photoFiles: createMemoryFileStorage(),
    thumbnailFiles: createMemoryFileStorage(),
    exportFiles: {
      writePptx: jest.fn(async (fileName) => ({ uri: 'file:///export', fileName, format: 'pptx' })),
      writePdf: jest.fn(async (fileName) => ({ uri: 'file:///export', fileName, format: 'pdf' })),
      shareFile: jest.fn(async () => {}),
      deleteAllFiles: jest.fn(async () => {}),
    },
  };
}

export async function openDeckRepository(services) {
  return new DeckRepository(await initializeDatabase(await services.openDatabase()));
}
