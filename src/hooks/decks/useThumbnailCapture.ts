import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import type { DeckRevision } from '@/database/deckRepository';
import { useDeckListStore } from '@/hooks/useAppContainer';
import type { Size } from '@/scene/types';
import { runInBackground } from '@/store/backgroundTask';

import { captureThumbnail } from './captureThumbnail';

/** Outlasts a screen transition, and skips the rows that only scroll past. */
const CAPTURE_DELAY_MS = 1000;

/** Caches an image of the view with the returned ref, while `isEnabled` and the screen has focus. */
export function useThumbnailCapture(
  revision: DeckRevision,
  { width, height }: Size,
  isEnabled: boolean
): RefObject<View | null> {
  const thumbnailCache = useDeckListStore((state) => state.thumbnailCache);
  const viewRef = useRef<View>(null);
  const isCapturedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || isCapturedRef.current) return;
      let isCancelled = false;

      async function captureImage(): Promise<string | null> {
        if (isCancelled || !viewRef.current) return null;
        // A view that leaves the screen during its capture is drawn in part or not at all.
        try {
          const imageUri = await captureThumbnail(viewRef.current, { width, height });
          if (isCancelled) return null;
          isCapturedRef.current = imageUri !== null;
          return imageUri;
        } catch (error) {
          if (isCancelled) return null;
          throw error;
        }
      }

      const timeoutId = setTimeout(() => {
        runInBackground('save thumbnail', thumbnailCache.saveThumbnail(revision, captureImage));
      }, CAPTURE_DELAY_MS);

      return () => {
        isCancelled = true;
        clearTimeout(timeoutId);
      };
    }, [isEnabled, revision, thumbnailCache, width, height])
  );

  return viewRef;
}
