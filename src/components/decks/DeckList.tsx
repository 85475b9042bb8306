import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useRef, useState, type ReactElement, type Ref } from 'react';
import { FlatList, Keyboard, StyleSheet, useWindowDimensions, type ViewToken } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { DeckSummary } from '@/database/deckRepository';
import { formatLastEdited } from '@/deck/deckLabels';
import { useCurrentMinute } from '@/hooks/decks/useCurrentMinute';
import { useDeckRowMetrics } from '@/hooks/decks/useDeckRowMetrics';
import type { DeckActionHandler } from '@/hooks/decks/useMyDecks';
import { SCREEN_MARGIN } from '@/theme';

import { DeckRow } from './DeckRow';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1 };
/** In viewport heights: the visible one, and two on each side. */
const RENDER_WINDOW_SIZE = 5;

interface Props {
  ref: Ref<FlatList<DeckSummary>>;
  decks: DeckSummary[];
  onAction: DeckActionHandler;
  onEndReached: () => void;
}

export const DeckList = memo(function DeckList({
  ref,
  decks,
  onAction,
  onEndReached,
}: Props): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const { rowHeight } = useDeckRowMetrics();
  const now = useCurrentMinute();
  const [onScreenIds, setOnScreenIds] = useState<string[]>([]);
  const swipedRowRef = useRef<SwipeableMethods>(null);

  const setSwipedRow = useCallback((row: SwipeableMethods | null) => {
    if (swipedRowRef.current !== row) swipedRowRef.current?.close();
    swipedRowRef.current = row;
  }, []);

  useFocusEffect(useCallback(() => () => setSwipedRow(null), [setSwipedRow]));

  const handleAction = useCallback<DeckActionHandler>(
    (action, deck) => {
      setSwipedRow(null);
      onAction(action, deck);
    },
    [onAction, setSwipedRow]
  );

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<DeckSummary>[] }) =>
      setOnScreenIds(viewableItems.map((token) => token.key)),
    []
  );

  function handleScrollBeginDrag(): void {
    setSwipedRow(null);
    Keyboard.dismiss();
  }

  return (
    <FlatList
      ref={ref}
      testID="deck-list"
      data={decks}
      renderItem={({ item: deck }) => (
        <DeckRow
          deck={deck}
          lastEditedLabel={formatLastEdited(deck.updatedAt, now)}
          isOnScreen={onScreenIds.includes(deck.id)}
          onAction={handleAction}
          onSwipeStart={setSwipedRow}
        />
      )}
      getItemLayout={(_decks, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      initialNumToRender={Math.floor(windowHeight / rowHeight)}
      windowSize={RENDER_WINDOW_SIZE}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      onScrollBeginDrag={handleScrollBeginDrag}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
});
