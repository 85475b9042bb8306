import { useFocusEffect, useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { Keyboard, type FlatList } from 'react-native';

import type { DeckSummary } from '@/database/deckRepository';
import { useAppContainer, useDeckListStore, useToastStore } from '@/hooks/useAppContainer';
import { useStartExport } from '@/hooks/useStartExport';
import { useStartGeneration } from '@/hooks/useStartGeneration';
import type { ExportFormat } from '@/services/exportFiles';
import type { DeckListState } from '@/store/deckListStore';
import { createRetryJob } from '@/store/generationJobs';

type DeckOverlay = 'menu' | 'rename' | 'delete';

export type DeckAction = DeckOverlay | ExportFormat | 'open' | 'retry' | 'duplicate';
export type DeckActionHandler = (action: DeckAction, deck: DeckSummary) => void;

interface MyDecks extends Pick<
  DeckListState,
  'query' | 'result' | 'hasLoadFailed' | 'loadDecks' | 'loadMoreDecks'
> {
  listRef: RefObject<FlatList<DeckSummary> | null>;
  overlay: DeckOverlay | null;
  /** The subject of `overlay`. It is retained while the menu animates out. */
  selectedDeck: DeckSummary | null;
  hasRenameFailed: boolean;
  runAction: DeckActionHandler;
  changeQuery(query: string): void;
  closeOverlay(): void;
  confirmRename(deckId: string, title: string): void;
  confirmDelete(deckId: string): void;
  openHome(): void;
}

export function useMyDecks(): MyDecks {
  const navigation = useNavigation();
  const { deckRepository } = useAppContainer();
  const { watchDecks, searchDecks, renameDeck, duplicateDeck, deleteDeck, ...listState } =
    useDeckListStore((state) => state);
  const showToast = useToastStore((state) => state.showToast);
  const startGeneration = useStartGeneration();
  const startExport = useStartExport();
  const listRef = useRef<FlatList<DeckSummary>>(null);
  const [overlay, setOverlay] = useState<DeckOverlay | null>(null);
  const [selectedDeck, setSelectedDeck] = useState<DeckSummary | null>(null);
  const [hasRenameFailed, setHasRenameFailed] = useState(false);

  useFocusEffect(watchDecks);
  useScrollToTop(listRef);

  // A copy or a renamed deck is the last edited one, and so the first row.
  const scrollToTop = useCallback(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);

  const runAction = useCallback<DeckActionHandler>(
    (action, deck) => {
      Keyboard.dismiss();
      setOverlay(null);
      switch (action) {
        case 'open':
          return navigation.navigate('Editor', { deckId: deck.id });
        case 'retry':
          return startGeneration(createRetryJob(deck, deckRepository));
        case 'pdf':
        case 'pptx':
          return startExport(deck.id, action);
        case 'duplicate':
          return duplicateDeck(deck.id).then(scrollToTop, () =>
            showToast("Couldn't duplicate the deck. Free up some storage and try again.", 'danger')
          );
        default:
          setSelectedDeck(deck);
          setHasRenameFailed(false);
          setOverlay(action);
      }
    },
    [
      deckRepository,
      duplicateDeck,
      navigation,
      scrollToTop,
      showToast,
      startExport,
      startGeneration,
    ]
  );

  return {
    ...listState,
    listRef,
    overlay,
    selectedDeck,
    hasRenameFailed,
    runAction,
    closeOverlay: () => setOverlay(null),
    openHome: () => navigation.navigate('Tabs', { screen: 'Home' }),

    changeQuery(query) {
      scrollToTop();
      void searchDecks(query);
    },

    // The dialog stays open until the write commits, so that a failure retains the typed title.
    async confirmRename(deckId, title) {
      try {
        await renameDeck(deckId, title);
        setOverlay(null);
        scrollToTop();
      } catch {
        setHasRenameFailed(true);
      }
    },

    confirmDelete(deckId) {
      setOverlay(null);
      deleteDeck(deckId).catch(() => showToast("Couldn't delete the deck. Try again.", 'danger'));
    },
  };
}
