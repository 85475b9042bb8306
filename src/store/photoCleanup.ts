import type { DeckRepository } from '@/database/deckRepository';
import type { FileStorage } from '@/services/fileStorage';

/**
 * Deletes the photo files that no stored slide refers to. Undo steps are not stored, so this must
 * not run while an editor is open.
 */
export async function deleteUnreferencedPhotos(
  deckRepository: DeckRepository,
  photoFiles: FileStorage
): Promise<void> {
  const fileNames = await photoFiles.listFileNames();
  const referencedNames = new Set(await deckRepository.listPhotoUris());
  for (const fileName of fileNames) {
    if (!referencedNames.has(fileName)) await photoFiles.deleteFile(fileName);
  }
}
