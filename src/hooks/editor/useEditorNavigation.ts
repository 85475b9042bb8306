import { useNavigation } from '@react-navigation/native';

import { createRegenerationJob } from '@/store/generationJobs';

import { useStartExport } from '../useStartExport';
import { useStartGeneration } from '../useStartGeneration';
import { useEditorStores } from './useEditorStores';

interface EditorNavigation {
  presentDeck(): Promise<void>;
  exportDeck(): Promise<void>;
  regenerateDeck(): void;
}

/** Returns the actions that open another screen on top of the editor. */
export function useEditorNavigation(): EditorNavigation {
  const navigation = useNavigation();
  const startExport = useStartExport();
  const startGeneration = useStartGeneration();
  const { documentStore, saveStore } = useEditorStores();
  const { saveChanges } = saveStore.getState();

  /** Presenter and Export read the database, so neither opens unless the save succeeds. */
  async function openAfterSave(openScreen: (deckId: string) => void): Promise<void> {
    const isSaved = await saveChanges();
    if (isSaved && navigation.isFocused()) openScreen(documentStore.getState().document.deck.id);
  }

  return {
    presentDeck: () =>
      openAfterSave((deckId) => {
        const { slideIndex } = documentStore.getState();
        navigation.navigate('Presenter', { deckId, slideIndex });
      }),

    exportDeck: () => openAfterSave((deckId) => startExport(deckId, 'pptx')),

    regenerateDeck() {
      const { document, replaceAllSlides } = documentStore.getState();
      startGeneration(
        createRegenerationJob(document.deck, async (slides) => {
          replaceAllSlides(slides);
          // If this write fails, the editor keeps the new slides and offers Retry.
          await saveChanges();
        })
      );
    },
  };
}
