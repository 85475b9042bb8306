import { useEffect, useState } from 'react';

import type { RootStackParamList } from '@/navigation/routes';
import { loadEditorStores, type EditorStores } from '@/store/editor/editorStores';

import { useAppContainer } from '../useAppContainer';

interface EditorLoader {
  /** Null while the deck is loading, and after a failure. */
  stores: EditorStores | null;
  hasFailed: boolean;
  retryLoad(): void;
}

/** Loads the deck of the route's `params`, and selects the slide that they name. */
export function useEditorLoader(params: RootStackParamList['Editor']): EditorLoader {
  const { deckId } = params;
  const container = useAppContainer();
  const [result, setResult] = useState<{ deckId: string; stores: EditorStores | null }>();
  const isLoading = result?.deckId !== deckId;
  const stores = isLoading ? null : result.stores;

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    void loadEditorStores(deckId, container)
      .catch(() => null)
      .then((loadedStores) => {
        if (isCurrent) setResult({ deckId, stores: loadedStores });
      });
    return () => {
      isCurrent = false;
    };
  }, [isLoading, deckId, container]);

  // Each navigation creates a new `params` object, also when `slideIndex` has the same value.
  useEffect(() => {
    if (params.slideIndex === undefined) return;
    stores?.documentStore.getState().selectSlide(params.slideIndex);
  }, [stores, params]);

  return { stores, hasFailed: !isLoading && !stores, retryLoad: () => setResult(undefined) };
}
