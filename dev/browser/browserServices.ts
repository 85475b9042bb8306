import type { AppServices } from '@/services/appServices';
import { deviceLinks } from '@/services/links';
import { devicePhotos } from '@/services/photos';
import { fontAssets } from '@/theme/fonts';
import { Asset } from 'expo-asset';

import { FakeReminders } from '../FakeReminders';
import { encodeBase64, fetchBlob } from './blobs';
import { createBrowserBackButton } from './browserBackButton';
import { browserExportFiles } from './browserExportFiles';
import { loadBrowserFileStorage } from './browserFileStorage';

/** Returns stand-ins for the services that a browser lacks. */
export async function loadBrowserServices(): Promise<Partial<AppServices>> {
  return {
    readFontFile: async (fontName) =>
      encodeBase64(await fetchBlob(Asset.fromModule(fontAssets[fontName]).uri)),
    reminders: new FakeReminders(),
    links: {
      ...deviceLinks,
      openAppSettings: async () => window.alert('On a phone, this opens the system settings.'),
    },
    backButton: createBrowserBackButton(),
    display: { lockOrientation: async () => undefined, setKeepAwake: async () => undefined },
    photos: { ...devicePhotos, deleteTemporaryFiles: async () => undefined },
    photoFiles: await loadBrowserFileStorage('photos'),
    thumbnailFiles: await loadBrowserFileStorage('thumbnails'),
    exportFiles: browserExportFiles,
  };
}
