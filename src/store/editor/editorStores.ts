import type { AppContainer } from '../appContainer';
import { createDocumentStore, type DocumentStore } from './documentStore';
import { createPanelStore, type PanelStore } from './panelStore';
import { createPhotoStore, type PhotoStore } from './photoStore';
import { createSaveStore, type SaveStore } from './saveStore';
import { createTextStore, type TextStore } from './textStore';

/** The stores of one open deck. They last until the editor closes. */
export interface EditorStores {
  documentStore: DocumentStore;
  panelStore: PanelStore;
  photoStore: PhotoStore;
  saveStore: SaveStore;
  textStore: TextStore;
}

export async function loadEditorStores(
  deckId: string,
  container: AppContainer
): Promise<EditorStores> {
  const { deckRepository, photoPickRecovery, services, toastStore } = container;
  const document = await deckRepository.loadDocument(deckId);
  if (document.slides.length === 0) throw new Error(`The deck with deckId ${deckId} has no slides`);

  const documentStore = createDocumentStore(document, services.createId);
  const photoStore = createPhotoStore(documentStore, container);
  const recoveredPick = photoPickRecovery.takePick();
  if (recoveredPick) void photoStore.getState().startCrop(recoveredPick.slideId, recoveredPick.uri);

  return {
    documentStore,
    panelStore: createPanelStore(),
    photoStore,
    saveStore: createSaveStore(documentStore, deckRepository),
    textStore: createTextStore(documentStore, toastStore.getState().showToast),
  };
}
