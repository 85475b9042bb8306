import Trash from 'lucide-react-native/icons/trash';
import { memo, useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { SpringPressable } from '@/components/ui/SpringPressable';
import type { DeckSummary } from '@/database/deckRepository';
import { DECK_ROW_GAP, useDeckRowMetrics } from '@/hooks/decks/useDeckRowMetrics';
import type { DeckAction, DeckActionHandler } from '@/hooks/decks/useMyDecks';
import { colors, MAX_COMPACT_FONT_SCALE, radii, tones } from '@/theme';

import { DeckCard } from './DeckCard';

interface Props {
  deck: DeckSummary;
  lastEditedLabel: string;
  isOnScreen: boolean;
  onAction: DeckActionHandler;
  onSwipeStart: (row: SwipeableMethods | null) => void;
}

/** A deck's card, which a swipe to the left moves aside to reveal Delete. */
export const DeckRow = memo(function DeckRow({
  deck,
  lastEditedLabel,
  isOnScreen,
  onAction,
  onSwipeStart,
}: Props): ReactElement {
  const { rowHeight } = useDeckRowMetrics();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const handleSwipeStart = useCallback(() => {
    setIsSwiped(true);
    onSwipeStart(swipeableRef.current);
  }, [onSwipeStart]);
  const handleClose = useCallback(() => setIsSwiped(false), []);

  function handleCardAction(action: DeckAction): void {
    if (!isSwiped) onAction(action, deck);
  }

  function renderDeleteButton(): ReactElement {
    return (
      <View style={styles.actions}>
        {isSwiped && (
          <SpringPressable
            aria-label={`Delete ${deck.title}`}
            onPress={() => onAction('delete', deck)}
            style={styles.deleteButton}>
            <Trash size={21} color={colors.danger} />
            <AppText
              variant="caption"
              color="danger"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              Delete
            </AppText>
          </SpringPressable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={handleSwipeStart}
      // A flick can open the row without a drag update.
      onSwipeableWillOpen={handleSwipeStart}
      onSwipeableClose={handleClose}
      containerStyle={styles.row}
      childrenContainerStyle={{ height: rowHeight - DECK_ROW_GAP }}>
      <DeckCard
        deck={deck}
        lastEditedLabel={lastEditedLabel}
        isOnScreen={isOnScreen}
        onAction={handleCardAction}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  // The card slides over the screen margin.
  row: { marginBottom: DECK_ROW_GAP, overflow: 'visible' },
  actions: { width: 84, paddingLeft: 8 },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: tones.danger.border,
    backgroundColor: tones.danger.fill,
  },
});
