import { useCallback, useEffect, useState } from 'react';

import { resetStopwatch, startStopwatch, toggleStopwatch, type Stopwatch } from '@/deck/stopwatch';
import type { DeckDocument } from '@/deck/types';
import { useAppContainer } from '@/hooks/useAppContainer';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import type { RootScreenProps } from '@/navigation/routes';

import { usePresenterDisplay } from './usePresenterDisplay';

interface Presenter {
  /** Null until the deck has loaded. */
  deckDocument: DeckDocument | null;
  hasLoadFailed: boolean;
  slideIndex: number;
  isFullScreen: boolean;
  stopwatch: Stopwatch;
  loadDeck(): void;
  /** Moves by `offset` slides, and stops at either end of the deck. */
  stepSlide(offset: number): void;
  enterFullScreen(): void;
  exitFullScreen(): void;
  toggleTimer(): void;
  resetTimer(): void;
  closePresenter(): void;
}

export function usePresenter({ navigation, route }: RootScreenProps<'Presenter'>): Presenter {
  const { deckId } = route.params;
  const { deckRepository } = useAppContainer();
  const [deckDocument, setDeckDocument] = useState<DeckDocument | null>(null);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [requestedIndex, setRequestedIndex] = useState(route.params.slideIndex);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [stopwatch, setStopwatch] = useState(() => startStopwatch(Date.now()));

  const lastIndex = deckDocument ? deckDocument.slides.length - 1 : Infinity;
  const clampIndex = (index: number): number => Math.max(0, Math.min(index, lastIndex));
  const slideIndex = clampIndex(requestedIndex);

  const loadDeck = useCallback(() => {
    deckRepository.loadDocument(deckId).then(setDeckDocument, () => setHasLoadFailed(true));
  }, [deckRepository, deckId]);
  const exitFullScreen = (): void => setIsFullScreen(false);
  const closePresenter = (): void => navigation.popTo('Editor', { deckId, slideIndex });

  useEffect(loadDeck, [loadDeck]);
  usePresenterDisplay(isFullScreen);
  useHardwareBack(true, isFullScreen ? exitFullScreen : closePresenter);

  return {
    deckDocument,
    hasLoadFailed: hasLoadFailed && !deckDocument,
    slideIndex,
    isFullScreen,
    stopwatch,
    loadDeck,
    stepSlide: (offset) => setRequestedIndex((index) => clampIndex(clampIndex(index) + offset)),
    enterFullScreen: () => setIsFullScreen(true),
    exitFullScreen,
    toggleTimer: () => setStopwatch(toggleStopwatch(stopwatch, Date.now())),
    resetTimer: () => setStopwatch(resetStopwatch(stopwatch, Date.now())),
    closePresenter,
  };
}
