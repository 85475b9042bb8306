import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SpringPressable } from '@/components/ui/SpringPressable';
import type { DeckSummary } from '@/database/deckRepository';
import { formatCount } from '@/deck/deckLabels';
import { DECK_ROW_LINE_COUNT, useDeckRowMetrics } from '@/hooks/decks/useDeckRowMetrics';
import type { DeckAction } from '@/hooks/decks/useMyDecks';
import { playSelectionHaptic } from '@/services/haptics';

import { DeckText } from './DeckText';
import { DeckThumbnail } from './DeckThumbnail';
import { RetryTile } from './RetryTile';

interface Props {
  deck: DeckSummary;
  lastEditedLabel: string;
  isOnScreen: boolean;
  onAction: (action: DeckAction) => void;
}

export function DeckCard({ deck, lastEditedLabel, isOnScreen, onAction }: Props): ReactElement {
  const { thumbnailSize } = useDeckRowMetrics();
  // No job runs while My Decks has focus, so a deck that is still `generating` was interrupted.
  const isReady = deck.status === 'ready';
  const statusLabel = isReady ? formatCount(deck.slideCount, 'slide') : 'Failed';

  function handleLongPress(): void {
    playSelectionHaptic();
    onAction('menu');
  }

  return (
    <Card style={styles.card}>
      {!isReady && (
        <View style={styles.retry}>
          <RetryTile
            deckTitle={deck.title}
            size={thumbnailSize}
            onPress={() => onAction('retry')}
          />
        </View>
      )}
      <SpringPressable
        aria-label={`${deck.title}, ${statusLabel}, ${lastEditedLabel}`}
        onPress={() => onAction(isReady ? 'open' : 'menu')}
        onLongPress={handleLongPress}
        style={styles.summary}>
        {isReady && (
          <DeckThumbnail
            key={deck.updatedAt}
            deck={deck}
            size={thumbnailSize}
            isOnScreen={isOnScreen}
          />
        )}
        <View style={styles.labels}>
          <DeckText
            variant="strongBody"
            text={deck.title}
            language={deck.language}
            numberOfLines={DECK_ROW_LINE_COUNT}
          />
          <AppText
            variant="caption"
            color={isReady ? 'secondaryText' : 'danger'}
            numberOfLines={DECK_ROW_LINE_COUNT}>
            {`${statusLabel} · ${lastEditedLabel.replaceAll(' ', '\u00A0')}`}
          </AppText>
        </View>
      </SpringPressable>
      <IconButton
        variant="plain"
        color="secondaryText"
        icon={EllipsisVertical}
        label={`Options for ${deck.title}`}
        onPress={() => onAction('menu')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  retry: { marginLeft: 10, marginRight: 2 },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 10,
  },
  labels: { flex: 1, alignItems: 'flex-start', gap: 4 },
});
