import { useEffect, useState } from 'react';

import type { Slide } from '@/deck/types';
import { useAppContainer } from '@/hooks/useAppContainer';
import { runInBackground } from '@/store/backgroundTask';

/** Loads the deck's first slide once, when `isEnabled` becomes true. */
export function useFirstSlide(deckId: string, isEnabled: boolean): Slide | null {
  const { deckRepository } = useAppContainer();
  const [slide, setSlide] = useState<Slide | null>(null);
  const shouldLoad = isEnabled && slide === null;

  useEffect(() => {
    if (!shouldLoad) return;
    runInBackground('load first slide', deckRepository.loadFirstSlide(deckId).then(setSlide));
  }, [deckRepository, deckId, shouldLoad]);

  return slide;
}
