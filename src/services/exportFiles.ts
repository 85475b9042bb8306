import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { PlatformOSType } from 'react-native';

import { SLIDE_HEIGHT, SLIDE_WIDTH } from '@/scene/types';

import { deleteCacheDirectories } from './fileStorage';

export type ExportFormat = 'pptx' | 'pdf';

export interface ExportFile {
  uri: string;
  fileName: string;
  format: ExportFormat;
}

export interface ExportFileService {
  writePptx(fileName: string, bytes: Uint8Array): Promise<ExportFile>;
  writePdf(fileName: string, html: string): Promise<ExportFile>;
  /** Resolves when the share sheet closes, whether or not the presenter chose a target. */
  shareFile(file: ExportFile): Promise<void>;
  /**
   * Copies `file` to a directory that the presenter picks, and returns false if they cancel.
   * Undefined where the share sheet already offers "Save to Files".
   */
  saveToDevice?: (file: ExportFile) => Promise<boolean>;
  deleteAllFiles(): Promise<void>;
}

const EXPORT_DIRECTORY_NAME = 'exports';

const FILE_TYPES: Record<ExportFormat, { mimeType: string; UTI: string }> = {
  pptx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
    UTI: 'org.openxmlformats.presentationml.presentation',
  },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';
}

async function saveToPickedDirectory(file: ExportFile): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    const bytes = await new File(file.uri).bytes();
    directory.createFile(file.fileName, FILE_TYPES[file.format].mimeType).write(bytes);
    return true;
  } catch (error) {
    if (isPickerCancellation(error)) return false;
    throw error;
  }
}

export function createExportFileService(platform: PlatformOSType): ExportFileService {
  let exportCount = 0;

  /** Uses a new directory, because another app may still be reading a file of the same name. */
  function createExportFile(fileName: string): File {
    exportCount += 1;
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, String(exportCount));
    directory.create({ idempotent: true, intermediates: true });
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    return file;
  }

  return {
    async writePptx(fileName, bytes) {
      const destination = createExportFile(fileName);
      destination.write(bytes);
      return { uri: destination.uri, fileName, format: 'pptx' };
    },

    async writePdf(fileName, html) {
      const { base64 } = await printToFileAsync({
        html,
        width: SLIDE_WIDTH,
        height: SLIDE_HEIGHT,
        margins: { top: 0, right: 0, bottom: 0, left: 0 },
        // Android otherwise applies the system font scale.
        textZoom: 100,
        // Expo Go on Android denies access to the printed file.
        base64: true,
      });
      if (!base64) throw new Error(`printToFileAsync returned no base64 data for ${fileName}`);

      const destination = createExportFile(fileName);
      destination.write(base64, { encoding: 'base64' });
      return { uri: destination.uri, fileName, format: 'pdf' };
    },

    shareFile: (file) => shareAsync(file.uri, FILE_TYPES[file.format]),

    saveToDevice: platform === 'android' ? saveToPickedDirectory : undefined,

    // expo-print leaves its own copy of each PDF in "Print".
    deleteAllFiles: () => deleteCacheDirectories([EXPORT_DIRECTORY_NAME, 'Print']),
  };
}
