import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';

import { createGenerationClient } from '@/api/generationClient';

import type { AppServices } from './appServices';
import { deviceBackButton } from './backButton';
import { createStoreBilling } from './billing/storeBilling';
import { deviceDisplay } from './display';
import { createExportFileService } from './exportFiles';
import { createFileStorage } from './fileStorage';
import { readBundledFontFile } from './fontFiles';
import { deviceLinks } from './links';
import { deviceNetwork } from './network';
import { devicePhotos } from './photos';
import { deviceReminders } from './reminders';

const DATABASE_NAME = 'deckbeam.db';

export function createDeviceServices(apiUrl: string): AppServices {
  let connection: SQLiteDatabase | undefined;

  return {
    // On Android, garbage collection of any one handle closes the shared native connection.
    openDatabase: async () => (connection ??= await openDatabaseAsync(DATABASE_NAME)),
    createId: randomUUID,
    getDeviceLocales: getLocales,
    readFontFile: readBundledFontFile,
    generation: createGenerationClient(apiUrl, fetch),
    network: deviceNetwork,
    billing: createStoreBilling(),
    reminders: deviceReminders,
    links: deviceLinks,
    backButton: deviceBackButton,
    display: deviceDisplay,
    photos: devicePhotos,
    photoFiles: createFileStorage('document', 'photos'),
    thumbnailFiles: createFileStorage('cache', 'thumbnails'),
    exportFiles: createExportFileService(Platform.OS),
  };
}
