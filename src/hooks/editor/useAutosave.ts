import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { runInBackground } from '@/store/backgroundTask';
import { deleteUnreferencedPhotos } from '@/store/fileCleanup';

import { useAppContainer } from '../useAppContainer';
import { useEditorStores, useSaveStore } from './useEditorStores';

const TYPING_DEBOUNCE_MS = 500;

/** Saves typing after a debounce, and at once on any other edit, backgrounding and unmount. */
export function useAutosave(): void {
  const { deckRepository, services } = useAppContainer();
  const { documentStore } = useEditorStores();
  const saveChanges = useSaveStore((state) => state.saveChanges);
  const saveAfterDebounce = useDebouncedCallback(saveChanges, TYPING_DEBOUNCE_MS);

  useEffect(
    () =>
      documentStore.subscribe((state, previousState) => {
        if (state.typingKey !== null) {
          void saveAfterDebounce();
        } else if (state.document !== previousState.document || previousState.typingKey !== null) {
          saveAfterDebounce.cancel();
          void saveChanges();
        }
      }),
    [documentStore, saveAfterDebounce, saveChanges]
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveChanges);
    return () => subscription.remove();
  }, [saveChanges]);

  // The undo history ends with the editor, and with it the references to replaced photos.
  useEffect(
    () => () => {
      saveAfterDebounce.cancel();
      runInBackground(
        'delete unreferenced photos',
        saveChanges().then(() => deleteUnreferencedPhotos(deckRepository, services.photoFiles))
      );
    },
    [deckRepository, services, saveAfterDebounce, saveChanges]
  );
}
