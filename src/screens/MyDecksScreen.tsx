import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { DeckList } from '@/components/decks/DeckList';
import { DeckListSkeleton } from '@/components/decks/DeckListSkeleton';
import { DeckMenu } from '@/components/decks/DeckMenu';
import { DeleteDeckDialog } from '@/components/decks/DeleteDeckDialog';
import { EmptyDeckList } from '@/components/decks/EmptyDeckList';
import { RenameDeckDialog } from '@/components/decks/RenameDeckDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { TextButton } from '@/components/ui/TextButton';
import { TitleBar } from '@/components/ui/TitleBar';
import { formatCount } from '@/deck/deckLabels';
import { useMyDecks } from '@/hooks/decks/useMyDecks';
import { SCREEN_MARGIN } from '@/theme';

export function MyDecksScreen(): ReactElement {
  const { result, hasLoadFailed, listRef, overlay, selectedDeck, ...myDecks } = useMyDecks();
  const isSearchable = !hasLoadFailed && result?.totalCount !== 0;

  function renderContent(): ReactElement {
    if (hasLoadFailed) {
      return (
        <StatusMessage
          icon={CircleAlert}
          tone="danger"
          title="Couldn't load your decks"
          message="Nothing has been deleted. Try again.">
          <Button label="Retry" icon={RefreshCw} onPress={myDecks.loadDecks} style={styles.retry} />
        </StatusMessage>
      );
    }
    if (!result) return <DeckListSkeleton />;
    if (result.totalCount === 0) return <EmptyDeckList onStartDeck={myDecks.openHome} />;
    if (result.decks.length === 0) {
      return (
        <StatusMessage
          icon={SearchX}
          tone="info"
          title="No decks found"
          message="No title matches your search.">
          <TextButton label="Show all decks" onPress={() => myDecks.changeQuery('')} />
        </StatusMessage>
      );
    }
    return (
      <DeckList
        ref={listRef}
        decks={result.decks}
        onAction={myDecks.runAction}
        onEndReached={myDecks.loadMoreDecks}
      />
    );
  }

  return (
    <Screen hasTabBar>
      <TitleBar prefix="My" emphasis="decks">
        {isSearchable && result && (
          <AppText variant="caption" color="secondaryText">
            {formatCount(result.totalCount, 'deck')}
          </AppText>
        )}
      </TitleBar>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            placeholder="Search by title"
            query={myDecks.query}
            onChangeQuery={myDecks.changeQuery}
          />
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {renderContent()}
      </KeyboardAvoidingView>
      {selectedDeck && (
        <DeckMenu
          deck={selectedDeck}
          isVisible={overlay === 'menu'}
          onAction={myDecks.runAction}
          onClose={myDecks.closeOverlay}
        />
      )}
      {selectedDeck && overlay === 'rename' && (
        <RenameDeckDialog
          title={selectedDeck.title}
          hasSaveFailed={myDecks.hasRenameFailed}
          onRename={(title) => myDecks.confirmRename(selectedDeck.id, title)}
          onCancel={myDecks.closeOverlay}
        />
      )}
      {selectedDeck && overlay === 'delete' && (
        <DeleteDeckDialog
          deck={selectedDeck}
          onDelete={() => myDecks.confirmDelete(selectedDeck.id)}
          onCancel={myDecks.closeOverlay}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 6, paddingBottom: 12 },
  content: { flex: 1 },
  retry: { minWidth: 218, marginTop: 12 },
});
