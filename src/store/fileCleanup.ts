import type { DeckRepository } from '@/database/deckRepository';
import type { FileStorage } from '@/services/fileStorage';

export async function deleteUnreferencedFiles(
  storage: FileStorage,
  listReferencedNames: () => Promise<string[]>
): Promise<void> {
  // Listing the files first excludes one that is added, with its reference, between the two reads.
  const fileNames = await storage.listFileNames();
  const referencedNames = new Set(await listReferencedNames());
  for (const fileName of fileNames) {
    if (!referencedNames.has(fileName)) await storage.deleteFile(fileName);
  }
}

/**
 * Deletes the photo files that no stored slide refers to. Undo steps are not stored, so this must
 * not run while an editor is open.
 */
export function deleteUnreferencedPhotos(
  deckRepository: DeckRepository,
  photoFiles: FileStorage
): Promise<void> {
  return deleteUnreferencedFiles(photoFiles, () => deckRepository.listPhotoUris());
}
