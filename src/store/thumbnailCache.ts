import { Mutex } from 'async-mutex';
import Constants from 'expo-constants';

import type { DeckRepository, DeckRevision } from '@/database/deckRepository';
import type { FileStorage } from '@/services/fileStorage';

import { deleteUnreferencedFiles } from './fileCleanup';

/** Returns the URI of a temporary image file, or null if there is nothing to store. */
type CaptureImage = () => Promise<string | null>;

/** Images of first slides, which let My Decks draw a row without loading or laying out a slide. */
export interface ThumbnailCache {
  /** The file may not exist: it is captured on demand, and the system can purge the cache. */
  resolveUri(revision: DeckRevision): string;
  saveThumbnail(revision: DeckRevision, captureImage: CaptureImage): Promise<void>;
  /** Deletes the files of deleted decks, earlier revisions and earlier app versions. */
  deleteStaleThumbnails(): Promise<void>;
}

/** An edit or an app update changes the name, so an outdated file is never requested. */
function buildFileName({ id, updatedAt }: DeckRevision): string {
  return `${id}_${Date.parse(updatedAt)}_${Constants.expoConfig?.version}.jpg`;
}

export function createThumbnailCache(
  deckRepository: DeckRepository,
  thumbnailFiles: FileStorage
): ThumbnailCache {
  // A capture blocks the UI thread, so concurrent captures would drop frames.
  const captureMutex = new Mutex();

  function deleteStaleThumbnails(): Promise<void> {
    return deleteUnreferencedFiles(thumbnailFiles, async () =>
      (await deckRepository.listRevisions()).map(buildFileName)
    );
  }

  return {
    deleteStaleThumbnails,

    resolveUri: (revision) => thumbnailFiles.resolveUri(buildFileName(revision)),

    async saveThumbnail(revision, captureImage) {
      try {
        await captureMutex.runExclusive(async () => {
          const imageUri = await captureImage();
          if (imageUri) await thumbnailFiles.importFile(imageUri, buildFileName(revision));
        });
      } finally {
        // Runs once for a series of captures. It also covers a deck deleted during its capture.
        if (!captureMutex.isLocked()) await deleteStaleThumbnails();
      }
    },
  };
}
